import { SECOND_MS } from '@clinic/core';

import type { Moment } from '@/platform/ports';

import type { DeviceState } from './deviceState';

/** The stored clock may lag by this much, so a restart with the time set back assumes that it does. */
export const CLOCK_SAVE_INTERVAL_MS = 10 * SECOND_MS;

/**
 * The time that rules and records use: the server's at each sync, and from then on only forward.
 * Setting the device's clock back neither revives an expired consent nor adds offline time.
 */
export class TrustedClock {
  private offset: number;
  private latestSeen: number;

  constructor(
    private readonly moment: () => Moment,
    { offset, latestSeen }: DeviceState['clock'],
  ) {
    const wasSetBack = moment().wall + offset < latestSeen;
    this.offset = offset;
    this.latestSeen = latestSeen + (wasSetBack ? CLOCK_SAVE_INTERVAL_MS : 0);
  }

  now(): Date {
    const { wall } = this.moment();
    this.latestSeen = Math.max(this.latestSeen, wall + this.offset);
    this.offset = this.latestSeen - wall;
    return new Date(this.latestSeen);
  }

  correct(serverTime: string): void {
    const now = this.now().getTime();
    const server = Date.parse(serverTime);
    // A reply's time is already a little old. Stepping back to it could put two photos out of order.
    if (server <= now && now - server < 2 * SECOND_MS) return;
    this.latestSeen = server;
    this.offset = server - this.moment().wall;
  }

  toStored(): DeviceState['clock'] {
    return { latestSeen: this.now().getTime(), offset: this.offset };
  }
}
