import { clinicSchema } from '@clinic/core';
import { Controller } from 'react-hook-form';

import { FormField } from '@/components/Field';
import { useClinic } from '@/hooks/clinic';
import { useFormAction } from '@/hooks/useFormAction';
import { editClinic } from '@/services/ownerActions';
import { requireOwner } from '@/stores/signIn';

import { CountryField } from '../shared/CountryField';
import { FormPage } from '../shared/FormPage';

const schema = clinicSchema.pick({ name: true, country: true });

export function ClinicDetailsScreen() {
  const clinic = useClinic();
  const form = useFormAction({
    schema,
    initial: { name: clinic?.name ?? '', country: clinic?.country ?? '' },
    work: (fields) => editClinic(requireOwner(), fields),
  });
  return (
    <FormPage form={form} title="Clinic details">
      <FormField autoCapitalize="words" control={form.control} label="Clinic name" name="name" />
      <Controller
        control={form.control}
        name="country"
        render={(props) => <CountryField {...props} />}
      />
    </FormPage>
  );
}
