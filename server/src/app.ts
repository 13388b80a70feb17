import { isIPv6, type AddressInfo } from 'node:net';

import { MINUTE_MS, SECOND_MS } from '@clinic/core';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyInstance } from 'fastify';

import { apiRoutes } from './api';
import type { Context } from './context';
import { scheduleHousekeeping } from './housekeeping';
import { noSuchAddress, replyWithError } from './http/errorReplies';
import { logRequest } from './http/logging';
import { SECURITY_HEADERS } from './http/securityHeaders';
import { validateWithZod } from './http/validation';
import { webRoutes } from './web/routes';

/** Pushes and uploads have limits of their own. */
const BODY_BYTES = 256 * 1024;
const SLOWEST_REQUEST_MS = 5 * MINUTE_MS;
const SHUTDOWN_GRACE_MS = 5 * SECOND_MS;

export type HttpOptions = {
  /** Receives a line of JSON for each request and each fault. Without it, nothing is logged. */
  log?: (line: string) => void;
  /** Addresses or ranges of the proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: string[];
};
export type ServeOptions = { host?: string; port?: number; webRoot?: string };
export type RunningServer = { url: string; close: () => Promise<void> };

export function createApp({ log, trustProxy }: HttpOptions = {}): FastifyInstance {
  const app = Fastify({
    logger: log ? { stream: { write: log }, base: null, redact: ['req', 'res', 'err'] } : false,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: BODY_BYTES,
    requestTimeout: SLOWEST_REQUEST_MS,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validateWithZod);
  // Replies are typed, and records were checked on their way in.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(noSuchAddress(), request, reply));
  if (log) app.addHook('onResponse', logRequest);
  return app;
}

/** Adds the routes and listens. The context's stores remain the caller's to close. */
export async function serve(
  app: FastifyInstance,
  context: Context,
  { host = '127.0.0.1', port = 0, webRoot }: ServeOptions,
): Promise<RunningServer> {
  async function close() {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await app.close().finally(() => clearTimeout(cutOff));
  }

  try {
    await app.register(helmet, SECURITY_HEADERS);
    await app.register(apiRoutes, { context });
    if (webRoot) await app.register(webRoutes, { webRoot });
    await scheduleHousekeeping(app, context);
    await app.listen({ host, port });
  } catch (error) {
    await close();
    throw error;
  }
  const address = app.server.address() as AddressInfo;
  return { url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`, close };
}
