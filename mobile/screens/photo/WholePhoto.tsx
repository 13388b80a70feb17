import { formatDate, type Photo } from '@clinic/core';
import { StyleSheet } from 'react-native';

import { Caption } from '@/components/Caption';
import { Picture } from '@/components/Picture';
import { useMediaUri } from '@/hooks/media';
import { usePhotoFile } from '@/hooks/photos';

/** Fills its parent at full resolution. The thumbnail stands in while the file is fetched. */
export function WholePhoto({ photo }: { photo: Photo }) {
  const thumbnail = useMediaUri(photo.thumbKey).data;
  const uri = usePhotoFile(photo).uri ?? thumbnail;
  if (!uri) return null;
  return (
    <Picture
      allowDownscaling={false}
      contentFit="contain"
      label={`${photo.area}, ${formatDate(photo.capturedAt)}`}
      style={StyleSheet.absoluteFill}
      uri={uri}
    />
  );
}

/** Says so when `WholePhoto` is showing a thumbnail or nothing. */
export function MissingFileNote({ photo }: { photo: Photo }) {
  const { whyMissing } = usePhotoFile(photo);
  if (!whyMissing) return null;
  return (
    <Caption
      icon="cloud-offline-outline"
      role="status"
      text={`The full photo of ${formatDate(photo.capturedAt)} can’t be shown. ${whyMissing}`}
      tone="yellow"
    />
  );
}
