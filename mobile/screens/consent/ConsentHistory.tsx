import {
  canBeWithdrawn,
  consentHistory,
  formatDate,
  type Consent,
  type HistoryEntry,
} from '@clinic/core';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Hero } from '@/components/States';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/session';
import { describeScopes } from '@/services/consent/consentFacts';

import { useStaffNavigation } from '../routes';
import type { OpenChart } from '../shared/WithChart';
import { StatusBadge } from './StatusBadge';

function datesOf({ consent: { signedAt, expiresAt }, status, withdrawal }: HistoryEntry) {
  const signed = `Signed ${formatDate(signedAt)}`;
  if (withdrawal) return `${signed} · Ended ${formatDate(withdrawal.withdrawnAt)}`;
  return expiresAt && status !== 'replaced' ? `${signed} · Until ${formatDate(expiresAt)}` : signed;
}

function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const navigation = useStaffNavigation();
  const { id: consentId, patientId, titleSnapshot, scopes } = entry.consent;
  return (
    <Tappable
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={() => navigation.navigate('ConsentRecord', { patientId, consentId })}
    >
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <StatusBadge status={entry.status} />
          <Text className="shrink" tone="muted" variant="footnote">
            {datesOf(entry)}
          </Text>
        </View>
        <Text className="text-left">{titleSnapshot}</Text>
        <Text tone="muted" variant="footnote">
          {describeScopes(scopes).allowed}
        </Text>
      </View>
      <Icon color="grey" name="chevron-forward" size={18} />
    </Tappable>
  );
}

type ConsentHistoryProps = { chart: OpenChart; onWithdraw: (consent: Consent) => void };

export function ConsentHistory({ chart, onWithdraw }: ConsentHistoryProps) {
  const navigation = useStaffNavigation();
  const history = consentHistory(chart, useNow());
  const standing = history.find(canBeWithdrawn);
  if (history.length === 0) {
    return (
      <Hero
        icon="document-text-outline"
        message="Photos can be taken, but none can be exported until the patient signs."
        title="No forms signed yet"
      >
        <Button
          label="Choose a form"
          look="tinted"
          onPress={() => navigation.navigate('ChooseTemplate', { patientId: chart.patient.id })}
        />
      </Hero>
    );
  }
  return (
    <View className="gap-4 px-4 pt-4">
      <Card title="Signed forms">
        {history.map((entry) => (
          <HistoryRow entry={entry} key={entry.consent.id} />
        ))}
      </Card>
      {standing && (
        <Button
          label="Withdraw consent"
          look="dangerTinted"
          onPress={() => onWithdraw(standing.consent)}
        />
      )}
    </View>
  );
}
