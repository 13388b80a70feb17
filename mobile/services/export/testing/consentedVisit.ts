import { drawPortrait } from '../../../../demo/pictures';
import { sampleRecords } from '../../../../demo/sampleRecords';

/** Gives the patient of a `localClinic` a consent to everything, and a different photo per area. */
export async function addConsentedVisit(clinic, areas, size = { width: 96, height: 128 }) {
  const build = sampleRecords(clinic);
  const { patient } = await clinic.workspace.records.chart(clinic.patientId);
  const visit = build.visit(patient, '2026-11-08T12:00:00.000Z');
  const consent = build.consent(patient, ['patient_share', 'training', 'marketing']);
  const photos = areas.map((area, place) =>
    build.photo(visit, area, {
      ...size,
      capturedAt: new Date(Date.parse(visit.date) + place).toISOString(),
    }),
  );
  const jpegs = await Promise.all(photos.map((_, person) => drawPortrait({ person, ...size })));
  for (const [place, { mediaKey, thumbKey }] of photos.entries()) {
    await clinic.workspace.media.add(mediaKey, new Uint8Array(jpegs[place]));
    await clinic.workspace.media.add(thumbKey, await drawPortrait({ width: 30, height: 40 }));
  }
  await clinic.arrive([
    { type: 'visit', record: visit },
    { type: 'consent', record: consent },
    ...photos.map((record) => ({ type: 'photo', record })),
  ]);
  return { build, patient, consent, photos, jpegs };
}
