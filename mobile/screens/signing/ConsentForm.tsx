import { IconButton } from '@/components/Button';
import { Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useTemplates } from '@/hooks/clinic';
import type { Signing } from '@/services/access/accessMachine';

export type SigningOutcome = 'signed' | 'declined';

type ConsentFormProps = {
  signing: Signing;
  onFinished: (outcome: SigningOutcome) => void;
  onLeave: () => void;
};

export function ConsentForm({ signing, onLeave }: ConsentFormProps) {
  const template = useTemplates().find(({ id }) => id === signing.templateId);
  return (
    <Page
      right={<IconButton icon="lock-closed" label="Staff unlock" onPress={onLeave} />}
      title={template?.title}
    >
      <Text>{template?.body}</Text>
    </Page>
  );
}
