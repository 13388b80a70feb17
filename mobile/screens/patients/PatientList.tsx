import { formatDate } from '@clinic/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { memo, useCallback, useEffect, useMemo, useRef, type ComponentType } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/session';
import type { PatientRow } from '@/services/local/patientIndex';
import { fullName } from '@/services/patients/patientDetails';

import { useStaffNavigation } from '../routes';
import { ConsentBadge } from '../shared/ConsentBadge';
import { LetterRail } from './LetterRail';

const SECTIONS_FROM = 30;

/** A patient, or the letter that heads a section. */
type Item = PatientRow | string;

function inSections(rows: PatientRow[]) {
  const items: Item[] = [];
  const starts = new Map<string, number>();
  for (const row of rows) {
    const initial = row.nameKey.charAt(0).toUpperCase();
    const letter = initial === initial.toLowerCase() ? '#' : initial;
    if (!starts.has(letter)) starts.set(letter, items.push(letter) - 1);
    items.push(row);
  }
  return { items, starts };
}

type PatientLineProps = {
  row: PatientRow;
  now: Date;
  first: boolean;
  last: boolean;
  onOpen: (patientId: string) => void;
};

const PatientLine = memo(function PatientLine({ row, now, first, last, onOpen }: PatientLineProps) {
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

type PatientListProps = {
  rows: PatientRow[];
  query: string;
  Top?: ComponentType;
  Empty: ComponentType;
};

export function PatientList({ rows, query, Top, Empty }: PatientListProps) {
  const navigation = useStaffNavigation();
  const now = useNow();
  const list = useRef<FlashListRef<Item>>(null);
  const sections = useMemo(
    () => (!query && rows.length >= SECTIONS_FROM ? inSections(rows) : null),
    [rows, query],
  );
  const items: Item[] = sections?.items ?? rows;
  const open = useCallback(
    (patientId: string) => navigation.navigate('Patient', { patientId }),
    [navigation],
  );
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <FlashList
          data={items}
          getItemType={(item) => typeof item}
          keyboardShouldPersistTaps="handled"
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          ListEmptyComponent={Empty}
          ListHeaderComponent={Top}
          maintainVisibleContentPosition={{ disabled: true }}
          ref={list}
          renderItem={({ item, index }) =>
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
                row={item}
              />
            )
          }
        />
      </View>
      {sections && (
        <LetterRail
          letters={[...sections.starts.keys()]}
          onChoose={(letter) =>
            void list.current?.scrollToIndex({
              index: sections.starts.get(letter) ?? 0,
              animated: false,
            })
          }
        />
      )}
    </View>
  );
}
