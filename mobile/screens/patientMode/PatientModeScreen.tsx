import { standingAt, type OpenForm } from '@clinic/core';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useBackButton } from '@/components/useBackButton';
import { usePatientRow } from '@/hooks/patients';
import { useNow, useWorkspace } from '@/hooks/session';
import { haptics } from '@/platform/haptics';
import type { Signing } from '@/services/access/accessMachine';
import { formToSign } from '@/services/consent/signing';
import { fullName } from '@/services/patients/patientDetails';
import { dropUnfinished } from '@/services/unfinished';
import { useAccessStore } from '@/stores/access';

import { UnlockPanel } from '../lock/UnlockPanel';
import { ConsentForm } from '../signing/ConsentForm';
import { useSigning } from '../signing/useSigning';
import { HandBack, HandOver } from './handOverPages';
import { StillReading } from './StillReading';

/** Shows its page until someone tries to leave, and then only the PIN pad. */
function BehindPin({ children }: { children: (leave: () => void) => ReactNode }) {
  const [leaving, setLeaving] = useState(false);
  const leave = () => setLeaving(true);
  useBackButton(leave);
  if (!leaving) return children(leave);
  return (
    <UnlockPanel
      footer={() => <Button label="Cancel" look="plain" onPress={() => setLeaving(false)} />}
      title="Staff PIN required"
    />
  );
}

/** Holds the answers above the PIN pad, so that a stray Back costs the patient nothing. */
function SigningSteps({ signing, form }: { signing: Signing; form: OpenForm }) {
  const workspace = useWorkspace();
  const now = useNow();
  const patient = usePatientRow(signing.patientId);
  const patientName = patient ? fullName(patient) : undefined;
  const hasConsent = !!patient && standingAt(patient.consent, now).kind === 'active';
  const [step, setStep] = useState<'handOver' | 'form' | 'signed' | 'declined'>('handOver');
  const answering = useSigning(signing, form, () => {
    haptics.success();
    setStep('signed');
  });

  function decline() {
    dropUnfinished(workspace, 'consent', signing.patientId);
    setStep('declined');
  }

  function page(onLeave: () => void) {
    switch (step) {
      case 'handOver':
        return (
          <HandOver onLeave={onLeave} onRead={() => setStep('form')} patientName={patientName} />
        );
      case 'form':
        return <ConsentForm {...{ form, patientName, answering, onLeave }} onDecline={decline} />;
      case 'signed':
        return <HandBack onLeave={onLeave} outcome="signed" />;
      case 'declined':
        return <HandBack onLeave={onLeave} outcome={hasConsent ? 'earlierStands' : 'declined'} />;
    }
  }
  return <BehindPin>{page}</BehindPin>;
}

function PatientMode({ signing }: { signing: Signing }) {
  const workspace = useWorkspace();
  const [form] = useState(() => formToSign(workspace, signing.templateId));

  // Taking the device back by PIN ends the signing. Only a lock leaves it to be resumed.
  useEffect(
    () =>
      useAccessStore.subscribe(({ holder }, before) => {
        if (holder?.kind === 'staff' && holder.patientId && before.holder?.kind === 'patient') {
          dropUnfinished(workspace, 'consent', holder.patientId);
        }
      }),
    [workspace],
  );

  if (form) return <SigningSteps form={form} signing={signing} />;
  return <BehindPin>{(leave) => <HandBack onLeave={leave} outcome="retired" />}</BehindPin>;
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
