import type { SubscriptionStatus } from '@clinic/core';

import type { Workspace } from '../workspace';

/** Only an answer moves `checkedAt`. After a failure, the cached value stands for its 72 hours. */
export async function cacheEntitlement(
  { records, clock }: Workspace,
  asked: SubscriptionStatus | Promise<SubscriptionStatus>,
): Promise<SubscriptionStatus> {
  const answer = await asked;
  await records.updateState(() => ({
    entitlement: { ...answer, checkedAt: clock.now().toISOString() },
  }));
  return answer;
}
