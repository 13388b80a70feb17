import { areaChips, areaField, areaKey, reasonField, type Photo } from '@clinic/core';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Chip } from '@/components/Chip';
import { Dialog } from '@/components/Dialog';
import { FormField } from '@/components/Field';
import { useCustomAreas } from '@/hooks/clinic';
import { useFormAction } from '@/hooks/useFormAction';
import { changeArea, markTakenInError } from '@/services/photos/correctPhoto';
import { requireActor } from '@/stores/signIn';

type CorrectionProps = { photo: Photo; onClose: () => void };

const areaSchema = z.object({ area: areaField });
const reasonSchema = z.object({ reason: reasonField });

export function ChangeAreaDialog({ photo, onClose }: CorrectionProps) {
  const chips = areaChips([], useCustomAreas());
  const { control, setValue, submit, busy, error } = useFormAction({
    schema: areaSchema,
    initial: { area: photo.area },
    work: ({ area }) => changeArea(requireActor(), photo, area),
    onDone: onClose,
  });
  const chosenKey = areaKey(useWatch({ control, name: 'area' }));
  return (
    <Dialog
      action={{ label: 'Save', busy, onPress: submit }}
      error={error}
      onClose={onClose}
      title="Change area"
    >
      <View aria-label="The clinic’s areas" className="flex-row flex-wrap gap-2" role="radiogroup">
        {chips.map(({ key, area }) => (
          <Chip
            current={key === chosenKey}
            key={key}
            label={area}
            onPress={() => setValue('area', area, { shouldValidate: true })}
          />
        ))}
      </View>
      <FormField
        control={control}
        hint="Choose one above, or name a custom area."
        label="Area"
        name="area"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}

export function TakenInErrorDialog({ photo, onClose }: CorrectionProps) {
  const { control, submit, busy, error } = useFormAction({
    schema: reasonSchema,
    initial: { reason: '' },
    work: ({ reason }) => markTakenInError(requireActor(), photo, reason),
    onDone: onClose,
  });
  return (
    <Dialog
      action={{ label: 'Mark photo', look: 'danger', busy, onPress: submit }}
      error={error}
      message="The photo stays in the record, but is left out of the ghost, Compare and Export. You can undo this."
      onClose={onClose}
      title="Taken in error?"
    >
      <FormField autoFocus control={control} label="Reason" multiline name="reason" />
    </Dialog>
  );
}
