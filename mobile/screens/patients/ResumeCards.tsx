import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile, Row } from '@/components/Row';
import { usePatientRow, useResumableWork } from '@/hooks/patients';
import type { Unfinished } from '@/services/local/deviceState';
import { fullName } from '@/services/patients/patientDetails';
import { dispatchAccess } from '@/stores/access';

import { useStaffNavigation } from '../routes';

const KINDS = {
  visit: { icon: 'camera', color: 'blue', detail: 'Open visit' },
  details: { icon: 'person', color: 'orange', detail: 'Unsaved details' },
  consent: { icon: 'document-text', color: 'mint', detail: 'Consent in progress' },
} as const;

function ResumeRow({ work }: { work: Unfinished }) {
  const navigation = useStaffNavigation();
  const { patientId } = work;
  const saved = usePatientRow(patientId);
  const name =
    fullName(
      saved ?? { firstName: '', lastName: '', ...(work.kind === 'details' && work.typed) },
    ).trim() || 'New patient';
  const { detail, ...tile } = KINDS[work.kind];

  function resume() {
    if (work.kind === 'consent')
      dispatchAccess({ type: 'handedOver', patientId, templateId: work.templateId });
    else navigation.navigate(work.kind === 'visit' ? 'Camera' : 'PatientForm', { patientId });
  }

  return (
    <Row
      detail={detail}
      leading={<IconTile {...tile} />}
      title={name}
      trailing={
        <Button
          aria-label={`Resume: ${detail}, ${name}`}
          label="Resume"
          look="tinted"
          onPress={resume}
          small
        />
      }
    />
  );
}

export function ResumeCards() {
  const unfinished = useResumableWork();
  if (unfinished.length === 0) return null;
  return (
    <View className="px-4 pb-4">
      <Card>
        {unfinished.map((work) => (
          <ResumeRow key={`${work.kind} ${work.patientId}`} work={work} />
        ))}
      </Card>
    </View>
  );
}
