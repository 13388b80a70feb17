import { openTakedowns, type Consent, type OpenTakedown, type Visit } from '@clinic/core';
import { useMemo, useRef, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { LongList, type LongListRef } from '@/components/LongList';
import { Column, Header, Screen } from '@/components/Screen';
import { Hero } from '@/components/States';
import { TabStrip } from '@/components/TabStrip';
import { useNow } from '@/hooks/session';
import { fullName } from '@/services/patients/patientDetails';
import { sizes } from '@/theme/tokens';

import { ConsentHistory } from '../consent/ConsentHistory';
import { consentLines, exportLines, type ConsentLine } from '../consent/consentLines';
import { ConsentNotices } from '../consent/ConsentNotices';
import { LoggedExport, NoExports } from '../consent/exportLog';
import { TakedownCard, TakedownDialog, TakedownHeading } from '../consent/takedownList';
import { WithdrawDialog } from '../consent/WithdrawDialog';
import { PATIENT_TABS, type StaffScreenProps } from '../routes';
import { WithChart, type OpenChart } from '../shared/WithChart';
import { PatientSummary } from './PatientSummary';
import { PhotoLine } from './PhotoLine';
import { VisitHeading, VisitNoteDialog } from './VisitHeading';
import { visitLines, type VisitLine } from './visitLines';

type FixedKind = 'summary' | 'tabs' | 'noPhotos';
type Line = VisitLine | ConsentLine | { kind: FixedKind; key: string };

const fixedLine = (kind: FixedKind): Line => ({ kind, key: kind });

/** Roughly, over the summary and the lines that follow it. */
const LINE_HEIGHT = 145;

/** Past this, the name under the avatar has scrolled away and the header takes it over. */
const NAME_BOTTOM = 140;

function PatientPage({
  chart,
  navigation,
  route,
}: StaffScreenProps<'Patient'> & { chart: OpenChart }) {
  const { patientId, tab = 'Photos' } = route.params;
  const { visits, photos, exportLogs } = chart;
  const { width, height } = useWindowDimensions();
  const perLine = width >= sizes.column ? 4 : 3;
  const [scrolledPast, setScrolledPast] = useState<'name' | 'tabs' | null>(null);
  const [notedVisit, setNotedVisit] = useState<Visit | null>(null);
  const [withdrawing, setWithdrawing] = useState<Consent | null>(null);
  const [tickingOff, setTickingOff] = useState<OpenTakedown | null>(null);
  const list = useRef<LongListRef>(null);
  const summaryHeight = useRef(0);

  const now = useNow();
  const takedowns = useMemo(() => openTakedowns(chart, now), [chart, now]);
  const photoLines = useMemo(
    () => (visits.length ? visitLines({ visits, photos }, perLine) : [fixedLine('noPhotos')]),
    [visits, photos, perLine],
  );
  const lines = useMemo(() => {
    const content = {
      Photos: photoLines,
      Consent: consentLines(takedowns),
      Exports: exportLines(exportLogs, takedowns),
    };
    return [fixedLine('summary'), fixedLine('tabs'), ...content[tab]];
  }, [tab, photoLines, exportLogs, takedowns]);

  function showTakedowns() {
    navigation.setParams({ tab: 'Consent' });
    list.current?.scrollToOffset(summaryHeight.current);
  }

  const tabStrip = (
    <TabStrip
      current={tab}
      onChoose={(chosen) => navigation.setParams({ tab: chosen })}
      tabs={PATIENT_TABS}
    />
  );

  function drawLine(line: Line) {
    switch (line.kind) {
      case 'summary':
        return (
          <View onLayout={({ nativeEvent }) => (summaryHeight.current = nativeEvent.layout.height)}>
            <ConsentNotices
              chart={chart}
              onShowTakedowns={showTakedowns}
              takedownCount={takedowns.length}
            />
            <PatientSummary chart={chart} />
          </View>
        );
      case 'tabs':
        return tabStrip;
      case 'visit':
        return <VisitHeading onEditNote={setNotedVisit} visit={line.visit} />;
      case 'photos':
        return <PhotoLine perLine={perLine} photos={line.photos} />;
      case 'takedownHeading':
        return <TakedownHeading />;
      case 'takedown':
        return <TakedownCard chart={chart} onTickOff={setTickingOff} takedown={line.takedown} />;
      case 'history':
        return <ConsentHistory chart={chart} onWithdraw={setWithdrawing} />;
      case 'export':
        return <LoggedExport chart={chart} exportLog={line.exportLog} open={line.open} />;
      case 'noExports':
        return <NoExports />;
      case 'noPhotos':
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
        title={scrolledPast ? fullName(chart.patient) : undefined}
      />
      <Column className="flex-1">
        <LongList
          draw={drawLine}
          getItemType={({ kind }) => kind}
          items={lines}
          keyExtractor={({ key }) => key}
          onScroll={(offset) =>
            setScrolledPast(
              offset > summaryHeight.current ? 'tabs' : offset > NAME_BOTTOM ? 'name' : null,
            )
          }
          ref={list}
          screenful={Math.ceil(height / LINE_HEIGHT)}
        />
        {scrolledPast === 'tabs' && <View className="absolute inset-x-0 top-0">{tabStrip}</View>}
      </Column>
      {notedVisit && <VisitNoteDialog onClose={() => setNotedVisit(null)} visit={notedVisit} />}
      {withdrawing && <WithdrawDialog consent={withdrawing} onClose={() => setWithdrawing(null)} />}
      {tickingOff && <TakedownDialog onClose={() => setTickingOff(null)} takedown={tickingOff} />}
    </Screen>
  );
}

export const PatientScreen = (props: StaffScreenProps<'Patient'>) => (
  <WithChart patientId={props.route.params.patientId}>
    {(chart) => <PatientPage chart={chart} {...props} />}
  </WithChart>
);
