import { someJpeg, somePng } from './images';
import { SOME_TIME, patch } from './records';

export async function addChart({ device, make }, patientFields) {
  const chart = make.chart(patientFields);
  await device.add(...Object.values(chart));
  return chart;
}

export const mediaKeysOf = ({ photo, consent }) =>
  [photo.record.mediaKey, photo.record.thumbKey, consent.record.signatureKey].sort();

export async function addChartWithMedia(clinic, patientFields) {
  const chart = await addChart(clinic, patientFields);
  for (const key of mediaKeysOf(chart)) {
    const bytes = await (key.endsWith('.png') ? somePng() : someJpeg());
    await clinic.device.store(key, bytes);
  }
  return chart;
}

export const deletionOf = (patient) => patch(patient, { deletedAt: SOME_TIME });
