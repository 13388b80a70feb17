import { z } from 'zod';

import { DAY_MS, HOUR_MS } from './limits';
import type { Clinic } from './records/clinicRecords';
import { timeField } from './records/fields';

export const TRIAL_DAYS = 14;
export const TRIAL_MS = TRIAL_DAYS * DAY_MS;
export const OFFLINE_TRUST_MS = 72 * HOUR_MS;

/** The last answer of the subscription service, as a device caches it. */
export const entitlementSchema = z.strictObject({
  status: z.enum(['trial', 'active', 'expired']),
  expiresAt: timeField,
  checkedAt: timeField,
});
export type Entitlement = z.infer<typeof entitlementSchema>;
export type SubscriptionStatus = Omit<Entitlement, 'checkedAt'>;

/** Before its trial, a clinic counts as expired. */
export function subscriptionOf(clinic: Clinic, now: Date): SubscriptionStatus {
  const expiresAt = clinic.entitledUntil ?? clinic.createdAt;
  const running = clinic.entitledUntil !== null && now.getTime() < Date.parse(expiresAt);
  return { status: !running ? 'expired' : clinic.planId ? 'active' : 'trial', expiresAt };
}

export type EntitlementVerdict = 'entitled' | 'expired' | 'unverified';

export function judgeEntitlement(cached: Entitlement | null, now: Date): EntitlementVerdict {
  if (!cached) return 'unverified';
  if (cached.status === 'expired') return 'expired';
  if (now.getTime() - Date.parse(cached.checkedAt) > OFFLINE_TRUST_MS) return 'unverified';
  return now.getTime() < Date.parse(cached.expiresAt) ? 'entitled' : 'expired';
}
