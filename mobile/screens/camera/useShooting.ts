import { useEffect, useRef, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { haptics } from '@/platform/haptics';
import type { Lens } from '@/platform/Viewfinder';
import { acceptShot } from '@/services/photos/acceptShot';
import { discardShot, rotateShot, takeShot, type Aim, type Shot } from '@/services/photos/shots';
import { requireActor } from '@/stores/signIn';

type Events = { onSaved: (shot: Shot) => void; onCaptureFailed: () => void };

/** Shutter, review and accept, one step at a time. It owns the shot's temporary files. */
export function useShooting({ onSaved, onCaptureFailed }: Events) {
  const [shot, setShot] = useState<Shot | null>(null);
  const [capturing, setCapturing] = useState(false);
  const held = useRef<{ shot: Shot | null; open: boolean }>({ shot: null, open: false });
  useEffect(() => {
    const holder = held.current;
    holder.open = true;
    return () => {
      holder.open = false;
      if (holder.shot) discardShot(holder.shot);
    };
  }, []);

  function review(next: Shot | null) {
    if (next && !held.current.open) return discardShot(next);
    held.current.shot = next;
    setShot(next);
  }

  function endReview(reviewed: Shot) {
    review(null);
    discardShot(reviewed);
  }

  const step = useAction((work: () => Promise<void>) => work(), { onFail: haptics.refusal });
  /** Reads the shot as it is now, so that a second tap on a button that is leaving does nothing. */
  const withShot = (work: (reviewed: Shot) => Promise<void>) =>
    step.run(async () => (held.current.shot ? work(held.current.shot) : undefined));

  return {
    shot,
    capturing,
    error: step.error,
    take: (lens: Lens, aim: Aim) =>
      step.run(async () => {
        if (held.current.shot) return;
        haptics.tap();
        setCapturing(true);
        try {
          review(await takeShot(requireActor().workspace, lens, aim));
        } catch (error) {
          onCaptureFailed();
          throw error;
        } finally {
          setCapturing(false);
        }
      }),
    rotate: () =>
      withShot(async (reviewed) => review(await rotateShot(requireActor().workspace, reviewed))),
    retake: () => withShot(async (reviewed) => endReview(reviewed)),
    accept: () =>
      withShot(async (reviewed) => {
        await acceptShot(requireActor(), reviewed);
        haptics.success();
        onSaved(reviewed);
        endReview(reviewed);
      }),
  };
}

export type Shooting = ReturnType<typeof useShooting>;
