import type { Visit } from '@clinic/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { Column, Header, Screen } from '@/components/Screen';
import { Hero } from '@/components/States';
import { TabStrip } from '@/components/TabStrip';
import { fullName } from '@/services/patients/patientDetails';
import { sizes } from '@/theme/tokens';

import { PATIENT_TABS, type StaffScreenProps } from '../routes';
import { WithChart, type OpenChart } from '../shared/WithChart';
import { PatientSummary } from './PatientSummary';
import { PhotoLine } from './PhotoLine';
import { VisitHeading, VisitNoteDialog } from './VisitHeading';
import { visitLines, type VisitLine } from './visitLines';

type Line = VisitLine | { kind: 'summary' | 'tabs' | 'tabContent'; key: string };

const fixedLine = (kind: 'summary' | 'tabs' | 'tabContent'): Line => ({ kind, key: kind });

/** Past this, the name under the avatar has scrolled away and the header takes it over. */
const NAME_BOTTOM = 140;

function PatientPage({
  chart,
  navigation,
  route,
}: StaffScreenProps<'Patient'> & { chart: OpenChart }) {
  const { patientId, tab = 'Photos' } = route.params;
  const { visits, photos } = chart;
  const perLine = useWindowDimensions().width >= sizes.column ? 4 : 3;
  const [scrolledPastName, setScrolledPastName] = useState(false);
  const [notedVisit, setNotedVisit] = useState<Visit | null>(null);

  const lines = useMemo(() => {
    const content =
      tab === 'Photos' && visits.length
        ? visitLines({ visits, photos }, perLine)
        : [fixedLine('tabContent')];
    return [fixedLine('summary'), fixedLine('tabs'), ...content];
  }, [tab, visits, photos, perLine]);

  function drawLine(line: Line) {
    switch (line.kind) {
      case 'summary':
        return <PatientSummary chart={chart} />;
      case 'tabs':
        return (
          <TabStrip
            current={tab}
            onChoose={(chosen) => navigation.setParams({ tab: chosen })}
            tabs={PATIENT_TABS}
          />
        );
      case 'visit':
        return <VisitHeading onEditNote={setNotedVisit} visit={line.visit} />;
      case 'photos':
        return <PhotoLine perLine={perLine} photos={line.photos} />;
      case 'tabContent':
        return (
          <Hero
            icon="camera-outline"
            message="The first photo of each area becomes the ghost for the next."
            title="No photos yet"
          >
            <Button
              label="Take the first photo"
              look="tinted"
              onPress={() => navigation.navigate('Camera', { patientId })}
            />
          </Hero>
        );
    }
  }

  return (
    <Screen>
      <Header
        onBack={() => navigation.goBack()}
        right={
          <Button
            label="Edit"
            look="white"
            onPress={() => navigation.navigate('PatientForm', { patientId })}
            small
          />
        }
        title={scrolledPastName ? fullName(chart.patient) : undefined}
      />
      <Column className="flex-1">
        <FlashList
          data={lines}
          getItemType={({ kind }) => kind}
          keyExtractor={({ key }) => key}
          maintainVisibleContentPosition={{ disabled: true }}
          onScroll={({ nativeEvent }) =>
            setScrolledPastName(nativeEvent.contentOffset.y > NAME_BOTTOM)
          }
          renderItem={({ item }) => drawLine(item)}
          stickyHeaderIndices={[1]}
        />
      </Column>
      {notedVisit && <VisitNoteDialog onClose={() => setNotedVisit(null)} visit={notedVisit} />}
    </Screen>
  );
}

export const PatientScreen = (props: StaffScreenProps<'Patient'>) => (
  <WithChart patientId={props.route.params.patientId}>
    {(chart) => <PatientPage chart={chart} {...props} />}
  </WithChart>
);
