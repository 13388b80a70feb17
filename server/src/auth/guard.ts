import { GRANT_HEADER } from '@clinic/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../context';
import { ApiError } from '../errors';
import type { ClinicHead } from '../sync/cursor';
import { identifyCaller, isLiveGrant, signInEnded, type Caller } from './signIns';

export const REAUTH_MESSAGE = 'The Owner must enter their password to do this.';

export const SECURITY_SCHEMES = {
  token: { type: 'http', scheme: 'bearer' },
  grant: { type: 'apiKey', in: 'header', name: GRANT_HEADER },
} as const;

export const TOKEN_AND_GRANT = [{ token: [], grant: [] }];

/** Every route in this scope needs a token, which is checked before the body is read. */
export function requireToken(scope: FastifyInstance, { db, now }: Context): void {
  scope.decorateRequest('caller', null);
  scope.addHook('onRoute', (route) => {
    route.schema = { security: [{ token: [] }], ...route.schema };
  });
  scope.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw signInEnded();
    request.setDecorator('caller', await identifyCaller(db, token, now()));
  });
}

export const callerOf = (request: FastifyRequest) => request.getDecorator<Caller>('caller');

export function clinicOf(request: FastifyRequest): ClinicHead {
  const { clinic } = callerOf(request);
  if (!clinic) throw new ApiError('no_clinic', 'Create the clinic first.');
  return clinic;
}

export async function hasGrant({ db, now }: Context, request: FastifyRequest): Promise<boolean> {
  const grant = request.headers[GRANT_HEADER];
  return typeof grant === 'string' && isLiveGrant(db, callerOf(request).tokenHash, grant, now());
}

export const requireGrant = (context: Context) => async (request: FastifyRequest) => {
  if (!(await hasGrant(context, request))) throw new ApiError('reauth_required', REAUTH_MESSAGE);
};
