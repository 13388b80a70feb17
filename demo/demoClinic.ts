import { randomUUID } from 'node:crypto';

import { DAY_MS, type Patient } from '@clinic/core';

import { drawPortrait, type Portrait } from './pictures';
import type { SampleClinic } from './SampleClinic';

export const DEMO_STAFF = [
  { name: 'Noor Haddad', pin: '004217' },
  { name: 'Tom Becker', pin: '1357' },
] as const;

const FRAMING: Record<string, Portrait> = {
  'Face front': {},
  Lips: { zoom: 2.6, shift: [0, -24] },
  Forehead: { zoom: 2.2, shift: [0, 28] },
};

const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS).toISOString();

/** Staff, and a patient in each consent state with drawn before-and-after pictures. */
export async function fillDemoClinic(clinic: SampleClinic): Promise<void> {
  for (const person of DEMO_STAFF) await clinic.addStaff(person);

  let people = 0;
  async function photographed(details: Partial<Patient>, areas: string[], visitsDaysAgo: number[]) {
    const person = people++;
    const patient = await clinic.addPatient(details);
    const photos = [];
    for (const [visit, days] of visitsDaysAgo.entries()) {
      const treated = visit / Math.max(1, visitsDaysAgo.length - 1);
      const shots = areas.map(async (area) => ({
        area,
        jpeg: await drawPortrait({ person, treated, tilt: visit * 0.8, ...FRAMING[area] }),
      }));
      photos.push(...(await clinic.addVisit(patient, days, await Promise.all(shots))));
    }
    return { patient, photos, signedAt: daysAgo(visitsDaysAgo[0] ?? 0) };
  }

  const maya = await photographed({ phone: '07700 900123' }, Object.keys(FRAMING), [120, 28]);
  await clinic.addConsent(maya.patient, ['patient_share'], { signedAt: maya.signedAt });

  const amara = await photographed(
    { firstName: 'Amara', lastName: 'Okafor', dateOfBirth: '1979-08-02' },
    ['Face front', 'Lips'],
    [200, 95, 6],
  );
  await clinic.addConsent(amara.patient, ['patient_share', 'training', 'marketing'], {
    signedAt: amara.signedAt,
  });

  const chloe = await photographed(
    { firstName: 'Chloé', lastName: 'Dubois', dateOfBirth: '1992-11-23' },
    ['Lips'],
    [60, 14],
  );
  await clinic.addConsent(chloe.patient, [], { signedAt: chloe.signedAt });

  const priya = await photographed(
    { firstName: 'Priya', lastName: 'Raman', dateOfBirth: '1984-05-09' },
    ['Face front'],
    [150, 70],
  );
  const withdrawn = await clinic.addConsent(priya.patient, ['marketing'], {
    signedAt: priya.signedAt,
  });
  await clinic.add('exportLog', {
    id: randomUUID(),
    patientId: priya.patient.id,
    staffId: clinic.founding.owner.id,
    purpose: 'marketing',
    photoIds: priya.photos.map(({ id }) => id),
    consentId: withdrawn.id,
    createdAt: daysAgo(65),
    blockedCount: 0,
  });
  await clinic.withdraw(withdrawn, { withdrawnAt: daysAgo(2) });

  const sofia = await photographed(
    { firstName: 'Sofía', lastName: 'Núñez', dateOfBirth: '1968-01-30' },
    ['Forehead'],
    [400],
  );
  await clinic.addConsent(sofia.patient, ['training'], {
    signedAt: sofia.signedAt,
    expiresAt: daysAgo(35),
  });

  await clinic.addPatient({
    firstName: 'Hana',
    lastName: 'Sato',
    dateOfBirth: '1995-06-17',
    notes: 'First visit today.',
  });
}
