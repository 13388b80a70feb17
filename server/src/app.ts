import { isIPv6, type AddressInfo } from 'node:net';

import { MINUTE_MS, SECOND_MS, type AppSettings } from '@clinic/core';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyInstance } from 'fastify';

import { apiRoutes } from './api';
import type { Context } from './context';
import { OperatorError, codeOf } from './errors';
import { scheduleHousekeeping } from './housekeeping';
import { noSuchAddress, replyWithError } from './http/errorReplies';
import { logRequest, loggerFor, type LogOptions } from './http/logging';
import { securityHeaders } from './http/securityHeaders';
import { validateWithZod } from './http/validation';
import { webRoutes } from './webApp/routes';

/** Pushes and uploads have limits of their own. */
const BODY_BYTES = 256 * 1024;
const SLOWEST_REQUEST_MS = 5 * MINUTE_MS;
const SHUTDOWN_GRACE_MS = 5 * SECOND_MS;

const LISTEN_PROBLEMS: Record<string, string> = {
  EADDRINUSE: 'the port is in use. Stop the other program, or set PORT.',
  EACCES: 'this user may not use the port. Set PORT to 1024 or above.',
  EADDRNOTAVAIL: 'this machine has no such address. Check HOST.',
  ENOTFOUND: 'the name is unknown. Check HOST.',
};

export type HttpOptions = LogOptions & {
  /** Addresses or ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string[];
};
export type ServeOptions = { host?: string; port?: number; webRoot?: string } & AppSettings;
export type RunningServer = { url: string; close: () => Promise<void> };

export function createApp({ trustProxy, ...logging }: HttpOptions = {}): FastifyInstance {
  const app = Fastify({
    logger: loggerFor(logging),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: BODY_BYTES,
    requestTimeout: SLOWEST_REQUEST_MS,
    // Refusing the whole body would let one bad change block the rest of its push.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validateWithZod);
  // Replies are typed, and records were checked on their way in.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(noSuchAddress(), request, reply));
  app.addHook('onResponse', logRequest);
  return app;
}

/** Adds the routes and listens. The context's stores remain the caller's to close. */
export async function serve(
  app: FastifyInstance,
  context: Context,
  { host = '127.0.0.1', port = 0, webRoot, sentryDsn }: ServeOptions,
): Promise<RunningServer> {
  async function close() {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close().finally(() => clearTimeout(cutOff));
  }

  try {
    await app.register(helmet, securityHeaders(sentryDsn));
    await app.register(apiRoutes, { context });
    if (webRoot) await app.register(webRoutes, { webRoot, sentryDsn });
    await scheduleHousekeeping(app, context);
    await app.listen({ host, port });
  } catch (error) {
    await close();
    const problem = LISTEN_PROBLEMS[codeOf(error) ?? ''];
    throw problem ? new OperatorError(`Can't listen on ${host}, port ${port}: ${problem}`) : error;
  }
  const address = app.server.address() as AddressInfo;
  return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`, close };
}
