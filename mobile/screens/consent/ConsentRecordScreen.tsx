import {
  canBeWithdrawn,
  consentHistory,
  type Consent,
  type HistoryEntry,
  type Patient,
} from '@clinic/core';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Screen';
import { Hero } from '@/components/States';
import { Text } from '@/components/Text';
import { useStaffName } from '@/hooks/clinic';
import { useMediaUri } from '@/hooks/media';
import { useNow } from '@/hooks/session';
import { useAction } from '@/hooks/useAction';
import { closePrintView, printDocument } from '@/platform/printDocument';
import { consentFacts } from '@/services/consent/consentFacts';
import { patientCopy } from '@/services/consent/patientCopy';
import { requireActor } from '@/stores/signIn';

import type { StaffScreenProps } from '../routes';
import { WithChart } from '../shared/WithChart';
import { FormDocument, SIGNATURE_HEIGHT, SignatureImage } from './FormDocument';
import { StatusBadge } from './StatusBadge';
import { WithdrawDialog } from './WithdrawDialog';

function SignatureLine({ consent }: { consent: Consent }) {
  const { data: uri, errorUpdateCount } = useMediaUri(consent.signatureKey);
  return (
    <View className="gap-2">
      {uri ? (
        <SignatureImage uri={uri} />
      ) : errorUpdateCount > 0 ? (
        <Notice
          message="The signature isn’t on this device yet. It appears once this device and the one it was signed on have been online."
          tone="muted"
        />
      ) : (
        <View className="rounded-xl bg-grey/10" style={{ height: SIGNATURE_HEIGHT }} />
      )}
      <View className="h-px bg-avatar-top" />
      <Text className="text-center">{consent.signedName}</Text>
    </View>
  );
}

const FactRow = ({ label, children }: { label: string; children: ReactNode }) => (
  <View className="flex-row flex-wrap items-baseline gap-x-3 px-4 py-2.5">
    <Text className="min-w-[7rem]" tone="muted" variant="footnote">
      {label}
    </Text>
    {children}
  </View>
);

function SignedRecord({ entry, patient }: { entry: HistoryEntry; patient: Patient }) {
  const { consent, status } = entry;
  const facts = consentFacts(entry, patient, useStaffName());
  const [withdrawing, setWithdrawing] = useState(false);
  const copy = useAction(async () => {
    const html = await patientCopy(requireActor().workspace, entry, facts);
    requireActor(); // Fetching the signature takes time, and no sheet may open over the lock.
    await printDocument(html);
  });
  useEffect(() => closePrintView, []);

  return (
    <>
      <Card>
        <FactRow label="Status">
          <StatusBadge status={status} />
        </FactRow>
        {facts.map(({ label, value }) => (
          <FactRow key={label} label={label}>
            <Text className="min-w-0 shrink grow basis-[10rem] text-left" variant="subhead">
              {value}
            </Text>
          </FactRow>
        ))}
      </Card>
      <View className="gap-2">
        <Notice message={copy.error} />
        <Button
          busy={copy.busy}
          icon="print-outline"
          label="Patient’s copy"
          look="tinted"
          onPress={() => copy.run()}
        />
        {canBeWithdrawn(entry) && (
          <Button
            label="Withdraw consent"
            look="dangerTinted"
            onPress={() => setWithdrawing(true)}
          />
        )}
      </View>
      <FormDocument
        clinicName={consent.clinicNameSnapshot}
        title={consent.titleSnapshot}
        wording={consent.bodySnapshot}
      >
        <SignatureLine consent={consent} />
      </FormDocument>
      {withdrawing && <WithdrawDialog consent={consent} onClose={() => setWithdrawing(false)} />}
    </>
  );
}

export function ConsentRecordScreen({ navigation, route }: StaffScreenProps<'ConsentRecord'>) {
  const { patientId, consentId } = route.params;
  const now = useNow();
  return (
    <WithChart patientId={patientId}>
      {(chart) => {
        const entry = consentHistory(chart, now).find(({ consent }) => consent.id === consentId);
        return (
          <Page onBack={() => navigation.goBack()} title="Consent record">
            {entry ? (
              <SignedRecord entry={entry} patient={chart.patient} />
            ) : (
              <Hero
                icon="document-text-outline"
                message="Go back to see the forms that it holds."
                title="This form isn’t on this device"
              />
            )}
          </Page>
        );
      }}
    </WithChart>
  );
}
