import { ERROR_STATUS, type ErrorBody } from '@clinic/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../errors';
import { loggableFault } from './logging';

/** Faults of the network, the disk or PostgreSQL (classes 08, 53 and 57) that a retry may outlast. */
const OUTAGE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|ENOSPC|SQLITE_BUSY|SQLITE_FULL|08|53|57)/;

/** The PostgreSQL driver gives these no code. */
const LOST_CONNECTION = /^(Connection terminated|timeout exceeded when trying to connect)/;

export const storageUnavailable = () =>
  new ApiError('unavailable', 'The server can’t reach its storage. Try again shortly.');

export const noSuchAddress = () => new ApiError('not_found', 'There is nothing at this address.');

function answerTo(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    const limit = kilobytes < 1024 ? `${kilobytes} kB` : `${kilobytes / 1024} MB`;
    return new ApiError('too_large', `Send at most ${limit} in this request.`);
  }
  if (status === 415)
    return new ApiError('unsupported_media', 'This content type is not accepted.');
  if (status < 500) return new ApiError('invalid_request', error.message);

  request.log.error(loggableFault(error), 'request failed');
  if (OUTAGE.test(error.code) || LOST_CONNECTION.test(error.message)) return storageUnavailable();
  return new ApiError('internal', 'Something went wrong on the server. Try again shortly.');
}

export function replyWithError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, headers } = answerTo(error, request);
  reply
    .code(ERROR_STATUS[code])
    .headers({ ...headers, 'cache-control': 'no-store' })
    .send({ code, message } satisfies ErrorBody);
}
