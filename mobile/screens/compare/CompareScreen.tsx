import { groupByArea, usablePhotos, type AreaPhotos } from '@clinic/core';
import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ScrollColumn } from '@/components/Screen';
import { Hero } from '@/components/States';
import { usePairAlignment } from '@/hooks/photos';

import { Viewer } from '../photo/Viewer';
import { useStaffNavigation, type StaffScreenProps } from '../routes';
import { WithChart, type OpenChart } from '../shared/WithChart';
import { CENTRED_ROW, PhotoStrip } from './PhotoStrip';
import { Stage } from './Stage';
import { usePair } from './usePair';
import { ViewControls } from './ViewControls';

type AreaRowProps = { areas: AreaPhotos[]; current: AreaPhotos; onChoose: (key: string) => void };

const AreaRow = ({ areas, current, onChoose }: AreaRowProps) => (
  <ScrollView contentContainerStyle={CENTRED_ROW} horizontal showsHorizontalScrollIndicator={false}>
    <View aria-label="Area" className="flex-row gap-2" role="radiogroup">
      {areas.map(({ key, area }) => (
        <Chip
          current={key === current.key}
          key={key}
          label={area}
          night
          onPress={() => onChoose(key)}
        />
      ))}
    </View>
  </ScrollView>
);

function NothingToCompare({ patientId, area }: { patientId: string; area?: string }) {
  const navigation = useStaffNavigation();
  const held = area ? `There is only one of ${area}.` : 'This patient has none.';
  return (
    <ScrollColumn centred>
      <Hero
        icon="contrast"
        message={`Compare needs two photos of the same area. ${held}`}
        night
        title="Nothing to compare yet"
      >
        <Button
          label="Open the camera"
          onPress={() => navigation.replace('Camera', { patientId })}
        />
      </Hero>
    </ScrollColumn>
  );
}

function Comparison({ chart: { patient, photos } }: { chart: OpenChart }) {
  const areas = useMemo(
    () => sortBy(groupByArea(usablePhotos(photos)), (area) => area.photos.length < 2),
    [photos],
  );
  const [chosenKey, setChosenKey] = useState<string>();
  const current = areas.find(({ key }) => key === chosenKey) ?? areas[0];
  const pair = usePair(current?.photos ?? []);
  const alignment = usePairAlignment(pair?.earlier, pair?.later);
  const [view, setView] = useState({ sideBySide: false, aligned: true });

  const controls = current && (
    <>
      {pair && current.photos.length > 2 && <PhotoStrip pair={pair} photos={current.photos} />}
      <AreaRow areas={areas} current={current} onChoose={setChosenKey} />
      {pair && <ViewControls alignment={alignment} onChange={setView} view={view} />}
    </>
  );
  return (
    <Viewer controls={controls} patient={patient} title="Compare">
      {pair ? (
        <Stage
          alignment={(view.aligned && alignment) || null}
          earlier={pair.earlier}
          key={current?.key}
          later={pair.later}
          sideBySide={view.sideBySide}
        />
      ) : (
        <NothingToCompare area={current?.area} patientId={patient.id} />
      )}
    </Viewer>
  );
}

export const CompareScreen = ({ route }: StaffScreenProps<'Compare'>) => (
  <WithChart night patientId={route.params.patientId}>
    {(chart) => <Comparison chart={chart} />}
  </WithChart>
);
