import { changeIdOf, changedPatientId } from '@clinic/core';
import lowerCase from 'lodash/lowerCase';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Page } from '@/components/Screen';
import { Hero } from '@/components/States';
import { useSession, useSnapshot } from '@/hooks/session';
import { useQueueItems } from '@/hooks/sync';
import { useAction } from '@/hooks/useAction';
import { fullName } from '@/services/patients/patientDetails';
import { setAsideIn } from '@/services/sync/status';

import type { StaffScreenProps } from '../routes';

export function SetAsideScreen({ navigation }: StaffScreenProps<'SetAside'>) {
  const { sync } = useSession();
  const index = useSnapshot((snapshot) => snapshot.index);
  const setAside = setAsideIn(useQueueItems());
  const retry = useAction(() => sync.retry());

  return (
    <Page
      footer={setAside.length > 0 && <Button busy={retry.busy} label="Retry" onPress={retry.run} />}
      onBack={() => navigation.goBack()}
      title="Set aside"
    >
      <Notice message={retry.error} />
      {setAside.length === 0 ? (
        <Hero icon="cloud-done-outline" title="Nothing is set aside" />
      ) : (
        <Card footer="The server refused these, so only this device holds them. Correct what it names, then retry. All other work syncs as usual.">
          {setAside.map(({ change, refusal }) => {
            const patientId = changedPatientId(change);
            const patient = patientId ? index.row(patientId) : null;
            const what = `${change.op === 'patch' ? 'Edited' : 'New'} ${lowerCase(change.type)}`;
            return (
              <Row
                detail={refusal}
                key={changeIdOf(change)}
                onPress={
                  patient
                    ? () => navigation.navigate('Patient', { patientId: patient.id })
                    : undefined
                }
                title={patient ? `${what}: ${fullName(patient)}` : what}
              />
            );
          })}
        </Card>
      )}
    </Page>
  );
}
