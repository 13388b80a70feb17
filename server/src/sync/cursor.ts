import { randomBytes } from 'node:crypto';

import { ApiError } from '../errors';

/** Where a clinic's history ends. The newest record always carries this counter. */
export type ClinicHead = { id: string; epoch: string; counter: number };

export const newEpoch = (): string => randomBytes(8).toString('hex');

export const cursorAt = ({ epoch }: ClinicHead, counter: number): string => `${epoch}.${counter}`;

/** The cursor's counter, provided that it is a point in this server's history. */
export function counterOf(cursor: string, head: ClinicHead): number {
  const [epoch, counter] = cursor.split('.');
  if (epoch !== head.epoch || Number(counter) > head.counter) {
    throw new ApiError(
      'server_restored',
      'The server was restored from a backup. This device must send its records again.',
    );
  }
  return Number(counter);
}
