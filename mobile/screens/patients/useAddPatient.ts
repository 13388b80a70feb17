import { useWorkspace } from '@/hooks/session';
import { newId } from '@/services/ids';

import { useStaffNavigation } from '../routes';

export function useAddPatient(): () => void {
  const navigation = useStaffNavigation();
  const { device } = useWorkspace();
  return () => navigation.navigate('PatientForm', { patientId: newId(device) });
}
