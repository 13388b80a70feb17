import { formatDate, type Photo } from '@clinic/core';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/Picture';
import { useMediaUri } from '@/hooks/media';

import type { Ghost } from './useGhost';

function GhostPicture({ photo, opacity }: { photo: Photo; opacity: number }) {
  const { data: uri } = useMediaUri(photo.mediaKey);
  if (!uri) return null;
  return (
    <View
      aria-hidden={!opacity}
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, { opacity }]}
    >
      <Picture
        contentFit="contain"
        label={`Ghost: ${photo.area}, ${formatDate(photo.capturedAt)}`}
        style={StyleSheet.absoluteFill}
        uri={uri}
      />
    </View>
  );
}

export const GhostLayer = ({ ghost }: { ghost: Ghost }) =>
  ghost.ready.map((photo) => (
    <GhostPicture
      key={photo.id}
      opacity={ghost.visible && photo === ghost.photo ? ghost.opacity / 100 : 0}
      photo={photo}
    />
  ));
