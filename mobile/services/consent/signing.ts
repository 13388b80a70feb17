import {
  PNG_DATA_URL,
  consentAnswersSchema,
  mediaKeyFor,
  openForm,
  signedWording,
  storedScopes,
  type Consent,
  type ConsentAnswers,
  type OpenForm,
} from '@clinic/core';
import { toUint8Array } from 'js-base64';

import type { Signing } from '../access/accessMachine';
import { checked } from '../errors';
import type { Chart } from '../local/chart';
import { saveWork } from '../saveWork';
import { findUnfinished, withUnfinished, withoutUnfinished } from '../unfinished';
import type { Workspace } from '../workspace';

type HandOver = Pick<Signing, 'patientId' | 'templateId'>;
type Draft = Omit<ConsentAnswers, 'ink'>;

const NO_ANSWERS: Draft = { scopes: [], adultConfirmed: false, signedName: '' };

/** Notes a consent in progress with nothing ticked, in place of any that was left unfinished. */
export const beginSigning = ({ records, clock }: Workspace, handOver: HandOver): Promise<void> =>
  records.updateState((state) =>
    withUnfinished(state, { kind: 'consent', ...handOver, answers: NO_ANSWERS }, clock.now()),
  );

/** What the patient had answered before a lock. A signature is never kept. */
export const answersSoFar = ({ records, clock }: Workspace, patientId: string) =>
  findUnfinished(records.snapshot.state, 'consent', patientId, clock.now())?.answers ?? NO_ANSWERS;

/** Only updates a consent in progress, so a tap that lands during Submit can't bring Resume back. */
export function keepAnswers({ records }: Workspace, patientId: string, answers: Draft): void {
  records
    .updateState(({ unfinished }) => ({
      unfinished: unfinished.map((work) =>
        work.kind === 'consent' && work.patientId === patientId ? { ...work, answers } : work,
      ),
    }))
    .catch(() => undefined); // The answers are still on screen, and Submit reports a full disk.
}

/** Null once the template has been retired or replaced. */
export function formToSign({ records, clock }: Workspace, templateId: string): OpenForm | null {
  const { clinic, templates } = records.snapshot.clinicRecords;
  const template = templates.find(({ id, active }) => id === templateId && active);
  return clinic && template ? openForm(template, clinic.name, clock.now()) : null;
}

export type SignedForm = {
  consentId: string;
  signing: Signing;
  form: OpenForm;
  answers: ConsentAnswers;
};

/**
 * A repeat changes nothing. A patient who was deleted meanwhile is still heard, or restoring them
 * would bring back the consent that they had replaced.
 */
export async function signConsent(
  workspace: Workspace,
  { consentId, signing: { patientId, witnessStaffId }, form, answers }: SignedForm,
): Promise<void> {
  const { scopes, adultConfirmed, signedName, ink } = checked(consentAnswersSchema, answers);
  const isSigned = ({ consents }: Chart) => consents.some(({ id }) => id === consentId);
  // Asked before the write too, since the signature's file is stored ahead of it.
  if (isSigned(await workspace.records.chart(patientId))) return;

  const signatureKey = mediaKeyFor('signature', patientId, consentId);
  const signature = new Uint8Array(toUint8Array(ink.image.slice(PNG_DATA_URL.length)));
  await saveWork(
    workspace,
    patientId,
    (chart, { state }) => {
      if (isSigned(chart)) return {};
      const record: Consent = {
        id: consentId,
        patientId,
        templateId: form.templateId,
        templateVersion: form.templateVersion,
        titleSnapshot: form.title,
        clinicNameSnapshot: form.clinicName,
        bodySnapshot: signedWording(form, scopes),
        scopes: storedScopes(scopes),
        signedName,
        signatureKey,
        adultConfirmed,
        signedAt: workspace.clock.now().toISOString(),
        expiresAt: form.expiresAt,
        witnessStaffId,
        follows: [...chart.consents, ...chart.withdrawals].map(({ id }) => id),
      };
      return {
        create: [{ type: 'consent', record }],
        state: withoutUnfinished(state, 'consent', patientId),
      };
    },
    { [signatureKey]: signature },
  );
}
