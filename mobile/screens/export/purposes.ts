import type { Purpose } from '@clinic/core';

import type { IconName } from '@/components/Icon';

export const PURPOSE_CHOICES = {
  patient: { label: 'Send to patient', icon: 'person' },
  internal: { label: 'Internal', icon: 'school' },
  marketing: { label: 'Marketing', icon: 'megaphone' },
} satisfies Record<Purpose, { label: string; icon: IconName }>;
