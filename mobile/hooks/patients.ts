import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import { useCallback, useMemo } from 'react';

import { EMPTY_CHART } from '@/services/local/chart';
import { resumableWork } from '@/services/unfinished';
import type { Workspace } from '@/services/workspace';

import { useTemplates } from './clinic';
import { mediaUriQuery } from './media';
import { useNow, useSnapshot, useWorkspace } from './session';
import { useWhileShown } from './useWhileShown';

const FIRST_THUMBNAILS = 16;

const chartQuery = ({ records }: Workspace, patientId: string) =>
  queryOptions({ queryKey: ['chart', patientId], queryFn: () => records.chart(patientId) });

/** Passes each write on to the charts that the query cache holds. Returns the way to stop. */
export const keepChartsCurrent = (workspace: Workspace, queries: QueryClient) =>
  workspace.records.subscribe((charts) => {
    if (charts.size === 0) return;
    for (const { queryKey } of queries.getQueryCache().findAll({ queryKey: ['chart'] })) {
      const patientId = String(queryKey[1]);
      if (charts.has(patientId))
        queries.setQueryData(queryKey, charts.get(patientId) ?? EMPTY_CHART);
    }
  });

/** Every patient, deleted ones too, by surname. */
export const usePatientRows = () => useSnapshot(({ index }) => index.rows());

export const usePatientRow = (patientId: string) =>
  useSnapshot(({ index }) => index.row(patientId));

export function useChart(patientId: string) {
  const workspace = useWorkspace();
  const queries = useQueryClient();
  const query = chartQuery(workspace, patientId);
  const { error, refetch } = useQuery({ ...query, notifyOnChangeProps: ['status'] });
  const subscribe = useCallback(
    (listener: () => void) =>
      queries.getQueryCache().subscribe(({ type }) => type === 'updated' && listener()),
    [queries],
  );
  const chart = useWhileShown(subscribe, () => queries.getQueryData(query.queryKey));
  return { chart, error, refetch };
}

/** Readies a chart and its newest thumbnails from this device, so that its page draws in one pass. */
export function usePreloadChart(): (patientId: string) => Promise<void> {
  const workspace = useWorkspace();
  const queries = useQueryClient();
  return useCallback(
    async (patientId) => {
      const query = chartQuery(workspace, patientId);
      await queries.prefetchQuery(query);
      const newest = sortBy(queries.getQueryData(query.queryKey)?.photos, 'capturedAt').slice(
        -FIRST_THUMBNAILS,
      );
      await Promise.allSettled(
        newest.map(async ({ thumbKey }) => {
          const uri = await workspace.media.folder.uri(thumbKey);
          if (uri)
            await queries.prefetchQuery({
              ...mediaUriQuery(workspace, thumbKey),
              initialData: uri,
            });
        }),
      );
    },
    [workspace, queries],
  );
}

export function useResumableWork() {
  const unfinished = useSnapshot(({ state }) => state.unfinished);
  const index = useSnapshot((snapshot) => snapshot.index);
  const templates = useTemplates();
  const now = useNow();
  return useMemo(
    () => resumableWork(unfinished, index, templates, now),
    [unfinished, index, templates, now],
  );
}
