import { judgeExport, usablePhotos, type Clinic, type Photo, type Purpose } from '@clinic/core';
import noop from 'lodash/noop';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Column, Header, Page, Screen } from '@/components/Screen';
import { Hero } from '@/components/States';
import { useClinic } from '@/hooks/clinic';
import { useNow, useSession } from '@/hooks/session';
import { useSyncedAt } from '@/hooks/sync';
import { useAction } from '@/hooks/useAction';
import { NEVER_SYNCED } from '@/services/export/gate';

import { useStaffNavigation, type StaffScreenProps } from '../routes';
import { WithChart, type OpenChart } from '../shared/WithChart';
import { ExportBar } from './ExportBar';
import { ExportOptions } from './ExportOptions';
import { PatientLine } from './PatientLine';
import { PhotoGrid } from './PhotoGrid';
import { useSelection } from './useSelection';

type ChoosingProps = { chart: OpenChart; photos: Photo[]; clinic: Clinic };

function Choosing({ chart, photos, clinic }: ChoosingProps) {
  const navigation = useStaffNavigation();
  const now = useNow();
  const selection = useSelection();
  const [purpose, setPurpose] = useState<Purpose | null>(null);
  const [watermarked, setWatermarked] = useState(clinic.watermarkByDefault);

  const judge = (some: Photo[]) =>
    purpose && { purpose, ...judgeExport(purpose, some, chart, now) };
  const everyPhoto = judge(photos);
  const allSelected = photos.every(selection.has);

  return (
    <Screen>
      <Header onBack={() => navigation.goBack()} title="Export" />
      <Column className="flex-1">
        <PhotoGrid
          blocked={everyPhoto?.blocked}
          header={
            <View className="gap-3 px-4 pb-1">
              <PatientLine patient={chart.patient}>
                <Button
                  label={allSelected ? 'Deselect all' : 'Select all'}
                  look="white"
                  onPress={() => selection.set(photos, !allSelected)}
                  small
                />
              </PatientLine>
              <ExportOptions
                chart={chart}
                consent={everyPhoto?.consent}
                onPurpose={setPurpose}
                onWatermarked={setWatermarked}
                purpose={purpose}
                watermarked={watermarked}
              />
            </View>
          }
          photos={photos}
          selection={selection}
          visits={chart.visits}
        />
      </Column>
      <ExportBar
        choice={judge(photos.filter(selection.has))}
        onDeselect={(missing) => selection.set(missing, false)}
        patientId={chart.patient.id}
        watermarkText={watermarked ? clinic.watermarkText : null}
      />
    </Screen>
  );
}

function NotSyncedYet() {
  const { sync } = useSession();
  const { run, busy, error } = useAction(sync.records);
  return (
    <Hero icon="cloud-offline-outline" message={NEVER_SYNCED} title="Sync before exporting">
      <Button busy={busy} label="Sync now" look="tinted" onPress={run} />
      <Notice message={error} />
    </Hero>
  );
}

function ExportPage({ chart }: { chart: OpenChart }) {
  const navigation = useStaffNavigation();
  const { sync } = useSession();
  const clinic = useClinic();
  const synced = useSyncedAt() !== null;
  const photos = useMemo(() => usablePhotos(chart.photos), [chart.photos]);
  // What the screen shows as allowed should be fresh too. A failure shows as the last sync's time.
  useEffect(() => void sync.records().catch(noop), [sync]);

  if (synced && clinic && photos.length) return <Choosing {...{ chart, photos, clinic }} />;
  return (
    <Page onBack={() => navigation.goBack()} title="Export">
      {synced ? (
        <Hero
          icon="images-outline"
          message="Photos from this patient’s visits will show here."
          title="No photos to export"
        >
          <Button
            label="Take a photo"
            look="tinted"
            onPress={() => navigation.replace('Camera', { patientId: chart.patient.id })}
          />
        </Hero>
      ) : (
        <NotSyncedYet />
      )}
    </Page>
  );
}

export const ExportScreen = ({ route }: StaffScreenProps<'Export'>) => (
  <WithChart patientId={route.params.patientId}>
    {(chart) => <ExportPage chart={chart} />}
  </WithChart>
);
