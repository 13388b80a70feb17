import { localDate, type ConsentTemplate } from '@clinic/core';

import type { DeviceState, Unfinished } from './local/deviceState';
import type { Snapshot } from './local/LocalRecords';
import type { Workspace } from './workspace';

type Kind = Unfinished['kind'];
type Stored = Pick<DeviceState, 'unfinished'>;

/** A visit ends at midnight. Other work waits until someone finishes or discards it. */
const isOpen = (work: Unfinished, now: Date) =>
  work.kind !== 'visit' || work.day === localDate(now);

export const findUnfinished = <K extends Kind>(
  { unfinished }: Stored,
  kind: K,
  patientId: string,
  now: Date,
) =>
  unfinished.find(
    (work): work is Extract<Unfinished, { kind: K }> =>
      work.kind === kind && work.patientId === patientId && isOpen(work, now),
  );

export const withoutUnfinished = (
  { unfinished }: Stored,
  kind: Kind,
  patientId: string,
): Stored => ({
  unfinished: unfinished.filter((work) => work.kind !== kind || work.patientId !== patientId),
});

export const withUnfinished = (state: Stored, work: Unfinished, now: Date): Stored => ({
  unfinished: [
    work,
    ...withoutUnfinished(state, work.kind, work.patientId).unfinished.filter((other) =>
      isOpen(other, now),
    ),
  ],
});

// If a draft can't be stored it is still on screen, and saving it will report the full disk.

export function keepUnfinished({ records, clock }: Workspace, work: Unfinished): void {
  records.updateState((state) => withUnfinished(state, work, clock.now())).catch(() => undefined);
}

export function dropUnfinished({ records }: Workspace, kind: Kind, patientId: string): void {
  records.updateState((state) => withoutUnfinished(state, kind, patientId)).catch(() => undefined);
}

export function keepTemplateDraft(
  { records }: Workspace,
  templateDraft: DeviceState['templateDraft'],
): void {
  records.updateState(() => ({ templateDraft })).catch(() => undefined);
}

const formIsRetired = (work: Unfinished, templates: ConsentTemplate[]) =>
  work.kind === 'consent' && !templates.some(({ id, active }) => active && id === work.templateId);

/** What the Patients tab offers to resume, newest first. */
export const resumableWork = (
  unfinished: Unfinished[],
  index: Snapshot['index'],
  templates: ConsentTemplate[],
  now: Date,
) =>
  unfinished.filter(
    (work) =>
      isOpen(work, now) && !index.row(work.patientId)?.deletedAt && !formIsRetired(work, templates),
  );
