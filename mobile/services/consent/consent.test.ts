import { randomUUID } from 'node:crypto';

import { PNG_DATA_URL, consentFor, consentHistory } from '@clinic/core';

import { localClinic } from '@/testing/localClinic';
import { memoryDevice } from '@/testing/memoryDevice';

import { saveWork } from '../saveWork';
import { patientCopy } from './patientCopy';
import { answersSoFar, beginSigning, formToSign, keepAnswers, signConsent } from './signing';
import { withdrawConsent } from './withdrawal';

const ink = (picture, points = 20) => ({
  strokes: [{ points: Array(points).fill({}) }],
  image: PNG_DATA_URL + btoa(picture),
});
const DRAFT = { scopes: ['marketing'], adultConfirmed: true, signedName: 'Maya Lindqvist' };

async function handedOver() {
  const { device, faults } = memoryDevice();
  const clinic = await localClinic(device);
  const { workspace, patientId, template, owner } = clinic;
  const handOver = { patientId, templateId: template.id };
  await beginSigning(workspace, handOver);
  const form = formToSign(workspace, template.id);
  const chart = () => workspace.records.chart(patientId);

  async function sign(answers = {}, consentId = randomUUID()) {
    await signConsent(workspace, {
      consentId,
      form,
      signing: { ...handOver, witnessStaffId: owner.id },
      answers: { ...DRAFT, ink: ink('first'), ...answers },
    });
    return (await chart()).consents.find(({ id }) => id === consentId);
  }
  const marketing = async () => consentFor('marketing', await chart(), workspace.clock.now());
  const unfinished = () => workspace.records.snapshot.state.unfinished;
  return { ...clinic, faults, handOver, chart, sign, marketing, unfinished };
}

test('a double submit makes one consent, and nothing changes it afterwards', async () => {
  const { workspace, patientId, sign, chart } = await handedOver();
  const id = randomUUID();
  const [consent] = await Promise.all([sign({}, id), sign({}, id)]);
  expect(consent).toMatchObject({ scopes: ['clinical', 'marketing'], follows: [] });

  await sign({ scopes: ['training'], ink: ink('second') }, id);
  const patch = [{ type: 'consent', recordId: id, fields: { scopes: ['clinical'] } }];
  await expect(saveWork(workspace, patientId, () => ({ patch }))).rejects.toMatchObject({
    code: 'invalid_record',
  });
  expect((await chart()).consents).toEqual([consent]);
  expect(Buffer.from(await workspace.media.bytes(consent.signatureKey)).toString()).toBe('first');
});

test('the service itself refuses a short signature', async () => {
  const { sign, chart } = await handedOver();
  await expect(sign({ ink: ink('short', 19) })).rejects.toThrow('too short');
  expect((await chart()).consents).toEqual([]);
});

test.each([
  ['signature', 1],
  ['record', 2],
])('a disk that fills at the %s leaves no half of a consent', async (_part, failing) => {
  const { workspace, faults, sign, chart, unfinished } = await handedOver();
  let writes = 0;
  faults.onWrite = async (write) => {
    if (++writes === failing) throw new Error('No space left.');
    write();
  };
  const id = randomUUID();
  await expect(sign({}, id)).rejects.toThrow('storage may be full');
  expect((await chart()).consents).toEqual([]);
  expect(await workspace.media.folder.list()).toEqual([]);
  expect(unfinished()).toHaveLength(1);

  expect(await sign({}, id)).toMatchObject({ id });
  expect(unfinished()).toEqual([]);
});

test('answers last until a fresh hand-over or Submit, and don’t come back after it', async () => {
  const { workspace, patientId, handOver, sign, unfinished } = await handedOver();
  const settled = () => workspace.records.chart(patientId);
  keepAnswers(workspace, patientId, DRAFT);
  await settled();
  expect(answersSoFar(workspace, patientId)).toEqual(DRAFT);

  await beginSigning(workspace, handOver);
  expect(answersSoFar(workspace, patientId).scopes).toEqual([]);

  await sign();
  keepAnswers(workspace, patientId, DRAFT);
  await settled();
  expect(unfinished()).toEqual([]);
});

test('a sync during the reading changes nothing that is signed', async () => {
  const { workspace, clinic, template, arrive, sign, chart } = await handedOver();
  const { patient } = await chart();
  await arrive([
    { type: 'clinic', record: { ...clinic, name: 'Renamed' } },
    { type: 'template', record: { ...template, active: false } },
    { type: 'patient', record: { ...patient, deletedAt: patient.createdAt } },
  ]);
  expect(await sign()).toMatchObject({
    clinicNameSnapshot: clinic.name,
    bodySnapshot: expect.stringContaining(template.body),
  });
  expect(formToSign(workspace, template.id)).toBeNull();
});

test('a withdrawal blocks at once, and a new signature follows it', async () => {
  const { actor, sign, marketing } = await handedOver();
  await withdrawConsent(actor, await sign(), 'Asked by phone');
  expect(await marketing()).toEqual({ allowed: false, reason: 'Consent withdrawn' });

  const { id } = await sign();
  expect(await marketing()).toEqual({ allowed: true, consentId: id });
});

test('a withdrawal needs a reason and the latest form, and happens once', async () => {
  const { actor, sign, chart } = await handedOver();
  const [older, latest] = [await sign(), await sign()];
  await expect(withdrawConsent(actor, latest, '  ')).rejects.toThrow('Give a reason.');
  await expect(withdrawConsent(actor, older, 'Asked')).rejects.toThrow('a newer form');

  const twice = [withdrawConsent(actor, latest, 'Asked'), withdrawConsent(actor, latest, 'Again')];
  await expect(Promise.all(twice)).rejects.toThrow('already been withdrawn');
  expect((await chart()).withdrawals).toMatchObject([{ consentId: latest.id, reason: 'Asked' }]);
});

test('no copy is made without its signature', async () => {
  const { workspace, sign, chart } = await handedOver();
  await workspace.media.folder.remove([(await sign()).signatureKey]);
  const [entry] = consentHistory(await chart(), workspace.clock.now());
  await expect(patientCopy(workspace, entry, [])).rejects.toThrow('The copy needs the signature.');
});
