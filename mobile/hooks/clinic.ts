import { compareText, foldText } from '@clinic/core';
import { useCallback, useMemo } from 'react';

import { isOwnerHolding } from '@/services/access/accessMachine';
import { useAccessStore } from '@/stores/access';

import { useSnapshot } from './session';

/** Null only until a joining device's first sync brings it. */
export const useClinic = () => useSnapshot(({ clinicRecords }) => clinicRecords.clinic);

export const useCustomAreas = () => useSnapshot(({ clinicRecords }) => clinicRecords.areas);

/** Every version of every template, retired ones too. */
export const useTemplates = () => useSnapshot(({ clinicRecords }) => clinicRecords.templates);

/** Everyone by name, disabled staff too. */
export function useStaff() {
  const staff = useSnapshot(({ clinicRecords }) => clinicRecords.staff);
  return useMemo(
    () => [...staff].sort((a, b) => compareText(foldText(a.displayName), foldText(b.displayName))),
    [staff],
  );
}

export function useStaffName(): (staffId: string) => string {
  const staff = useStaff();
  return useCallback(
    (staffId) => staff.find(({ id }) => id === staffId)?.displayName ?? 'Unknown staff',
    [staff],
  );
}

export function useCurrentStaff() {
  const staffId = useAccessStore(({ holder }) =>
    holder?.kind === 'staff' ? holder.staffId : null,
  );
  return useStaff().find(({ id }) => id === staffId);
}

export const useIsOwner = () => useAccessStore(isOwnerHolding);

export const useHasGrant = () => useAccessStore(({ grant }) => grant !== null);
