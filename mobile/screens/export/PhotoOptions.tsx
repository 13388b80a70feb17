import { formatDate, type Photo } from '@clinic/core';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';

import { NeverForMarketingSwitch } from '../shared/NeverForMarketingSwitch';
import { Thumbnail } from '../shared/Thumbnail';

export const PhotoOptions = ({ photo, onClose }: { photo: Photo; onClose: () => void }) => (
  <Dialog
    closeLabel="Done"
    message={formatDate(photo.capturedAt)}
    onClose={onClose}
    title={photo.area}
  >
    <View className="h-56 w-42 self-center overflow-hidden rounded-xl">
      <Thumbnail photo={photo} />
    </View>
    <Card>
      <NeverForMarketingSwitch photo={photo} />
    </Card>
  </Dialog>
);
