import { formatDate, notesField, type Visit } from '@clinic/core';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FormField } from '@/components/Field';
import { Text } from '@/components/Text';
import { useStaffName } from '@/hooks/clinic';
import { useFormAction } from '@/hooks/useFormAction';
import { saveWork } from '@/services/saveWork';
import { requireActor } from '@/stores/signIn';

const schema = z.object({ note: notesField });

export function VisitNoteDialog({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const { control, submit, busy, error } = useFormAction({
    schema,
    initial: { note: visit.note ?? '' },
    work: (fields) =>
      saveWork(requireActor().workspace, visit.patientId, () => ({
        patch: [{ type: 'visit', recordId: visit.id, fields }],
      })),
    onDone: onClose,
  });
  return (
    <Dialog
      action={{ label: 'Save', busy, onPress: submit }}
      error={error}
      onClose={onClose}
      title={`Visit on ${formatDate(visit.date)}`}
    >
      <FormField autoFocus control={control} label="Note" multiline name="note" />
    </Dialog>
  );
}

export function VisitHeading({
  visit,
  onEditNote,
}: {
  visit: Visit;
  onEditNote: (visit: Visit) => void;
}) {
  const staffName = useStaffName();
  return (
    <View className="pb-1 pl-4 pr-1 pt-2">
      <View className="flex-row items-center">
        <Text className="flex-1" role="heading" variant="headline">
          {formatDate(visit.date)}
          <Text tone="muted" variant="footnote">{`  ${staffName(visit.staffId)}`}</Text>
        </Text>
        <Button
          label={visit.note ? 'Edit note' : 'Add note'}
          look="plain"
          onPress={() => onEditNote(visit)}
          small
        />
      </View>
      {visit.note ? (
        <Text className="pb-2 pr-3" tone="soft" variant="subhead">
          {visit.note}
        </Text>
      ) : null}
    </View>
  );
}
