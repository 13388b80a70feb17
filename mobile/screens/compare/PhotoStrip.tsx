import { formatDate, type Photo } from '@clinic/core';
import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';

import { Thumbnail } from '../shared/Thumbnail';
import type { Pair } from './usePair';

export const CENTRED_ROW = {
  flexGrow: 1,
  justifyContent: 'center',
  paddingHorizontal: 12,
} as const;

export function PhotoStrip({ photos, pair }: { photos: Photo[]; pair: Pair }) {
  const sideOf = (photo: Photo) =>
    photo === pair.earlier ? 'Before' : photo === pair.later ? 'After' : null;
  return (
    <View className="gap-1">
      <ScrollView
        contentContainerStyle={CENTRED_ROW}
        horizontal
        showsHorizontalScrollIndicator={false}
      >
        {photos.map((photo) => {
          const side = sideOf(photo);
          const date = formatDate(photo.capturedAt);
          return (
            <Tappable
              aria-label={
                side ? `${date}, shown as ${side}` : `${date}, replace ${sideOf(pair.replaceable)}`
              }
              className="items-center gap-0.5 px-1.5"
              key={photo.id}
              onPress={() => pair.pick(photo)}
            >
              <View
                className={clsx(
                  'rounded-xl border-2 p-0.5',
                  photo === pair.replaceable
                    ? 'border-blue'
                    : side
                      ? 'border-white'
                      : 'border-transparent',
                )}
              >
                <View className="size-12 overflow-hidden rounded-lg">
                  <Thumbnail photo={photo} />
                </View>
              </View>
              <Text tone={side ? 'white' : 'pale'} variant="caption">
                {date}
              </Text>
            </Tappable>
          );
        })}
      </ScrollView>
      <Text className="px-3 text-center" tone="pale" variant="caption">
        Another photo replaces the one ringed in blue.
      </Text>
    </View>
  );
}
