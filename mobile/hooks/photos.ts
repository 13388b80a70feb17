import { areaChips, type Photo } from '@clinic/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { messageOf } from '@/services/errors';
import { alignPhotos } from '@/services/photos/alignPhotos';
import type { Shot } from '@/services/photos/shots';
import { findUnfinished } from '@/services/unfinished';

import { useCustomAreas } from './clinic';
import { useMediaUri } from './media';
import { useNow, useSnapshot, useWorkspace } from './session';

export function useAreaChips(patientId: string, photos: Photo[]) {
  const customAreas = useCustomAreas();
  const now = useNow();
  const openVisitId = useSnapshot(
    ({ state }) => findUnfinished(state, 'visit', patientId, now)?.visitId,
  );
  return useMemo(
    () => areaChips(photos, customAreas, openVisitId),
    [photos, customAreas, openVisitId],
  );
}

/** Where to show a whole photo from, or why it can't be shown yet. */
export function usePhotoFile(photo: Photo | undefined) {
  const { data: uri, error, errorUpdateCount } = useMediaUri(photo?.mediaKey);
  const missing = !uri && errorUpdateCount > 0;
  // A query forgets its error while it tries again.
  const reason = error ? messageOf(error) : 'Trying to fetch it again…';
  return { uri, whyMissing: missing ? reason : null };
}

export const useShotAlignment = (shot: Shot | null) =>
  useQuery({
    queryKey: ['shotAlignment', shot?.photo.uri],
    queryFn: shot ? () => shot.alignment : skipToken,
  }).data;

/** Undefined until it is measured, which waits for both thumbnails to be on this device. */
export function usePairAlignment(earlier: Photo | undefined, later: Photo | undefined) {
  const workspace = useWorkspace();
  const thumbnails = [useMediaUri(earlier?.thumbKey).data, useMediaUri(later?.thumbKey).data];
  const ready = earlier && later && thumbnails.every(Boolean);
  const { data, isError } = useQuery({
    queryKey: ['pairAlignment', earlier?.id, later?.id],
    queryFn: ready ? () => alignPhotos(workspace, earlier, later) : skipToken,
  });
  return isError ? null : data;
}
