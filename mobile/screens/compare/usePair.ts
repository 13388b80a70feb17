import type { Photo } from '@clinic/core';
import { useState } from 'react';

export type Pair = {
  earlier: Photo;
  later: Photo;
  replaceable: Photo;
  pick: (photo: Photo) => void;
};

/**
 * Two of one area's photos, which come oldest first: the earliest and latest, until others are
 * picked. Picking a third swaps it for `replaceable`, and picking one of the two makes it that.
 */
export function usePair(photos: Photo[]): Pair | null {
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const picked = pickedIds.flatMap((id) => photos.find((photo) => photo.id === id) ?? []);
  const [kept, replaceable] = picked.length === 2 ? picked : [photos[0], photos.at(-1)];
  if (!kept || !replaceable || kept === replaceable) return null;

  const keptIsEarlier = photos.indexOf(kept) < photos.indexOf(replaceable);
  return {
    earlier: keptIsEarlier ? kept : replaceable,
    later: keptIsEarlier ? replaceable : kept,
    replaceable,
    pick: (photo) => setPickedIds([photo === kept ? replaceable.id : kept.id, photo.id]),
  };
}
