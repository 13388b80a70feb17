import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Screen';

type FormPageProps = {
  title: string;
  form: { submit: () => void; busy: boolean; error: string | null; dirty: boolean; saved: boolean };
  /** Leaves the screen. By default, it goes back. */
  onSaved?: () => void;
  onDiscard?: () => void;
  children: ReactNode;
};

/** A form between Cancel and Done, which asks before it lets typed text go. */
export function FormPage({ title, form, onSaved, onDiscard, children }: FormPageProps) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(form.dirty && !form.saved, ({ data }) => setLeaving(data.action));

  const leave = useEffectEvent(() => (onSaved ? onSaved() : navigation.goBack()));
  useEffect(() => {
    if (form.saved) leave();
  }, [form.saved]);

  return (
    <Page
      footer={form.error && <Notice message={form.error} />}
      left={<Button label="Cancel" look="white" onPress={() => navigation.goBack()} small />}
      right={<Button busy={form.busy} label="Done" onPress={form.submit} small />}
      title={title}
    >
      {children}
      {leaving && (
        <Dialog
          action={{
            label: 'Discard',
            look: 'danger',
            onPress: () => {
              onDiscard?.();
              navigation.dispatch(leaving);
            },
          }}
          closeLabel="Keep editing"
          onClose={() => setLeaving(null)}
          title="Discard what you typed?"
        />
      )}
    </Page>
  );
}
