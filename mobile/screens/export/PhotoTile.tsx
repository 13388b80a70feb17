import { PHOTO_REASONS, formatDate, type ExportBlock, type Photo } from '@clinic/core';
import { clsx } from 'clsx';
import floor from 'lodash/floor';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';

import { Thumbnail } from '../shared/Thumbnail';

type PhotoTileProps = {
  photo: Photo;
  perLine: number;
  selected: boolean;
  block: ExportBlock | undefined;
  onSelect: (photos: Photo[], selected: boolean) => void;
  onOptions: (photoId: string) => void;
};

export const PhotoTile = memo(function PhotoTile({
  photo,
  perLine,
  selected,
  block,
  onSelect,
  onOptions,
}: PhotoTileProps) {
  const name = `${photo.area}, ${formatDate(photo.capturedAt)}`;
  const note = block ?? (photo.neverForMarketing ? PHOTO_REASONS.neverForMarketing : null);
  // Rounded down, so that only large text makes a line wrap.
  const percent = floor(100 / perLine, 1);
  return (
    <View className="min-w-[5rem] px-1 pb-1" style={{ width: `${percent}%` }}>
      <Tappable
        aria-checked={selected}
        aria-label={block ? `${name}, blocked: ${block}` : name}
        className="aspect-[3/4] w-full overflow-hidden rounded-xl"
        onPress={() => onSelect([photo], !selected)}
        role="checkbox"
      >
        <Thumbnail photo={photo} />
        {block && (
          <View className="absolute inset-0 items-center justify-center bg-white/60">
            <View className="size-9 items-center justify-center rounded-full bg-danger-tint">
              <Icon color="danger" name="lock-closed" size={18} />
            </View>
          </View>
        )}
        {selected && !block && (
          <View className="absolute inset-0 rounded-xl border-[3px] border-blue" />
        )}
        <View
          className={clsx(
            'absolute right-2 top-2 size-6 items-center justify-center rounded-full border-2 border-white',
            !selected ? 'bg-black/20' : block ? 'bg-muted' : 'bg-blue',
          )}
        >
          {selected && <Icon color="white" name="checkmark" size={16} />}
        </View>
      </Tappable>
      <Tappable
        aria-label={`Options for ${name}`}
        className="px-0.5 pb-2 pt-1"
        onPress={() => onOptions(photo.id)}
      >
        <View className="flex-row gap-1">
          <Text className="min-w-0 flex-1 text-left" tone="soft" variant="footnote">
            {photo.area}
          </Text>
          <Icon name="ellipsis-horizontal-circle-outline" size={20} />
        </View>
        {note && (
          <Text strong={!!block} tone={block ? 'danger' : 'muted'} variant="caption">
            {note}
          </Text>
        )}
      </Tappable>
    </View>
  );
});
