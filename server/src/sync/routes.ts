import {
  LIMITS,
  pullPageSchema,
  pullQuerySchema,
  pushResultSchema,
  pushSchema,
} from '@clinic/core';
import type { FastifyRequest } from 'fastify';

import { callerOf, clinicOf, hasGrant } from '../auth/guard';
import type { Context } from '../context';
import { answers, sendJsonText, type Routes } from '../http/routes';
import { pullPageJson, type SyncTimes } from './pull';
import { push } from './push';

export const syncTimes = ({ now }: Context, request: FastifyRequest): SyncTimes => ({
  serverTime: now().toISOString(),
  tokenExpiresAt: callerOf(request).tokenExpiresAt,
});

export const syncRoutes: Routes = async (app, { context }) => {
  app.get(
    '/sync',
    {
      schema: {
        summary: 'Pull a page of the records changed since a cursor',
        querystring: pullQuerySchema,
        response: answers(pullPageSchema),
      },
    },
    async (request, reply) => {
      const times = syncTimes(context, request);
      const page = await pullPageJson(context.db, clinicOf(request), request.query.since, times);
      await sendJsonText(reply, page);
    },
  );
  app.post(
    '/sync/push',
    {
      bodyLimit: LIMITS.pushBytes,
      schema: {
        summary: 'Push changes, in order',
        body: pushSchema,
        response: answers(pushResultSchema),
      },
    },
    async (request) => {
      const sender = { clinicId: clinicOf(request).id, granted: await hasGrant(context, request) };
      const outcome = await push(context, sender, request.body);
      return { ...outcome, ...syncTimes(context, request) };
    },
  );
};
