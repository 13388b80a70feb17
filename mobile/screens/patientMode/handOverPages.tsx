import { Button } from '@/components/Button';
import { Page } from '@/components/Screen';
import { Hero } from '@/components/States';

const NOTHING_SIGNED = 'Nothing was signed, and your care is not affected.';

const OUTCOMES = {
  signed: { icon: 'checkmark-circle-outline', message: 'Thank you. Your choices are saved.' },
  declined: { icon: 'hand-left-outline', message: NOTHING_SIGNED },
  earlierStands: {
    icon: 'hand-left-outline',
    message: `${NOTHING_SIGNED}\n\nThe form that you signed before still applies. To withdraw it, tell a member of staff.`,
  },
  retired: {
    icon: 'document-text-outline',
    message: 'This form is no longer in use. A member of staff will open the new one.',
  },
} as const;

type HandOverProps = { patientName: string | undefined; onRead: () => void; onLeave: () => void };

export const HandOver = ({ patientName = 'the patient', onRead, onLeave }: HandOverProps) => (
  <Page
    centred
    footer={<Button icon="lock-closed" label="Staff unlock" look="plain" onPress={onLeave} />}
  >
    <Hero
      icon="document-text-outline"
      message="Read the form in your own time, then choose what your photos may be used for."
      title={`Hand the device to ${patientName}`}
    />
    <Button label="Read the form" onPress={onRead} />
  </Page>
);

type HandBackProps = { outcome: keyof typeof OUTCOMES; onLeave: () => void };

export const HandBack = ({ outcome, onLeave }: HandBackProps) => (
  <Page
    centred
    footer={<Button icon="lock-closed" label="Staff unlock" look="tinted" onPress={onLeave} />}
  >
    <Hero title="Please hand the device back" {...OUTCOMES[outcome]} />
  </Page>
);
