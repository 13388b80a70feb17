import { SECOND_MS } from '@clinic/core';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import type { Workspace } from '@/services/workspace';

import { useWorkspace } from './session';

const RETRY_MS = 5 * SECOND_MS;

export const mediaUriQuery = ({ media }: Workspace, key: string | undefined) =>
  queryOptions({
    queryKey: ['media', key],
    queryFn: key ? () => media.uri(key) : skipToken,
    // The connection may return, or the device that holds the file may upload it.
    refetchInterval: ({ state }) => !state.data && state.errorUpdateCount > 0 && RETRY_MS,
  });

/** Where to show a photo, thumbnail or signature from, fetching it if it isn't on this device. */
export const useMediaUri = (key: string | undefined) =>
  useQuery(mediaUriQuery(useWorkspace(), key));
