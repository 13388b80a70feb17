import { formatDate, type Photo } from '@clinic/core';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/Badge';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';

import { useStaffNavigation } from '../routes';
import { Thumbnail } from '../shared/Thumbnail';

function markOf({ takenInError, uploadState, neverForMarketing }: Photo): BadgeProps | null {
  if (takenInError) return { label: 'Taken in error', tone: 'muted' };
  if (uploadState === 'failed') return { label: 'Upload failed', tone: 'danger' };
  if (uploadState === 'pending') return { label: 'Pending', tone: 'caution' };
  return neverForMarketing ? { label: 'No marketing', tone: 'muted' } : null;
}

export function PhotoLine({ photos, perLine }: { photos: Photo[]; perLine: number }) {
  const navigation = useStaffNavigation();
  return (
    <View className="flex-row px-3">
      {photos.map((photo, place) => {
        const mark = markOf(photo);
        return (
          <Tappable
            aria-label={[`${photo.area} photo`, formatDate(photo.capturedAt), mark?.label]
              .filter(Boolean)
              .join(', ')}
            className="gap-1 px-1 pb-3"
            key={place}
            onPress={() =>
              navigation.navigate('Photo', { patientId: photo.patientId, photoId: photo.id })
            }
            style={{ width: `${100 / perLine}%` }}
          >
            <View className="aspect-[3/4] w-full items-start justify-end overflow-hidden rounded-xl p-1">
              <Thumbnail photo={photo} />
              {photo.takenInError && <View className="absolute inset-0 bg-white/60" />}
              {mark && <Badge {...mark} />}
            </View>
            <Text className="text-center" tone="soft" variant="footnote">
              {photo.area}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
