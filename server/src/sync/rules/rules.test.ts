import { randomUUID } from 'node:crypto';

import { ADULT_ONLY_MESSAGE, LIMITS, TRIAL_MS } from '@clinic/core';

import { addChart, deletionOf } from '../../testing/charts';
import { SOME_PIN, SOME_TIME, altered, create, patch, recover } from '../../testing/records';
import { onEachStorage } from '../../testing/site';

onEachStorage((site) => {
  let clinic, device, owner, make;
  beforeEach(async () => {
    clinic = await site.openClinic();
    ({ device, owner, make } = clinic);
  });

  const expectAll = async (verdict, client, changes) =>
    expect(await client.verdicts(...changes)).toEqual(changes.map(() => verdict));

  test('settings, deleting and restoring need the grant', async () => {
    const { patient } = await addChart(clinic);
    const changes = [
      patch(make.first.clinic, { autoLockMinutes: 60 }),
      create(make.staff()),
      patch(make.first.owner, { ...SOME_PIN, pinLength: 6 }),
      create(make.template({ version: 2, replaces: make.first.template.record.id })),
      patch(make.first.template, { active: false }),
      deletionOf(patient),
      patch(patient, { deletedAt: null }),
      create(make.patient({ deletedAt: SOME_TIME })),
    ];
    const before = await site.contents();
    await expectAll('reauth_required', device, changes);
    await expectAll('reauth_required', device.withGrant(clinic.account.token), changes);
    expect(await site.contents()).toBe(before);
    await expectAll('ok', owner, changes);
  });

  test('there is one Owner, who cannot be disabled', async () => {
    await expectAll('owner_protected', owner, [
      create(make.staff({ role: 'owner' })),
      recover(make.staff({ role: 'owner' })),
      patch(make.first.owner, { active: false }),
      recover(altered(make.first.owner, { active: false, stamps: { active: site.time } })),
    ]);
  });

  test('a PIN’s fields change together', async () => {
    await expectAll('invalid_record', owner, [
      patch(make.first.owner, { pinHash: SOME_PIN.pinHash }),
      recover(altered(make.first.owner, { stamps: { pinLength: site.time } })),
    ]);
  });

  test('a clinic has one trial, of a fixed length', async () => {
    const after = (ms) => new Date(Date.parse(SOME_TIME) + ms).toISOString();
    const steps = [
      [{ entitledUntil: after(1) }, 'trial_used'],
      [{ trialStartedAt: SOME_TIME, entitledUntil: after(TRIAL_MS + 1) }, 'trial_used'],
      [{ trialStartedAt: SOME_TIME, entitledUntil: after(TRIAL_MS) }, 'ok'],
      [{ trialStartedAt: after(1) }, 'trial_used'],
      [{ trialStartedAt: null, entitledUntil: null }, 'trial_used'],
      [{ planId: 'yearly', entitledUntil: after(20 * TRIAL_MS) }, 'ok'],
      [{ planId: null }, 'trial_used'],
    ];
    const changes = steps.map(([fields]) => patch(make.first.clinic, fields));
    expect(await owner.verdicts(...changes)).toEqual(steps.map(([, verdict]) => verdict));
  });

  test('patients are adults by the server’s date, with a day for time zones', async () => {
    const [tomorrow, dayAfter] = [{ dateOfBirth: '2008-03-03' }, { dateOfBirth: '2008-03-04' }];
    const patient = make.patient(tomorrow);
    const fastClock = { ...dayAfter, createdAt: '2030-01-01T00:00:00.000Z' };
    const changes = [create(patient), create(make.patient(fastClock)), patch(patient, dayAfter)];
    expect((await device.push(changes)).refused).toEqual(
      [1, 2].map((index) => ({ index, code: 'not_adult', message: ADULT_ONLY_MESSAGE })),
    );
  });

  test('a reference must exist in this clinic, with the right kind and patient', async () => {
    const { patient, visit, photo, exportLog, takedown } = await addChart(clinic);
    const otherPatient = await addChart(clinic);
    const neighbour = await site.openClinic();
    const { owner: staff, template } = neighbour.make.first;
    const otherClinic = { ...(await addChart(neighbour)), staff, template };
    const anew = (entry) => altered(entry, { id: randomUUID() });
    const alignment = { scale: 1, rotation: 0, dx: 0, dy: 0 };
    const error = { reason: 'Wrong patient', at: SOME_TIME };
    const by = (entry, field) => (id) =>
      create(altered(entry, { [field]: field.endsWith('Ids') ? [id] : id }));

    const links = {
      patient: [by(make.visit(patient), 'patientId')],
      staff: [
        by(make.patient(), 'createdBy'),
        by(make.visit(patient), 'staffId'),
        by(make.consent(patient), 'witnessStaffId'),
        by(anew(exportLog), 'staffId'),
        by(anew(takedown), 'staffId'),
        (staffId) => patch(photo, { takenInError: { ...error, staffId } }),
      ],
      template: [by(make.consent(patient), 'templateId'), by(make.template(), 'replaces')],
      visit: [
        by(make.photo(visit), 'visitId'),
        (id) => patch(altered(visit, { id }), { note: 'A' }),
      ],
      photo: [
        by(make.photo(visit), 'overlayUsedPhotoId'),
        by(anew(exportLog), 'photoIds'),
        by(anew(takedown), 'photoIds'),
        (referencePhotoId) => patch(photo, { alignment: { ...alignment, referencePhotoId } }),
      ],
      consent: [by(anew(exportLog), 'consentId')],
      exportLog: [by(anew(takedown), 'exportLogId')],
    };
    for (const [kind, changesNaming] of Object.entries(links)) {
      const wrongTargets = [make.area(), make.first.clinic, otherClinic[kind]];
      if (kind !== 'patient' && otherPatient[kind]) wrongTargets.push(otherPatient[kind]);
      const changes = wrongTargets.flatMap(({ record }) =>
        changesNaming.map((name) => name(record.id)),
      );
      await expectAll('missing_reference', owner, changes);
    }
  });

  test('a record names only its own media', async () => {
    const { patient, visit, photo, consent } = await addChart(clinic);
    await expectAll('invalid_record', device, [
      create(altered(make.photo(visit), { mediaKey: photo.record.mediaKey })),
      create(altered(make.photo(visit), { thumbKey: photo.record.thumbKey })),
      recover(altered(make.consent(patient), { signatureKey: consent.record.signatureKey })),
    ]);
  });

  test('a withdrawal needs only its patient, but cannot name another’s consent', async () => {
    const { patient, consent } = await addChart(clinic);
    const other = await addChart(clinic);
    const ofUnknown = altered(make.withdrawal(make.consent(patient)), { staffId: randomUUID() });
    const ofAnother = altered(make.withdrawal(consent), { consentId: other.consent.record.id });
    expect(await device.verdicts(create(ofUnknown), create(ofAnother))).toEqual([
      'ok',
      'missing_reference',
    ]);
  });

  test('consents may follow more unknown records than one query can name', async () => {
    const { patient } = await addChart(clinic);
    const follows = () => Array.from({ length: LIMITS.consentHistory }, () => randomUUID());
    const consents = Array.from({ length: 35 }, () =>
      altered(make.consent(patient), { follows: follows() }),
    );
    await expectAll('ok', device, consents.map(create));
  });

  test('offline work lands whatever has changed since, and whatever the device’s clock says', async () => {
    const { patient, visit, exportLog } = await addChart(clinic);
    const witness = make.staff({ active: false });
    await expectAll('ok', owner, [
      create(witness),
      patch(make.first.template, { active: false }),
      deletionOf(patient),
    ]);
    const consent = altered(make.consent(patient), {
      witnessStaffId: witness.record.id,
      signedAt: '2099-01-01T00:00:00.000Z',
    });
    await expectAll('ok', device, [
      create(make.area()),
      create(make.photo(visit)),
      create(consent),
      create(altered(make.withdrawal(consent), { withdrawnAt: '1999-01-01T00:00:00.000Z' })),
      create(altered(exportLog, { id: randomUUID() })),
      patch(patient, { notes: 'Edited offline' }),
    ]);
    expect((await device.serverCopyOf(patient)).record.deletedAt).toBe(SOME_TIME);
  });
});
