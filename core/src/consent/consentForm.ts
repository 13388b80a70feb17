import { z } from 'zod';

import { formatDate, monthsAfter } from '../dates';
import { MIN_SIGNATURE_POINTS } from '../limits';
import { SCOPES, consentSchema, type Scope } from '../records/chartRecords';
import type { ConsentTemplate } from '../records/clinicRecords';
import { countOf } from '../text';

export const CHOICES_HEADING = 'What may we use your photos for?';
export const AGE_STATEMENT = 'I am 18 or older.';

export const SCOPE_WORDING: Record<Scope, { label: string; meaning: string }> = {
  clinical: {
    label: 'Clinical record only',
    meaning: 'My photos stay in my record and are not shared.',
  },
  patient_share: {
    label: 'Share with patient',
    meaning: 'The clinic may give me copies of my photos.',
  },
  training: {
    label: 'Internal training',
    meaning: 'The clinic may show my photos to people who work or train there.',
  },
  marketing: {
    label: 'Marketing/public',
    meaning: 'The clinic may publish my photos where anyone can see and copy them.',
  },
};

/** A form as one patient reads it. It is fixed when it opens, as a sync may change its sources. */
export type OpenForm = {
  templateId: string;
  templateVersion: number;
  clinicName: string;
  title: string;
  /** Everything above the boxes. */
  wording: string;
  expiresAt: string | null;
};

export function openForm(template: ConsentTemplate, clinicName: string, now: Date): OpenForm {
  const { id, version, title, body, validityMonths: months } = template;
  const expiresAt = months ? monthsAfter(now, months) : null;
  const validity =
    months && expiresAt
      ? `This consent is valid for ${countOf(months, 'month')} and ends on ${formatDate(expiresAt)}.`
      : 'This consent has no end date.';
  return {
    templateId: id,
    templateVersion: version,
    clinicName,
    title,
    wording: `${body}\n\nEnd date\n${validity}`,
    expiresAt,
  };
}

/** "Clinical record only" clears the other boxes, and they clear it. */
export function toggleScope(ticked: Scope[], scope: Scope): Scope[] {
  if (ticked.includes(scope)) return ticked.filter((other) => other !== scope);
  if (scope === 'clinical') return [scope];
  return [...ticked.filter((other) => other !== 'clinical'), scope];
}

export const storedScopes = (ticked: Scope[]): Scope[] =>
  SCOPES.filter((scope) => scope === 'clinical' || ticked.includes(scope));

/** Every sentence that the patient agreed to, so that a later release can't reword an old record. */
export function signedWording({ wording }: OpenForm, ticked: Scope[]): string {
  const choices = SCOPES.map((scope) => {
    const { label, meaning } = SCOPE_WORDING[scope];
    return `${ticked.includes(scope) ? '☑' : '☐'} ${label}: ${meaning}`;
  });
  return [wording, [CHOICES_HEADING, ...choices].join('\n'), `☑ ${AGE_STATEMENT}`].join('\n\n');
}

export const PNG_DATA_URL = 'data:image/png;base64,';

/** What a pad holds at one instant. `image` is a PNG data URL, or empty when there is no ink. */
export type Ink = { strokes: { points: unknown[] }[]; image: string };

export const NO_INK: Ink = { strokes: [], image: '' };

export function inkProblem({ strokes, image }: Ink): string | null {
  const count = strokes.reduce((sum, { points }) => sum + points.length, 0);
  if (count === 0 || !image.startsWith(PNG_DATA_URL)) return 'Add your signature.';
  return count < MIN_SIGNATURE_POINTS ? 'That signature is too short. Please sign in full.' : null;
}

export const consentAnswersSchema = z.object({
  scopes: z.array(z.enum(SCOPES)).min(1, 'Tick at least one box.'),
  adultConfirmed: z.boolean().pipe(consentSchema.shape.adultConfirmed),
  signedName: consentSchema.shape.signedName,
  ink: z.custom<Ink>().superRefine((ink, context) => {
    const message = inkProblem(ink);
    if (message) context.addIssue({ code: 'custom', message });
  }),
});
export type ConsentAnswers = z.input<typeof consentAnswersSchema>;
