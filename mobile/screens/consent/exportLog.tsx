import {
  AFTER_WITHDRAWAL,
  countOf,
  followedWithdrawal,
  formatDateTime,
  type ExportLog,
  type OpenTakedown,
} from '@clinic/core';
import compact from 'lodash/compact';

import { Hero } from '@/components/States';
import { Text } from '@/components/Text';
import { useStaffName } from '@/hooks/clinic';

import type { OpenChart } from '../shared/WithChart';
import { ExportCard } from './ExportCard';

export const NoExports = () => (
  <Hero
    icon="share-outline"
    message="Whenever photos leave through Export, the purpose, date and member of staff are logged here."
    title="Nothing exported yet"
  />
);

type LoggedExportProps = { chart: OpenChart; exportLog: ExportLog; open?: OpenTakedown };

export function LoggedExport({ chart, exportLog, open }: LoggedExportProps) {
  const staffName = useStaffName();
  const { photoIds, blockedCount } = exportLog;
  const warnings = compact([
    followedWithdrawal(exportLog, chart) && AFTER_WITHDRAWAL,
    open && `${open.photoIds.length} to take down`,
  ]);
  return (
    <ExportCard
      badges={warnings.map((label) => ({ label, tone: 'danger' }))}
      chart={chart}
      exportLog={exportLog}
      photoIds={photoIds}
    >
      {blockedCount > 0 && (
        <Text tone="muted" variant="footnote">
          {`${countOf(blockedCount, 'blocked photo')} stayed behind`}
        </Text>
      )}
      {chart.takedowns
        .filter(({ exportLogId }) => exportLogId === exportLog.id)
        .map((done) => (
          <Text key={done.id} tone="done" variant="footnote">
            {`${countOf(done.photoIds.length, 'photo')} marked as taken down on ${formatDateTime(done.createdAt)} by ${staffName(done.staffId)}`}
          </Text>
        ))}
    </ExportCard>
  );
}
