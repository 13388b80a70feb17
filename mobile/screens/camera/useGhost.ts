import { ghostOf, nextDueChip, type GhostChoice } from '@clinic/core';
import { useQueries } from '@tanstack/react-query';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { useCallback, useState } from 'react';

import { mediaUriQuery } from '@/hooks/media';
import { usePhotoFile } from '@/hooks/photos';
import { useWorkspace } from '@/hooks/session';

import type { AreaChoice } from './useAreaChoice';

/** In per cent. */
export const GHOST_OPACITY = { min: 0, max: 80, step: 5, initial: 40 } as const;

export function useGhost({ chips, current, naming }: AreaChoice) {
  const workspace = useWorkspace();
  const [choice, setChoice] = useState<GhostChoice>('latest');
  const [opacity, setOpacity] = useState<number>(GHOST_OPACITY.initial);
  const [hidden, setHidden] = useState(false);
  const showAt = useCallback((chosen: number) => {
    setOpacity(chosen);
    setHidden(false);
  }, []);

  const photo = naming ? undefined : ghostOf(current, choice);
  const file = usePhotoFile(photo);

  // The whole follow-up is fetched at once, but only the likely next ghosts are kept decoded.
  const dueGhosts = compact(chips.map((chip) => chip.repeats && ghostOf(chip, choice)));
  useQueries({ queries: dueGhosts.map(({ mediaKey }) => mediaUriQuery(workspace, mediaKey)) });
  const at = chips.indexOf(current);
  const near = compact([chips[at - 1], current, chips[at + 1], nextDueChip(chips, current.key)]);

  return {
    photo,
    ...file,
    ready: compact(uniq(near).map((chip) => ghostOf(chip, choice))),
    visible: !!file.uri && !hidden && opacity > 0,
    choice,
    canSwitch: current.photos.length > 1,
    switchPhoto: () => setChoice(choice === 'latest' ? 'first' : 'latest'),
    opacity,
    setOpacity: showAt,
    hidden,
    toggle: () => setHidden(!hidden),
  };
}

export type Ghost = ReturnType<typeof useGhost>;
