import type { Patient } from '@clinic/core';
import type { ReactNode } from 'react';

import { Header, Screen } from '@/components/Screen';
import { ErrorState, Hero, Skeleton } from '@/components/States';
import { useChart } from '@/hooks/patients';
import { messageOf } from '@/services/errors';
import type { Chart } from '@/services/local/chart';

import { useStaffNavigation } from '../routes';

export type OpenChart = Chart & { patient: Patient };

const isOpen = (chart: Chart): chart is OpenChart => chart.patient?.deletedAt === null;

type WithChartProps = {
  patientId: string;
  night?: boolean;
  children: (chart: OpenChart) => ReactNode;
};

/** The loading, error and deleted states that every screen about one patient shares. */
export function WithChart({ patientId, night, children }: WithChartProps) {
  const navigation = useStaffNavigation();
  const { chart, error, refetch } = useChart(patientId);
  if (chart && isOpen(chart)) return children(chart);
  return (
    <Screen night={night}>
      <Header night={night} onBack={() => (chart ? navigation.popToTop() : navigation.goBack())} />
      {chart ? (
        <Hero
          icon="trash-outline"
          message="The Owner can restore a deleted patient in Settings."
          night={night}
          title="This patient has been deleted"
        />
      ) : error ? (
        <ErrorState message={messageOf(error)} night={night} onRetry={() => void refetch()} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
