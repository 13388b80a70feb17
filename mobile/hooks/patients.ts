import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { EMPTY_CHART } from '@/services/local/chart';
import { resumableWork } from '@/services/unfinished';

import { useTemplates } from './clinic';
import { useNow, useSnapshot, useWorkspace } from './session';

const chartKey = (patientId: string) => ['chart', patientId];

/** Every patient, deleted ones too, by surname. */
export const usePatientRows = () => useSnapshot(({ index }) => index.rows());

export const usePatientRow = (patientId: string) =>
  useSnapshot(({ index }) => index.row(patientId));

export function useChart(patientId: string) {
  const { records } = useWorkspace();
  const queries = useQueryClient();
  useEffect(
    () =>
      records.subscribe((charts) => {
        if (!charts.has(patientId)) return;
        queries.setQueryData(chartKey(patientId), charts.get(patientId) ?? EMPTY_CHART);
      }),
    [records, queries, patientId],
  );
  return useQuery({ queryKey: chartKey(patientId), queryFn: () => records.chart(patientId) });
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
