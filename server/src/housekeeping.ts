import { MINUTE_MS } from '@clinic/core';
import type { FastifyInstance } from 'fastify';

import type { Context } from './context';
import { loggableFault } from './http/logging';
import { finishPurges } from './purge/cleanup';

const INTERVAL_MS = 10 * MINUTE_MS;

async function tidy(context: Context) {
  for (const table of ['grants', 'sign_ins', 'attempts'] as const) {
    await context.db.deleteFrom(table).where('expires_at', '<=', context.now().getTime()).execute();
  }
  await finishPurges(context);
}

/** Tidies before the first request, and then at intervals. A failed round is left to the next. */
export function scheduleHousekeeping(app: FastifyInstance, context: Context): Promise<void> {
  const round = () =>
    tidy(context).catch((error) => app.log.error(loggableFault(error), 'housekeeping failed'));
  let latest = round();
  const timer = setInterval(() => {
    latest = latest.then(round);
  }, INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await latest;
  });
  return latest;
}
