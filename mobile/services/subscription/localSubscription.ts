import { TRIAL_MS, monthsAfter, subscriptionOf, type Clinic, type FieldsOf } from '@clinic/core';

import { Problem } from '../errors';
import { editClinic } from '../ownerActions';
import type { Sync } from '../sync/Sync';
import { PLANS, type SubscriptionService } from './SubscriptionService';

/**
 * A subscription that takes no payment. Its state is stored on the Clinic record, so that every
 * device of a clinic shares one trial and one plan.
 */
export function localSubscription(sync: Sync, requireGrant: () => string): SubscriptionService {
  const { records, clock } = sync.workspace;

  function storedClinic(): Clinic {
    const { clinic } = records.snapshot.clinicRecords;
    if (!clinic) throw new Problem('no_clinic', 'This device has not received the clinic yet.');
    return clinic;
  }

  async function getEntitlement() {
    await sync.records();
    return subscriptionOf(storedClinic(), clock.now());
  }

  async function change(fieldsFor: (clinic: Clinic, now: Date) => FieldsOf<'clinic'>) {
    const grant = requireGrant();
    await sync.records();
    await editClinic({ sync, grant }, fieldsFor(storedClinic(), clock.now()));
    return subscriptionOf(storedClinic(), clock.now());
  }

  return {
    getEntitlement,

    startTrial: () =>
      change(({ trialStartedAt, planId }, now) => {
        if (trialStartedAt || planId)
          throw new Problem('trial_used', 'This clinic has had its trial.');
        return {
          trialStartedAt: now.toISOString(),
          entitledUntil: new Date(now.getTime() + TRIAL_MS).toISOString(),
        };
      }),

    purchase: (planId) =>
      change(({ entitledUntil }, now) => {
        const from =
          entitledUntil && entitledUntil > now.toISOString() ? new Date(entitledUntil) : now;
        return { planId, entitledUntil: monthsAfter(from, PLANS[planId].months) };
      }),

    async restore() {
      requireGrant();
      return getEntitlement();
    },
  };
}
