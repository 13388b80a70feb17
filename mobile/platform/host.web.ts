import { APP_SETTINGS_PATH, appSettingsSchema } from '@clinic/core';

import type { Host } from './host';

const RELOAD_GRACE_MS = 500;

export const host: Host = {
  defaultServerUrl: window.location.origin,
  serverIsChoosable: false,
  // `claim` admits only secure contexts, which leaves plain HTTP to this machine alone.
  allowsPlainHttp: true,

  // Started offline, the app reports nothing until its next start.
  sentryDsn: () =>
    fetch(APP_SETTINGS_PATH)
      .then(async (reply) => appSettingsSchema.parse(await reply.json()).sentryDsn)
      .catch(() => undefined),

  claim: (onProblem) =>
    new Promise((resolve) => {
      if (!window.isSecureContext) return onProblem('needsHttps');
      const waiting = setTimeout(() => onProblem('openElsewhere'), RELOAD_GRACE_MS);
      // Two tabs would overwrite each other's queue. The lock is held until this one closes.
      void navigator.locks.request('clinic-photo-consent', () => {
        clearTimeout(waiting);
        void navigator.storage.persist();
        // Without the worker, the app still runs. It just can't be reloaded offline.
        if (!__DEV__) navigator.serviceWorker?.register('/serviceWorker.js').catch(() => undefined);
        resolve();
        return new Promise<never>(() => undefined);
      });
    }),
};
