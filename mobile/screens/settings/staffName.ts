import { foldText, staffSchema, type Staff } from '@clinic/core';

/** Two people with one name could not tell their tiles apart on the lock screen. */
export const uniqueNameField = (staff: Staff[], staffId: string) =>
  staffSchema.shape.displayName.refine(
    (name) =>
      staff.every(
        ({ id, displayName }) => id === staffId || foldText(displayName) !== foldText(name),
      ),
    'Someone has this name already. Add a surname or an initial.',
  );
