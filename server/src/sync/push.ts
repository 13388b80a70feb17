import { changedPatientId, type Change, type PushResult, type Refusal } from '@clinic/core';

import type { Context } from '../context';
import { finishPurges } from '../purge/cleanup';
import { applyChange, type Pusher } from './applyChange';
import { counterOf, cursorAt } from './cursor';
import { Ledger } from './ledger';
import type { SyncTimes } from './pull';
import { readChange } from './rules/readChange';
import { collectReferences } from './rules/references';
import { Refused } from './rules/refused';

type PushOutcome = Omit<PushResult, keyof SyncTimes>;

async function loadAllNamedBy(changes: Change[], ledger: Ledger) {
  const targets = new Set<string>();
  const references = new Set<string>();
  for (const change of changes) {
    const isPatch = change.op === 'patch';
    targets.add(isPatch ? change.recordId : change.record.id);
    collectReferences(change.type, isPatch ? change.fields : change.record, references);
    const patientId = changedPatientId(change);
    if (patientId !== null) references.add(patientId);
  }
  await ledger.loadRecords([...targets]);
  await ledger.loadFilings([...references].filter((id) => !targets.has(id)));
  await ledger.loadPatches(changes.flatMap((change) => (change.op === 'patch' ? change.id : [])));
}

/** Applies changes in order. Those that couldn't be read keep their place, as refusals. */
async function applyAll(
  pusher: Pusher,
  cursor: string | undefined,
  changes: (Change | Refused)[],
): Promise<PushOutcome> {
  const { ledger } = pusher;
  let deviceHoldsAll = !!cursor && counterOf(cursor, ledger.head) === ledger.head.counter;
  await loadAllNamedBy(
    changes.filter((change): change is Change => !(change instanceof Refused)),
    ledger,
  );

  const refused: Refusal[] = [];
  const patchedIds = new Set<string>();
  changes.forEach((change, index) => {
    try {
      if (change instanceof Refused) throw change;
      if (!applyChange(pusher, change)) deviceHoldsAll = false;
      else if (change.op === 'patch') patchedIds.add(change.recordId);
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      refused.push({ index, code: error.code, message: error.message });
      deviceHoldsAll = false;
    }
  });
  return {
    refused,
    patched: [...patchedIds].flatMap((id) => ledger.entry(id) ?? []),
    cursor: deviceHoldsAll ? cursorAt(ledger.head, ledger.head.counter) : null,
  };
}

export async function push(
  context: Context,
  { clinicId, granted }: { clinicId: string; granted: boolean },
  sent: { cursor?: string; changes: unknown[] },
): Promise<PushOutcome> {
  const changes = sent.changes.map(readChange);
  const { outcome, purged } = await Ledger.write(context, clinicId, async (ledger) => ({
    outcome: await applyAll({ ledger, granted }, sent.cursor, changes),
    purged: ledger.purgedPatientIds.size > 0,
  }));
  if (purged) await finishPurges(context);
  return outcome;
}
