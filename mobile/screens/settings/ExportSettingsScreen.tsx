import { clinicSchema } from '@clinic/core';
import { Controller } from 'react-hook-form';

import { Card } from '@/components/Card';
import { FormField } from '@/components/Field';
import { ChoiceRow } from '@/components/Row';
import { useClinic } from '@/hooks/clinic';
import { useFormAction } from '@/hooks/useFormAction';
import { editClinic } from '@/services/ownerActions';
import { requireOwner } from '@/stores/signIn';

import { FormPage } from '../shared/FormPage';

const schema = clinicSchema.pick({ watermarkText: true, watermarkByDefault: true });

export function ExportSettingsScreen() {
  const clinic = useClinic();
  const form = useFormAction({
    schema,
    initial: {
      watermarkText: clinic?.watermarkText ?? '',
      watermarkByDefault: clinic?.watermarkByDefault ?? false,
    },
    work: (fields) => editClinic(requireOwner(), fields),
  });
  return (
    <FormPage form={form} title="Export settings">
      <FormField
        control={form.control}
        hint="Drawn on exported photos. The originals never change."
        label="Watermark text"
        name="watermarkText"
      />
      <Card footer="Staff can switch it for each export.">
        <Controller
          control={form.control}
          name="watermarkByDefault"
          render={({ field }) => (
            <ChoiceRow
              checked={field.value}
              kind="switch"
              onPress={() => field.onChange(!field.value)}
              title="Watermark by default"
            />
          )}
        />
      </Card>
    </FormPage>
  );
}
