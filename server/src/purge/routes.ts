import { idField } from '@clinic/core';
import { z } from 'zod';

import { TOKEN_AND_GRANT, clinicOf, requireGrant } from '../auth/guard';
import { ANSWERS_NOTHING, type Routes } from '../http/routes';
import { purgePatient } from './purgePatient';

export const purgeRoutes: Routes = async (app, { context }) => {
  app.delete(
    '/patients/:id/purge',
    {
      onRequest: requireGrant(context),
      schema: {
        summary: 'Erase a patient who was deleted at least 30 days ago',
        security: TOKEN_AND_GRANT,
        params: z.object({ id: idField }),
        response: ANSWERS_NOTHING,
      },
    },
    async (request, reply) => {
      await purgePatient(context, clinicOf(request).id, request.params.id);
      return reply.code(204).send();
    },
  );
};
