import { SECOND_MS, pinField, type PinSecret } from '@clinic/core';
import { Mutex } from 'async-mutex';

import type { Device } from '@/platform/ports';

import { checked } from '../errors';
import type { Workspace } from '../workspace';

export const PIN_TRIES = 5;
export const COOLDOWN_MS = 60 * SECOND_MS;

const hashPin = (device: Device, pin: string, salt: string) => device.sha256Hex(`${salt}:${pin}`);

export async function makePinSecret(device: Device, typed: string): Promise<PinSecret> {
  const pin = checked(pinField, typed);
  const pinSalt = Array.from(device.randomBytes(16), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  return { pinSalt, pinHash: await hashPin(device, pin, pinSalt), pinLength: pin.length };
}

export type PinVerdict =
  | { kind: 'accepted' | 'incomplete' | 'coolingDown' | 'noPinOnDevice' }
  | { kind: 'wrong'; triesLeft: number };

/** Judges PINs, and counts each person's failures on this device. */
export class PinGuard {
  private readonly oneAtATime = new Mutex();
  /** `cooldownEnd` is on the steady clock, so changing the time neither shortens nor lengthens it. */
  private readonly attempts = new Map<string, { failures: number; cooldownEnd: number }>();

  constructor(private readonly workspace: Workspace) {
    const { wall, steady } = workspace.device.moment();
    for (const [staffId, stored] of Object.entries(workspace.records.snapshot.state.pinAttempts)) {
      const left = stored.lockedUntil
        ? Math.min(Date.parse(stored.lockedUntil) - wall, COOLDOWN_MS)
        : 0;
      this.attempts.set(staffId, { failures: stored.failedAttempts, cooldownEnd: steady + left });
    }
  }

  cooldownLeftMs(staffId: string): number {
    const cooldownEnd = this.attempts.get(staffId)?.cooldownEnd ?? -Infinity;
    return Math.max(0, cooldownEnd - this.workspace.device.moment().steady);
  }

  /** Call after each digit. Fewer digits than the person's PIN has are not a try. */
  judge(staffId: string, digits: string): Promise<PinVerdict> {
    return this.oneAtATime.runExclusive(async (): Promise<PinVerdict> => {
      if (this.cooldownLeftMs(staffId) > 0) return { kind: 'coolingDown' };
      const secret = await this.workspace.vault.pinSecret(staffId);
      if (!secret) return { kind: 'noPinOnDevice' };
      if (digits.length < secret.pinLength) return { kind: 'incomplete' };

      const before = this.attempts.get(staffId);
      if ((await hashPin(this.workspace.device, digits, secret.pinSalt)) === secret.pinHash) {
        if (before) await this.remember(staffId, 0, 0);
        return { kind: 'accepted' };
      }
      const failures = (before?.failures ?? 0) + 1;
      const outOfTries = failures >= PIN_TRIES;
      await this.remember(staffId, outOfTries ? 0 : failures, outOfTries ? COOLDOWN_MS : 0);
      return outOfTries
        ? { kind: 'coolingDown' }
        : { kind: 'wrong', triesLeft: PIN_TRIES - failures };
    });
  }

  private async remember(staffId: string, failures: number, cooldownMs: number): Promise<void> {
    const { wall, steady } = this.workspace.device.moment();
    if (failures || cooldownMs)
      this.attempts.set(staffId, { failures, cooldownEnd: steady + cooldownMs });
    else this.attempts.delete(staffId);
    const lockedUntil = cooldownMs ? new Date(wall + cooldownMs).toISOString() : null;
    // On a full disk the count in memory still holds, and the right PIN must still work.
    await this.workspace.records
      .updateState(({ pinAttempts }) => ({
        pinAttempts: { ...pinAttempts, [staffId]: { failedAttempts: failures, lockedUntil } },
      }))
      .catch(() => undefined);
  }
}
