import path from 'node:path';

import { APP_SETTINGS_PATH, type AppSettings } from '@clinic/core';
import compress from '@fastify/compress';
import serveStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

const HASHED_NAME = /^[^?]*[.-][0-9a-f]{32}(@\dx)?\.\w+(\?|$)/;

export const webRoutes: FastifyPluginAsync<{ webRoot: string } & AppSettings> = async (
  app,
  { webRoot, sentryDsn },
) => {
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  app.addHook('onSend', async (request, reply) => {
    const lasting = reply.statusCode < 400 && HASHED_NAME.test(request.url);
    reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-store');
    reply.header('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
  });
  app.get(APP_SETTINGS_PATH, (): AppSettings => ({ sentryDsn }));
  await app.register(serveStatic, {
    root: path.resolve(webRoot),
    cacheControl: false,
    acceptRanges: false,
  });
};
