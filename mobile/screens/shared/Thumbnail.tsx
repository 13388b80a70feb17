import type { Photo } from '@clinic/core';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Picture } from '@/components/Picture';
import { useMediaUri } from '@/hooks/media';

/** Fills its parent, which gives it a size and a label. */
export function Thumbnail({ photo }: { photo: Photo }) {
  const { data: uri, errorUpdateCount } = useMediaUri(photo.thumbKey);
  if (uri) return <Picture label="" style={StyleSheet.absoluteFill} uri={uri} />;
  return (
    <View className="absolute inset-0 items-center justify-center bg-grey/20">
      {errorUpdateCount > 0 && <Icon color="grey" name="cloud-offline-outline" />}
    </View>
  );
}
