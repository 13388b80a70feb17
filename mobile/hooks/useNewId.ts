import { useState } from 'react';

import { newId } from '@/services/ids';

import { useWorkspace } from './session';

/** One id for the life of a form, so that submitting it twice makes one record. */
export function useNewId(): string {
  const { device } = useWorkspace();
  return useState(() => newId(device))[0];
}
