import type { Refusal } from '@clinic/core';

/** Ends one change, before it has written anything. The rest of its push goes on. */
export class Refused extends Error {
  constructor(
    readonly code: Refusal['code'],
    message: string,
  ) {
    super(message);
  }
}

export const fixedFact = () =>
  new Refused('immutable', 'This was recorded as a fact, and can’t be changed.');
