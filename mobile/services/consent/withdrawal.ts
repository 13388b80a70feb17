import { canBeWithdrawn, consentHistory, type Consent } from '@clinic/core';

import { Problem } from '../errors';
import { newId } from '../ids';
import { saveWork } from '../saveWork';
import type { Actor } from '../workspace';

export function withdrawConsent(
  { workspace, staffId }: Actor,
  { id: consentId, patientId }: Consent,
  reason: string,
): Promise<void> {
  return saveWork(workspace, patientId, (chart) => {
    const now = workspace.clock.now();
    const standing = consentHistory(chart, now).filter(canBeWithdrawn);
    if (standing.length === 0) {
      throw new Problem('refused', 'This consent has already been withdrawn.');
    }
    if (!standing.some(({ consent }) => consent.id === consentId)) {
      throw new Problem(
        'refused',
        'Nothing was withdrawn: a newer form has replaced this one. Withdraw that one instead.',
      );
    }
    const id = newId(workspace.device);
    const record = { id, patientId, consentId, reason, staffId, withdrawnAt: now.toISOString() };
    return { create: [{ type: 'withdrawal', record }] };
  });
}
