import {
  countOf,
  formatDate,
  formatDateTime,
  type ExportLog,
  type Photo,
  type Purpose,
} from '@clinic/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/Badge';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useStaffName } from '@/hooks/clinic';

import { useStaffNavigation } from '../routes';
import { Thumbnail } from '../shared/Thumbnail';
import type { OpenChart } from '../shared/WithChart';

const FOR_PURPOSE: Record<Purpose, string> = {
  patient: 'for the patient',
  internal: 'for internal use',
  marketing: 'for marketing',
};

const FIRST_TILES = 8;
const TILE = 'h-21 w-16 items-center justify-center overflow-hidden rounded-lg bg-well';

function PhotoTiles({ photos }: { photos: Photo[] }) {
  const navigation = useStaffNavigation();
  const [expanded, setExpanded] = useState(false);
  const shown =
    expanded || photos.length <= FIRST_TILES ? photos : photos.slice(0, FIRST_TILES - 1);
  const hiddenCount = photos.length - shown.length;
  return (
    <View className="flex-row flex-wrap gap-2">
      {shown.map((photo) => (
        <Tappable
          aria-label={`Exported photo: ${photo.area}, ${formatDate(photo.capturedAt)}`}
          className={TILE}
          key={photo.id}
          onPress={() =>
            navigation.navigate('Photo', { patientId: photo.patientId, photoId: photo.id })
          }
        >
          <Thumbnail photo={photo} />
        </Tappable>
      ))}
      {hiddenCount > 0 && (
        <Tappable
          aria-label={`Show ${hiddenCount} more photos`}
          className={TILE}
          onPress={() => setExpanded(true)}
        >
          <Text strong variant="caption">{`+${hiddenCount}`}</Text>
        </Tappable>
      )}
    </View>
  );
}

type ExportCardProps = {
  chart: OpenChart;
  exportLog: ExportLog;
  /** Those of the export's photos that the card is about. */
  photoIds: string[];
  badges: BadgeProps[];
  children: ReactNode;
};

/** An export as the log and the takedown list both show it: its photos, date and staff. */
export function ExportCard({ chart, exportLog, photoIds, badges, children }: ExportCardProps) {
  const staffName = useStaffName();
  const { id, purpose, staffId, createdAt } = exportLog;
  const title = `${countOf(photoIds.length, 'photo')} ${FOR_PURPOSE[purpose]}`;
  return (
    <View aria-label={title} className="mx-4 mt-3 gap-3 rounded-xl bg-white p-4" role="group">
      <View className="gap-0.5">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text tone="muted" variant="footnote">
          {`Handed to the share sheet on ${formatDateTime(createdAt)} by ${staffName(staffId)}`}
        </Text>
      </View>
      {badges.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
      <PhotoTiles key={id} photos={chart.photos.filter((photo) => photoIds.includes(photo.id))} />
      {children}
    </View>
  );
}
