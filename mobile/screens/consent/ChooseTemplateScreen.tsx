import { foldText, type Patient } from '@clinic/core';
import sortBy from 'lodash/sortBy';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { IconTile, Row } from '@/components/Row';
import { Page } from '@/components/Screen';
import { Hero } from '@/components/States';
import { useTemplates } from '@/hooks/clinic';
import { useAction } from '@/hooks/useAction';
import { beginSigning } from '@/services/consent/signing';
import { fullName } from '@/services/patients/patientDetails';
import { dispatchAccess } from '@/stores/access';
import { requireActor } from '@/stores/signIn';

import type { StaffScreenProps } from '../routes';
import { templateSummary } from '../shared/templateSummary';
import { WithChart } from '../shared/WithChart';

function TemplateChoice({ patient }: { patient: Patient }) {
  const inUse = useTemplates().filter(({ active }) => active);
  const handOver = useAction(async (templateId: string) => {
    const chosen = { patientId: patient.id, templateId };
    await beginSigning(requireActor().workspace, chosen);
    dispatchAccess({ type: 'handedOver', ...chosen });
  });

  if (inUse.length === 0) {
    return (
      <Hero
        icon="document-text-outline"
        message="Ask the Owner to add one in Settings, under Consent templates."
        title="No consent form is in use"
      />
    );
  }
  return (
    <>
      <Notice message={handOver.error} />
      <Card
        footer="The device then shows only the form, until a member of staff enters a PIN. You are recorded as the witness."
        title={`Choose a form for ${fullName(patient)}`}
      >
        {sortBy(inUse, ({ title }) => foldText(title)).map((template) => (
          <Row
            detail={templateSummary(template)}
            key={template.id}
            leading={<IconTile color="mint" icon="document-text" />}
            onPress={() => handOver.run(template.id)}
            title={template.title}
          />
        ))}
      </Card>
    </>
  );
}

export const ChooseTemplateScreen = ({ navigation, route }: StaffScreenProps<'ChooseTemplate'>) => (
  <WithChart patientId={route.params.patientId}>
    {({ patient }) => (
      <Page onBack={() => navigation.goBack()} title="Collect consent">
        <TemplateChoice patient={patient} />
      </Page>
    )}
  </WithChart>
);
