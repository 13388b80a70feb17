import {
  changePasswordSchema,
  grantSchema,
  reauthSchema,
  signInSchema,
  signUpSchema,
  signedInSchema,
} from '@clinic/core';

import { ANSWERS_NOTHING, answers, type Routes } from '../http/routes';
import { TOKEN_AND_GRANT, callerOf, requireGrant } from './guard';
import { reauthenticate, setPassword, signIn, signUp } from './owners';
import { endSignIn } from './signIns';

export const signInRoutes: Routes = async (app, { context }) => {
  const response = answers(signedInSchema);
  app.post(
    '/auth/owner/sign-up',
    { schema: { summary: 'Create an Owner’s account', body: signUpSchema, response } },
    (request) => signUp(context, request.body, request.ip),
  );
  app.post(
    '/auth/owner/sign-in',
    { schema: { summary: 'Sign a device in', body: signInSchema, response } },
    (request) => signIn(context, request.body, request.ip),
  );
};

export const accountRoutes: Routes = async (app, { context }) => {
  app.post(
    '/auth/owner/reauth',
    {
      schema: {
        summary: 'Trade the password for a five-minute grant',
        body: reauthSchema,
        response: answers(grantSchema),
      },
    },
    (request) => reauthenticate(context, callerOf(request), request.body.password),
  );
  app.post(
    '/auth/owner/password',
    {
      onRequest: requireGrant(context),
      schema: {
        summary: 'Change the password and end the other sign-ins',
        security: TOKEN_AND_GRANT,
        body: changePasswordSchema,
        response: ANSWERS_NOTHING,
      },
    },
    async (request, reply) => {
      await setPassword(context, callerOf(request), request.body.newPassword);
      return reply.code(204).send();
    },
  );
  app.post(
    '/auth/owner/sign-out',
    { schema: { summary: 'End this sign-in', response: ANSWERS_NOTHING } },
    async (request, reply) => {
      await endSignIn(context.db, callerOf(request).tokenHash);
      return reply.code(204).send();
    },
  );
};
