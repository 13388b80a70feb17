import type { PlanId, SubscriptionStatus } from '@clinic/core';

/** The seam for the app stores' billing. A call that can't get an answer rejects. */
export interface SubscriptionService {
  getEntitlement(): Promise<SubscriptionStatus>;
  startTrial(): Promise<SubscriptionStatus>;
  purchase(planId: PlanId): Promise<SubscriptionStatus>;
  restore(): Promise<SubscriptionStatus>;
}

export const PLANS: Record<PlanId, { name: string; months: number }> = {
  monthly: { name: 'Monthly', months: 1 },
  yearly: { name: 'Yearly', months: 12 },
};
