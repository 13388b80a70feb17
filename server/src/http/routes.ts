import { errorSchema } from '@clinic/core';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Context } from '../context';

export type Routes = FastifyPluginAsyncZod<{ context: Context }>;

export const answers = <T extends z.ZodType>(body: T) => ({ 200: body, default: errorSchema });

export const ANSWERS_NOTHING = { 204: z.undefined().describe('Done'), default: errorSchema };

/** Sends JSON that is already text. */
export const sendJsonText = (reply: FastifyReply, json: string) =>
  reply.type('application/json; charset=utf-8').send(json);
