import { formatDate, type ExportBlock, type Photo, type Visit } from '@clinic/core';
import { FlashList } from '@shopify/flash-list';
import groupBy from 'lodash/groupBy';
import { useMemo, useState, type ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { sizes } from '@/theme/tokens';

import { visitLines } from '../patient/visitLines';
import { PhotoOptions } from './PhotoOptions';
import { PhotoTile } from './PhotoTile';
import type { Selection } from './useSelection';

/** From this font scale, a block's reason needs a wider tile. */
const LARGE_TEXT = 1.5;

type VisitRowProps = { visit: Visit; photos: Photo[]; selection: Selection };

function VisitRow({ visit, photos, selection }: VisitRowProps) {
  const allSelected = photos.every(selection.has);
  const label = allSelected ? 'Deselect visit' : 'Select visit';
  return (
    <View className="flex-row flex-wrap items-center justify-between pl-4 pr-1 pt-1">
      <Text role="heading" variant="headline">
        {formatDate(visit.date)}
      </Text>
      <Button
        aria-label={`${label} of ${formatDate(visit.date)}`}
        label={label}
        look="plain"
        onPress={() => selection.set(photos, !allSelected)}
        small
      />
    </View>
  );
}

type PhotoGridProps = {
  visits: Visit[];
  photos: Photo[];
  blocked: Map<string, ExportBlock> | undefined;
  selection: Selection;
  header: ReactElement;
};

export function PhotoGrid({ visits, photos, blocked, selection, header }: PhotoGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const perLine = (width >= sizes.column ? 4 : 3) - (fontScale >= LARGE_TEXT ? 1 : 0);
  const byVisit = useMemo(() => groupBy(photos, 'visitId'), [photos]);
  const lines = useMemo(
    () => visitLines({ visits: visits.filter(({ id }) => id in byVisit), photos }, perLine),
    [visits, byVisit, photos, perLine],
  );
  const [optionsFor, setOptionsFor] = useState<string | null>(null);
  const opened = photos.find(({ id }) => id === optionsFor);

  return (
    <>
      <FlashList
        data={lines}
        getItemType={({ kind }) => kind}
        keyExtractor={({ key }) => key}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) =>
          item.kind === 'visit' ? (
            <VisitRow
              photos={byVisit[item.visit.id] ?? []}
              selection={selection}
              visit={item.visit}
            />
          ) : (
            <View className="flex-row flex-wrap px-3">
              {item.photos.map((photo, place) => (
                <PhotoTile
                  block={blocked?.get(photo.id)}
                  key={place}
                  onOptions={setOptionsFor}
                  onSelect={selection.set}
                  perLine={perLine}
                  photo={photo}
                  selected={selection.has(photo)}
                />
              ))}
            </View>
          )
        }
      />
      {opened && <PhotoOptions onClose={() => setOptionsFor(null)} photo={opened} />}
    </>
  );
}
