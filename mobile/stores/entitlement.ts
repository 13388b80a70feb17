import type { EntitlementVerdict } from '@clinic/core';
import { create } from 'zustand';

/** What the cached entitlement means at this moment. The running session keeps it current. */
export const useEntitlementStore = create<{ verdict: EntitlementVerdict }>(() => ({
  verdict: 'unverified',
}));
