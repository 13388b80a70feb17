import partition from 'lodash/partition';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Page } from '@/components/Screen';
import { useTemplates } from '@/hooks/clinic';

import type { SettingsScreenProps } from '../routes';
import { templateSummary } from '../shared/templateSummary';

export function TemplatesScreen({ navigation }: SettingsScreenProps<'Templates'>) {
  const templates = useTemplates();
  const latest = templates.filter(
    ({ id, active }) => active || !templates.some(({ replaces }) => replaces === id),
  );
  const [inUse, retired] = partition(latest, 'active');
  const open = (templateId: string | null) => navigation.navigate('Template', { templateId });

  return (
    <Page onBack={() => navigation.goBack()} title="Consent templates">
      {inUse.length === 0 && (
        <Notice message="No template is in use, so staff can’t collect consent." tone="caution" />
      )}
      {Object.entries({ 'In use': inUse, Retired: retired }).map(
        ([title, group]) =>
          group.length > 0 && (
            <Card key={title} title={title}>
              {group.map((template) => (
                <Row
                  detail={templateSummary(template)}
                  key={template.id}
                  onPress={() => open(template.id)}
                  title={template.title}
                />
              ))}
            </Card>
          ),
      )}
      <Button icon="add" label="New template" look="tinted" onPress={() => open(null)} />
    </Page>
  );
}
