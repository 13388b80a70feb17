import { MINUTE_MS, formatDateTime, type ConsentDecision, type Purpose } from '@clinic/core';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ChoiceRow } from '@/components/Row';
import { useClinic } from '@/hooks/clinic';
import { useNow, useSession } from '@/hooks/session';
import { useSyncedAt } from '@/hooks/sync';
import { isProblem } from '@/services/errors';

import { useStaffNavigation } from '../routes';
import type { OpenChart } from '../shared/WithChart';
import { PurposePicker } from './PurposePicker';

const MARK_HINT = 'Tap a photo’s name to keep it out of marketing.';

/** Says how old the local copy is, when that is all there is to decide by. */
function LastSynced() {
  const syncedAt = useSyncedAt();
  const now = useNow();
  const error = useStore(useSession().sync.activity, ({ recordsError }) => recordsError);
  if (!syncedAt || (!error && now.getTime() - Date.parse(syncedAt) < MINUTE_MS)) return null;
  const cause = isProblem(error, 'offline') ? 'Offline. ' : '';
  return (
    <Notice
      message={`${cause}Consent last synced ${formatDateTime(syncedAt)}. A later withdrawal on another device won’t show here.`}
      tone="caution"
    />
  );
}

type ExportOptionsProps = {
  chart: OpenChart;
  purpose: Purpose | null;
  consent: ConsentDecision | undefined;
  watermarked: boolean;
  onPurpose: (purpose: Purpose) => void;
  onWatermarked: (watermarked: boolean) => void;
};

export function ExportOptions({
  chart,
  purpose,
  consent,
  watermarked,
  onPurpose,
  onWatermarked,
}: ExportOptionsProps) {
  const navigation = useStaffNavigation();
  const clinic = useClinic();
  return (
    <>
      <PurposePicker chosen={purpose} history={chart} onChoose={onPurpose} />
      {consent?.allowed === false ? (
        <Notice message={`${consent.reason}, so every photo is blocked.`}>
          <Button
            icon="create"
            label="Collect consent"
            look="white"
            onPress={() => navigation.navigate('ChooseTemplate', { patientId: chart.patient.id })}
            small
          />
        </Notice>
      ) : (
        <Card footer={purpose === 'marketing' ? MARK_HINT : undefined}>
          <ChoiceRow
            checked={watermarked}
            detail={clinic?.watermarkText}
            kind="switch"
            onPress={() => onWatermarked(!watermarked)}
            title="Watermark"
          />
        </Card>
      )}
      <LastSynced />
    </>
  );
}
