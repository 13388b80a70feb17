import { BUILT_IN_AREAS, areaField, areaKey, chipFor, nextDueChip } from '@clinic/core';
import { useCallback, useState } from 'react';

import { useAreaChips } from '@/hooks/photos';

import type { OpenChart } from '../shared/WithChart';

type Naming = { typed: string; error?: string };

/** Which area the next photo is of: a chip, or a name that is being typed. */
export function useAreaChoice({ patient, photos }: OpenChart) {
  const saved = useAreaChips(patient.id, photos);
  const [area, setArea] = useState<string>(
    () => (nextDueChip(saved) ?? saved[0])?.area ?? BUILT_IN_AREAS[0],
  );
  const [naming, setNaming] = useState<Naming | null>(null);
  const current = chipFor(area, saved);

  const choose = useCallback((name: string) => {
    setArea(name);
    setNaming(null);
  }, []);

  return {
    chips: saved.includes(current) ? saved : [...saved, current],
    current,
    naming,
    setNaming,
    choose,
    /** The area to shoot, taking up a name that is still in the field. Null if that isn't valid. */
    settle(): string | null {
      if (!naming) return current.area;
      const { data: name, error } = areaField.safeParse(naming.typed);
      if (name) choose(name);
      else setNaming({ ...naming, error: error?.issues[0]?.message });
      return name ?? null;
    },
    moveOnFrom: (taken: string) => setArea(nextDueChip(saved, areaKey(taken))?.area ?? taken),
  };
}

export type AreaChoice = ReturnType<typeof useAreaChoice>;
