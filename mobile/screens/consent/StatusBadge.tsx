import { CONSENT_STATUS_LABELS, type ConsentStatus } from '@clinic/core';

import { Badge } from '@/components/Badge';

const TONES = {
  current: 'done',
  replaced: 'muted',
  withdrawn: 'danger',
  expired: 'caution',
} as const;

export const StatusBadge = ({ status }: { status: ConsentStatus }) => (
  <Badge label={CONSENT_STATUS_LABELS[status]} tone={TONES[status]} />
);
