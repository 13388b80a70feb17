import { Screen } from '@/components/Screen';
import { useWorkspace } from '@/hooks/session';
import { dropUnfinished } from '@/services/unfinished';

import { useStaffNavigation, type StaffScreenProps } from '../routes';
import { WithChart, type OpenChart } from '../shared/WithChart';
import { CameraMissing, CameraRefused, useCameraAccess } from './CameraAccess';
import { CameraHeader } from './CameraHeader';
import { Studio } from './Studio';

function PatientCamera({ chart }: { chart: OpenChart }) {
  const navigation = useStaffNavigation();
  const workspace = useWorkspace();
  const { access, retry } = useCameraAccess();

  function endVisit() {
    const patientId = chart.patient.id;
    dropUnfinished(workspace, 'visit', patientId);
    navigation.popTo('Patient', { patientId, tab: 'Photos' });
  }

  if (access === 'granted') return <Studio chart={chart} onDone={endVisit} />;
  return (
    <>
      <CameraHeader canFinish chart={chart} onDone={endVisit} />
      {access === 'refused' && <CameraRefused onRetry={retry} />}
      {access === 'missing' && <CameraMissing onRetry={retry} />}
    </>
  );
}

export const CameraScreen = ({ route }: StaffScreenProps<'Camera'>) => (
  <WithChart night patientId={route.params.patientId}>
    {(chart) => (
      <Screen night>
        <PatientCamera chart={chart} key={chart.patient.id} />
      </Screen>
    )}
  </WithChart>
);
