import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { Dialog } from '@/components/Dialog';

import { useStaffNavigation } from '../routes';

/** Asks before leaving throws away a photo that hasn't been accepted. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const navigation = useStaffNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <Dialog
      action={{ label: 'Discard', look: 'danger', onPress: () => navigation.dispatch(leaving) }}
      closeLabel="Keep reviewing"
      message="It hasn’t been accepted, so it isn’t saved."
      onClose={() => setLeaving(null)}
      title="Discard this photo?"
    />
  );
}
