import { SECOND_MS } from '@clinic/core';
import { useState } from 'react';

import { Dialog } from '@/components/Dialog';
import { usePolled } from '@/hooks/usePolled';
import { moment } from '@/platform/moment';
import { msUntilAutoLock } from '@/services/access/accessMachine';
import { dispatchAccess, useAccessStore } from '@/stores/access';

const WARNING_MS = 30 * SECOND_MS;

export function StillReading() {
  const aboutToLock = usePolled(
    () => msUntilAutoLock(useAccessStore.getState(), moment()) <= WARNING_MS,
  );
  // It stays until answered, so that the touch which ends the countdown can't land on the form.
  const [open, setOpen] = useState(false);
  if (aboutToLock && !open) setOpen(true);
  if (!open) return null;
  return (
    <Dialog
      closeLabel="Yes, keep reading"
      message="For your privacy, the device is about to lock."
      onClose={() => {
        dispatchAccess({ type: 'activity' });
        setOpen(false);
      }}
      title="Still reading?"
    />
  );
}
