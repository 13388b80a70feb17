import { RECORD_TYPES, changeSchema, type Change } from '@clinic/core';
import { z } from 'zod';

import { describeProblem } from '../../http/validation';
import { fixedFieldsOf, isEditable } from './fields';
import { Refused, fixedFact } from './refused';

const patchOutline = z.object({
  op: z.literal('patch'),
  type: z.enum(RECORD_TYPES),
  fields: z.looseObject({}).catch({}),
});

function patchesAFact(sent: unknown): boolean {
  const { data: patch } = patchOutline.safeParse(sent);
  if (!patch) return false;
  return !isEditable(patch.type) || fixedFieldsOf(patch.type).some((name) => name in patch.fields);
}

export function readChange(sent: unknown): Change | Refused {
  const { data: change, error } = changeSchema.safeParse(sent);
  if (change) return change;
  return patchesAFact(sent) ? fixedFact() : new Refused('invalid_record', describeProblem(error));
}
