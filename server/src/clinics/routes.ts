import { newClinicSchema, pullPageSchema } from '@clinic/core';

import { callerOf } from '../auth/guard';
import { answers, sendJsonText, type Routes } from '../http/routes';
import { pullPageJson } from '../sync/pull';
import { syncTimes } from '../sync/routes';
import { createClinic } from './createClinic';

export const clinicRoutes: Routes = async (app, { context }) => {
  app.post(
    '/clinics',
    {
      schema: {
        summary: 'Create the clinic, its Owner and its first template',
        body: newClinicSchema,
        response: answers(pullPageSchema),
      },
    },
    async (request, reply) => {
      const clinic = await createClinic(context, callerOf(request).ownerId, request.body);
      const page = await pullPageJson(context.db, clinic, undefined, syncTimes(context, request));
      await sendJsonText(reply, page);
    },
  );
};
