import { formatDate } from '@clinic/core';
import { clsx } from 'clsx';
import { memo, useCallback, useMemo, useRef, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { LongList, type LongListRef } from '@/components/LongList';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { usePreloadChart } from '@/hooks/patients';
import { useNow } from '@/hooks/session';
import type { PatientRow } from '@/services/local/patientIndex';
import { fullName } from '@/services/patients/patientDetails';

import { useStaffNavigation } from '../routes';
import { ConsentBadge } from '../shared/ConsentBadge';
import { LetterRail } from './LetterRail';

const SECTIONS_FROM = 30;

/** The least that a patient's line takes up, and the bars above and below the list. */
const LINE_HEIGHT = 63;
const BARS_HEIGHT = 220;

/** A patient, or the letter that heads a section. */
type Item = PatientRow | string;

function inSections(rows: PatientRow[]) {
  const items: Item[] = [];
  const starts = new Map<string, number>();
  let initial;
  for (const row of rows) {
    if (row.nameKey.charAt(0) !== initial) {
      initial = row.nameKey.charAt(0);
      const letter = initial === initial.toUpperCase() ? '#' : initial.toUpperCase();
      if (!starts.has(letter)) starts.set(letter, items.push(letter) - 1);
    }
    items.push(row);
  }
  return { items, starts };
}

type PatientLineProps = {
  row: PatientRow;
  now: Date;
  first: boolean;
  last: boolean;
  onTouch: (patientId: string) => unknown;
  onOpen: (patientId: string) => void;
};

const PatientLine = memo(function PatientLine({
  row,
  now,
  first,
  last,
  onTouch,
  onOpen,
}: PatientLineProps) {
  const name = fullName(row);
  const visit = row.lastVisitAt ? `Last visit ${formatDate(row.lastVisitAt)}` : 'No visits';
  return (
    <Tappable
      className={clsx(
        'mx-4 flex-row items-center gap-3 border-b bg-white px-3 py-2.5',
        first && 'rounded-t-xl',
        last ? 'rounded-b-xl border-white' : 'border-hairline',
      )}
      onPress={() => onOpen(row.id)}
      onPressIn={() => onTouch(row.id)}
    >
      <Avatar name={name} size={36} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
        <Text className="shrink text-left" variant="headline">
          {name}
        </Text>
        <ConsentBadge now={now} standing={row.consent} />
        <Text className="w-full text-left" tone="muted" variant="footnote">
          {`${formatDate(row.dateOfBirth)} · ${visit}`}
        </Text>
      </View>
    </Tappable>
  );
});

type PatientListProps = { rows: PatientRow[]; query: string; top: ReactNode };

export function PatientList({ rows, query, top }: PatientListProps) {
  const navigation = useStaffNavigation();
  const now = useNow();
  const { height } = useWindowDimensions();
  const list = useRef<LongListRef>(null);
  const sections = useMemo(
    () => (!query && rows.length >= SECTIONS_FROM ? inSections(rows) : null),
    [rows, query],
  );
  const items: Item[] = sections?.items ?? rows;
  const preload = usePreloadChart();
  const open = useCallback(
    (patientId: string) =>
      void preload(patientId).then(
        () => navigation.isFocused() && navigation.navigate('Patient', { patientId }),
      ),
    [preload, navigation],
  );

  const draw = (item: Item, index: number) =>
    typeof item === 'string' ? (
      <Text
        className={clsx('px-7 pb-1', index > 0 && 'pt-3')}
        role="heading"
        strong
        tone="muted"
        variant="footnote"
      >
        {item}
      </Text>
    ) : (
      <PatientLine
        first={typeof items[index - 1] !== 'object'}
        last={typeof items[index + 1] !== 'object'}
        now={now}
        onOpen={open}
        onTouch={preload}
        row={item}
      />
    );

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <LongList
          draw={draw}
          getItemType={(item) => typeof item}
          items={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          ref={list}
          screenful={Math.max(1, Math.ceil((height - BARS_HEIGHT) / LINE_HEIGHT))}
          subject={query}
          top={top}
        />
      </View>
      {sections && (
        <LetterRail
          letters={[...sections.starts.keys()]}
          onChoose={(letter) => list.current?.scrollToIndex(sections.starts.get(letter) ?? 0)}
        />
      )}
    </View>
  );
}
