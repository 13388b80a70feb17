import { ID_PATTERN } from '@clinic/core';
import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

import { codeOf } from '../errors';

const ANY_ID = new RegExp(ID_PATTERN, 'gi');

export const LOG_LEVELS = ['info', 'warn', 'error'] as const;

export type LogOptions = {
  /** Receives lines of JSON. Without it, nothing is logged. */
  log?: (line: string) => void;
  logLevel?: (typeof LOG_LEVELS)[number];
};

/** An error's message can quote a row, or a path with a patient's id, so it is left out. */
export function loggableFault(error: unknown) {
  const { name, message = '', stack = '' } = error as Partial<Error>;
  const frames = stack.replace(message, '').match(/(?<=^\s+at ).*/gm);
  return { fault: { name, code: codeOf(error), frames } };
}

export function loggerFor({ log, logLevel = 'info' }: LogOptions): FastifyServerOptions['logger'] {
  if (!log) return false;
  // Fastify's own warnings quote the request's address, which holds ids.
  const write = (line: string) => log(line.replace(ANY_ID, ':id'));
  return { level: logLevel, base: null, redact: ['req', 'res', 'err'], stream: { write } };
}

export async function logRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  const status = reply.statusCode;
  request.log[status >= 500 || status === 429 ? 'warn' : 'info']({
    method: request.method,
    route: request.routeOptions.url,
    status,
    ms: Math.round(reply.elapsedTime),
  });
}
