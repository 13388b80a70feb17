import { SECOND_MS } from '@clinic/core';
import { useEffect, useRef, useState } from 'react';

import { useSession } from '@/hooks/session';
import { useAction } from '@/hooks/useAction';
import { reportActivity } from '@/platform/activity';
import { useWatermarker } from '@/platform/watermark';
import { exportPhotos, type ExportProgress } from '@/services/export/exportPhotos';
import type { ExportRequest } from '@/services/export/gate';
import { requireActor } from '@/stores/signIn';

const STAY_UNLOCKED_EVERY_MS = 10 * SECOND_MS;

type Order = { request: ExportRequest; watermarkText: string | null };

/** Runs an export for as long as the caller is mounted: a lock abandons it, as Cancel does. */
export function useExport() {
  const { sync } = useSession();
  const { stage, draw } = useWatermarker();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const running = useRef<AbortController>(null);
  const cancel = () => running.current?.abort();
  useEffect(() => cancel, []);

  const action = useAction(async ({ request, watermarkText }: Order) => {
    running.current = new AbortController();
    // Waiting for a long export is not idleness.
    const stayUnlocked = setInterval(reportActivity, STAY_UNLOCKED_EVERY_MS);
    try {
      await exportPhotos(request, {
        sync,
        currentActor: requireActor,
        watermark: watermarkText === null ? null : (original) => draw(original, watermarkText),
        signal: running.current.signal,
        onProgress: setProgress,
      });
    } finally {
      clearInterval(stayUnlocked);
      setProgress(null);
    }
  });
  return { ...action, progress, stage, cancel };
}
