import { useState } from 'react';

import { Button } from '@/components/Button';
import { Page } from '@/components/Screen';
import { Hero } from '@/components/States';
import { useBackButton } from '@/components/useBackButton';
import { usePatientRow } from '@/hooks/patients';
import type { Signing } from '@/services/access/accessMachine';
import { fullName } from '@/services/patients/patientDetails';
import { useAccessStore } from '@/stores/access';

import { UnlockPanel } from '../lock/UnlockPanel';
import { ConsentForm, type SigningOutcome } from '../signing/ConsentForm';
import { StillReading } from './StillReading';

const OUTCOMES = {
  signed: { icon: 'checkmark-circle-outline', message: 'Thank you. Your choices are saved.' },
  declined: {
    icon: 'hand-left-outline',
    message: 'Nothing was signed, and your care is not affected.',
  },
} as const;

function PatientMode({ signing }: { signing: Signing }) {
  const patient = usePatientRow(signing.patientId);
  const [step, setStep] = useState<'handOver' | 'form' | SigningOutcome>('handOver');
  const [leaving, setLeaving] = useState(false);
  const leave = () => setLeaving(true);
  useBackButton(leave);

  if (leaving) {
    return (
      <UnlockPanel
        footer={() => <Button label="Cancel" look="plain" onPress={() => setLeaving(false)} />}
        title="Staff PIN required"
      />
    );
  }
  if (step === 'form')
    return <ConsentForm onFinished={setStep} onLeave={leave} signing={signing} />;
  return (
    <Page
      centred
      footer={
        <Button
          icon="lock-closed"
          label="Staff unlock"
          look={step === 'handOver' ? 'plain' : 'tinted'}
          onPress={leave}
        />
      }
    >
      {step === 'handOver' ? (
        <>
          <Hero
            icon="document-text-outline"
            message="Read the form in your own time, then choose what your photos may be used for."
            title={`Hand the device to ${patient ? fullName(patient) : 'the patient'}`}
          />
          <Button label="Read the form" onPress={() => setStep('form')} />
        </>
      ) : (
        <Hero title="Please hand the device back" {...OUTCOMES[step]} />
      )}
    </Page>
  );
}

/** All that is mounted while a patient holds the device. Every way out ends at a PIN. */
export function PatientModeScreen() {
  const signing = useAccessStore(({ holder }) =>
    holder?.kind === 'patient' ? holder.signing : null,
  );
  if (!signing) return null;
  return (
    <>
      <PatientMode signing={signing} />
      <StillReading />
    </>
  );
}
