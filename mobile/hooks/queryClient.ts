import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { reportError } from '@/services/crashReports';
import { isProblem } from '@/services/errors';
import { dispatchAccess } from '@/stores/access';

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
        gcTime: 0,
        retry: false,
        structuralSharing: false,
      },
      // A finished action's input may be a password, so it is not kept.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
