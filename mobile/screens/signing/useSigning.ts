import { NO_INK, consentAnswersSchema, type OpenForm } from '@clinic/core';
import { useEffect } from 'react';

import { useWorkspace } from '@/hooks/session';
import { useFormAction } from '@/hooks/useFormAction';
import { useNewId } from '@/hooks/useNewId';
import type { Signing } from '@/services/access/accessMachine';
import { answersSoFar, keepAnswers, signConsent } from '@/services/consent/signing';
import { Problem } from '@/services/errors';
import { dispatchAccess } from '@/stores/access';

function requireStillSigning(signing: Signing) {
  const { holder } = dispatchAccess({ type: 'tick' });
  if (holder?.kind !== 'patient' || holder.signing !== signing) {
    throw new Problem('locked', 'The device is locked.');
  }
}

/** One patient's answers, kept for Resume as they change, and the Submit that makes them a consent. */
export function useSigning(signing: Signing, form: OpenForm, onSigned: () => void) {
  const workspace = useWorkspace();
  const consentId = useNewId();
  const { patientId } = signing;
  const answering = useFormAction({
    schema: consentAnswersSchema,
    initial: { ...answersSoFar(workspace, patientId), ink: NO_INK },
    work(answers) {
      requireStillSigning(signing);
      return signConsent(workspace, { consentId, signing, form, answers });
    },
    onDone: onSigned,
  });

  const { subscribe } = answering;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: { ink, ...answers } }) => keepAnswers(workspace, patientId, answers),
      }),
    [subscribe, workspace, patientId],
  );
  return answering;
}

export type Answering = ReturnType<typeof useSigning>;
