import { SECOND_MS } from '@clinic/core';

import type { LocalRecords } from '../local/LocalRecords';

const INTERVAL_MS = 30 * SECOND_MS;
const FIRST_RETRY_MS = 2 * SECOND_MS;

/** Lets the screen finish the action that made the change, and a burst of changes share a push. */
const AFTER_CHANGE_MS = 200;

export type SyncSchedule = { syncNow: () => void; stop: () => void };

/** Runs `round` now, after each change and every 30 s, backing off from 2 s after a failure. */
export function scheduleSync(records: LocalRecords, round: () => Promise<unknown>): SyncSchedule {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let changeTimer: typeof timer;
  let failures = 0;
  let stopped = false;

  function runIn(delay: number) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(runRound, delay);
  }

  function runRound() {
    if (stopped) return;
    // Set before the round, so that records keep their beat while a long upload runs.
    runIn(INTERVAL_MS);
    round().then(
      () => (failures = 0),
      () => runIn(Math.min(FIRST_RETRY_MS * 2 ** failures++, INTERVAL_MS)),
    );
  }

  let queued = records.snapshot.queue.items.length;
  const unsubscribe = records.subscribe(() => {
    const before = queued;
    queued = records.snapshot.queue.items.length;
    if (queued <= before) return;
    clearTimeout(changeTimer);
    changeTimer = setTimeout(runRound, AFTER_CHANGE_MS);
  });

  runRound();
  return {
    syncNow() {
      failures = 0; // Something has changed outside, so earlier failures say little.
      runRound();
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
      clearTimeout(changeTimer);
      unsubscribe();
    },
  };
}
