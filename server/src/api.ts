import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { version } from '../../package.json';
import { SECURITY_SCHEMES, requireToken } from './auth/guard';
import { accountRoutes, signInRoutes } from './auth/routes';
import { clinicRoutes } from './clinics/routes';
import { storageUnavailable } from './http/errorReplies';
import { answers, type Routes } from './http/routes';
import { mediaRoutes } from './media/routes';
import { purgeRoutes } from './purge/routes';
import { syncRoutes } from './sync/routes';

const serviceRoutes: Routes = async (app, { context }) => {
  const response = answers(z.object({ status: z.literal('ok') }));
  app.get(
    '/health',
    { schema: { summary: 'Check that the server reaches its database', response } },
    async () => {
      const probe = context.db.selectFrom('clinics').select('id').limit(1);
      await probe.execute().catch(() => Promise.reject(storageUnavailable()));
      return { status: 'ok' as const };
    },
  );
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
};

const signedInRoutes: Routes = async (app, { context }) => {
  requireToken(app, context);
  for (const routes of [accountRoutes, clinicRoutes, syncRoutes, mediaRoutes, purgeRoutes]) {
    await app.register(routes, { context });
  }
};

export const apiRoutes: Routes = async (app, { context }) => {
  app.addHook('onRequest', async ({ headers }, reply) => {
    reply.header('cache-control', 'no-store');
    // HTTP clients label even an empty body, which Fastify would then fail to parse.
    const hasBody = headers['transfer-encoding'] ?? Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
  });
  // Each page is compressed for one reader, so the quickest setting wins.
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Clinic Photo Consent', version },
      components: { securitySchemes: SECURITY_SCHEMES },
    },
    transform: jsonSchemaTransform,
  });
  for (const routes of [serviceRoutes, signInRoutes, signedInRoutes]) {
    await app.register(routes, { context });
  }
};
