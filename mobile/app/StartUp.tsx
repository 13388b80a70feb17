import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { Page } from '@/components/Screen';
import { ErrorState, Hero } from '@/components/States';
import { host, type HostProblem } from '@/platform/host';
import { sweepTemporaryImages } from '@/platform/images';
import { reportError } from '@/services/crashReports';
import { messageOf } from '@/services/errors';
import { keepExportFilesSwept } from '@/services/export/sweep';
import { reopenClinic } from '@/stores/signIn';

const HOST_PROBLEMS = {
  needsHttps: {
    icon: 'lock-closed-outline',
    title: 'This app needs HTTPS',
    message:
      'Over plain HTTP, a browser allows no camera and can’t protect patients’ data. Open the app at its https:// address.',
  },
  openElsewhere: {
    icon: 'browsers-outline',
    title: 'Open in another tab',
    message: 'The app runs in one tab at a time. Close the other tab, and this one will carry on.',
  },
} as const;

type Stage = 'opening' | 'ready' | HostProblem | { error: string };

/** Shows its children once the device's stored data is open. */
export function StartUp({ children }: { children: ReactNode }) {
  const [stage, setStage] = useState<Stage>('opening');
  const open = useCallback(() => {
    reopenClinic().then(
      () => setStage('ready'),
      (error: unknown) => {
        reportError(error, 'action');
        setStage({ error: messageOf(error) });
      },
    );
  }, []);
  useEffect(() => void host.claim(setStage).then(open), [open]);
  useEffect(() => keepExportFilesSwept(), []);
  useEffect(() => void sweepTemporaryImages().catch((error) => reportError(error, 'action')), []);

  if (stage === 'opening') return null;
  if (stage === 'ready') return children;
  return (
    <Page centred>
      {typeof stage === 'string' ? (
        <Hero {...HOST_PROBLEMS[stage]} />
      ) : (
        <ErrorState message={stage.error} onRetry={open} />
      )}
    </Page>
  );
}
