import type { Photo } from '@clinic/core';
import { useCallback, useState } from 'react';

export type Selection = {
  has: (photo: Photo) => boolean;
  set: (photos: Photo[], selected: boolean) => void;
};

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const set = useCallback<Selection['set']>(
    (photos, selected) =>
      setIds((before) => {
        const after = new Set(before);
        for (const { id } of photos) after[selected ? 'add' : 'delete'](id);
        return after;
      }),
    [],
  );
  return { has: ({ id }) => ids.has(id), set };
}
