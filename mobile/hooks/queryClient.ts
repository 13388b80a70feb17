import { SECOND_MS } from '@clinic/core';
import { MutationCache, QueryCache, QueryClient, notifyManager } from '@tanstack/react-query';

import { reportError } from '@/services/crashReports';
import { isProblem } from '@/services/errors';
import { dispatchAccess } from '@/stores/access';

// By default each result waits for a timer of its own, and so gets a render of its own.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

function onError(error: unknown) {
  if (isProblem(error, 'reauth_required')) dispatchAccess({ type: 'grantRefused' });
  reportError(error, 'action');
}

/** Queries read local data, so they run offline, and writes keep them current. */
export const createQueryClient = () =>
  new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 10 * SECOND_MS,
        retry: false,
        structuralSharing: false,
      },
      // A finished action's input may be a password, so it is not kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
