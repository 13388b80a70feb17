import type { Entry, NewClinic } from '@clinic/core';

import { newSecret } from '../auth/secrets';
import type { Context } from '../context';
import { ApiError } from '../errors';
import { newEpoch, type ClinicHead } from '../sync/cursor';
import { Ledger } from '../sync/ledger';
import { withFields } from '../sync/rules/fields';

function problemWith({ clinic, owner, template }: NewClinic, ownerId: string): string | null {
  if (clinic.ownerAuthId !== ownerId) return 'The clinic must name the signed-in Owner.';
  if (clinic.trialStartedAt ?? clinic.planId ?? clinic.entitledUntil) {
    return 'A new clinic has no trial or plan yet.';
  }
  if (owner.clinicId !== clinic.id || template.clinicId !== clinic.id) {
    return 'The Owner and the template must belong to the new clinic.';
  }
  if (owner.role !== 'owner' || !owner.active) return 'The first person must be an active Owner.';
  if (template.replaces !== null) return 'The first template replaces no other.';
  if (new Set([clinic.id, owner.id, template.id]).size < 3) return 'Give each record its own id.';
  return null;
}

/** A repeat for the same clinic changes nothing, and answers where its history now ends. */
export function createClinic(
  { db, now }: Context,
  ownerId: string,
  sent: NewClinic,
): Promise<ClinicHead> {
  const identity = { id: sent.clinic.id, owner_id: ownerId };
  const firstEntries: Entry[] = [
    { type: 'clinic', record: sent.clinic },
    { type: 'staff', record: sent.owner },
    { type: 'template', record: sent.template },
  ];
  return db.transaction().execute(async (tx) => {
    await tx
      .insertInto('clinics')
      .values({ ...identity, purge_secret: newSecret(), epoch: newEpoch(), counter: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const head = await tx
      .selectFrom('clinics')
      .select(['id', 'epoch', 'counter'])
      .where((eb) => eb.and(identity))
      .executeTakeFirstOrThrow(
        () => new ApiError('clinic_exists', 'This Owner has a clinic already, or its id is taken.'),
      );
    if (head.counter > 0) return head;

    const problem = problemWith(sent, ownerId);
    if (problem) throw new ApiError('invalid_request', problem);
    return Ledger.write({ db: tx, now }, head.id, async (ledger) => {
      for (const entry of firstEntries) ledger.put(withFields(entry, {}, {}));
      return ledger.head;
    });
  });
}
