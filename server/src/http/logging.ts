import type { FastifyReply, FastifyRequest } from 'fastify';

import { codeOf } from '../errors';

/** An error's message can quote a row, or a path with a patient's id, so it is left out. */
export function loggableFault(error: unknown) {
  const { name, message = '', stack = '' } = error as Partial<Error>;
  const frames = stack.replace(message, '').match(/(?<=^\s+at ).*/gm);
  return { fault: { name, code: codeOf(error), frames } };
}

/** Logs the route's pattern, since the address itself holds record ids. */
export async function logRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
}
