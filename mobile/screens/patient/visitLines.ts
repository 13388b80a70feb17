import { compareText, groupByArea, type Photo, type Visit } from '@clinic/core';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import type { Chart } from '@/services/local/chart';

export type VisitLine =
  { kind: 'visit'; key: string; visit: Visit } | { kind: 'photos'; key: string; photos: Photo[] };

/** The Photos tab as lines of a list: visits newest first, each with its photos grouped by area. */
export function visitLines(
  { visits, photos }: Pick<Chart, 'visits' | 'photos'>,
  perLine: number,
): VisitLine[] {
  const byVisit = groupBy(
    [...photos].sort((a, b) => compareText(a.capturedAt, b.capturedAt)),
    'visitId',
  );
  return [...visits]
    .sort((a, b) => compareText(b.date, a.date))
    .flatMap((visit): VisitLine[] => {
      const byArea = groupByArea(byVisit[visit.id] ?? []).flatMap((group) => group.photos);
      return [
        { kind: 'visit', key: visit.id, visit },
        ...chunk(byArea, perLine).map((line, at) => ({
          kind: 'photos' as const,
          key: `${visit.id} ${at}`,
          photos: line,
        })),
      ];
    });
}
