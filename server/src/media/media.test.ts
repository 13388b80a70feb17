import { once } from 'node:events';
import { request } from 'node:http';

import { LIMITS, mediaKeyFor } from '@clinic/core';

import { addChart } from '../testing/charts';
import { outcomeOf } from '../testing/client';
import { someJpeg, somePng } from '../testing/images';
import { onEachStorage } from '../testing/site';

onEachStorage((site) => {
  let clinic, device, chart, key, jpeg;
  beforeEach(async () => {
    clinic = await site.openClinic();
    device = clinic.device;
    chart = await addChart(clinic);
    key = chart.photo.record.mediaKey;
    jpeg = await someJpeg();
  });

  test('a file comes back as it went, and is never cached', async () => {
    const { thumbKey } = chart.photo.record;
    for (const [name, bytes, type] of [
      [key, jpeg, 'image/jpeg'],
      [chart.consent.record.signatureKey, await somePng(), 'image/png'],
    ]) {
      expect(await outcomeOf(device.download(name))).toBe('404 not_found');
      expect(await device.missing(name, thumbKey)).toEqual([name, thumbKey]);
      expect(await outcomeOf(device.upload(name, bytes))).toBe('204');
      const { body, headers } = await device.download(name);
      expect(body.equals(bytes)).toBe(true);
      expect([headers.get('content-type'), headers.get('cache-control')]).toEqual([
        type,
        'no-store',
      ]);
      expect(await device.missing(name, thumbKey)).toEqual([thumbKey]);
    }
  });

  test('a retry succeeds, even while the first try is under way', async () => {
    const tries = [1, 2, 3].map(() => outcomeOf(device.upload(key, jpeg)));
    expect(await Promise.all(tries)).toEqual(['204', '204', '204']);
    expect(await site.mediaFiles()).toEqual([key]);
  });

  test('of different files for one key, exactly one is kept', async () => {
    const rivals = await Promise.all([1, 2, 3, 4].map(someJpeg));
    const outcomes = await Promise.all(rivals.map((bytes) => outcomeOf(device.upload(key, bytes))));
    expect(outcomes.toSorted()).toEqual(['204', ...Array(3).fill('409 media_conflict')]);
    expect((await device.download(key)).body.equals(rivals[outcomes.indexOf('204')])).toBe(true);
  });

  test('a key needs a record that names it', async () => {
    const other = await addChart(clinic);
    const [patientId, photoId] = [chart.patient.record.id, chart.photo.record.id];
    for (const unnamed of [
      clinic.make.photo(chart.visit).record.mediaKey,
      mediaKeyFor('photo', other.patient.record.id, photoId),
      mediaKeyFor('photo', photoId, patientId),
      mediaKeyFor('photo', patientId, chart.consent.record.id),
      mediaKeyFor('signature', patientId, photoId),
    ]) {
      expect(await outcomeOf(device.upload(unnamed, jpeg))).toBe('404 not_found');
    }
    for (const malformed of [
      '..%2Fclinic.sqlite',
      `${key}%00`,
      key.toUpperCase(),
      '%zz',
      key + key,
    ]) {
      expect(await outcomeOf(device.upload(malformed, jpeg))).toBe('400 invalid_request');
      expect(await outcomeOf(device.download(malformed))).toBe('400 invalid_request');
    }
    expect(await site.mediaFiles()).toEqual([]);
  });

  test('only a whole image of the key’s kind is stored', async () => {
    const cutShort = jpeg.subarray(0, -1);
    for (const bytes of [await somePng(), cutShort, Buffer.from('<html>'), Buffer.alloc(0)]) {
      expect(await outcomeOf(device.upload(key, bytes))).toBe('415 unsupported_media');
    }
    expect(await outcomeOf(device.call('PUT', `/media/${key}`, {}))).toBe('415 unsupported_media');
    expect((await device.upload(key, Buffer.concat([jpeg], LIMITS.mediaBytes + 1))).body).toEqual({
      code: 'too_large',
      message: 'Send at most 10 MB in this request.',
    });
    expect(await site.mediaFiles()).toEqual([]);
    expect(await outcomeOf(device.upload(key, Buffer.concat([jpeg], LIMITS.mediaBytes)))).toBe(
      '204',
    );
  });

  test('a dropped upload leaves nothing', async () => {
    const upload = request(`${site.url}/media/${key}`, {
      method: 'PUT',
      headers: {
        ...device.headers,
        'content-type': 'image/jpeg',
        'content-length': jpeg.length + 1,
      },
    });
    upload.write(jpeg, () => upload.destroy());
    await once(upload, 'error');
    await site.stop();
    expect(await site.mediaFiles()).toEqual([]);
  });
});
