import { addChartWithMedia, mediaKeysOf } from '../testing/charts';
import { Client, openClinic, outcomeOf } from '../testing/client';
import { someJpeg } from '../testing/images';
import { Site } from '../testing/site';
import { someWebRoot } from '../testing/webRoot';
import { startStandIn } from '.';

let standIn, visitor, clinic;
beforeEach(async () => {
  standIn = await startStandIn({ webRoot: someWebRoot() });
  visitor = new Client(standIn);
  clinic = await openClinic(visitor);
});
afterEach(() => standIn.close());

const flip = (client, switches) => outcomeOf(client.call('PUT', '/stand-in/switches', switches));

test('it keeps records and media under the real rules', async () => {
  const chart = await addChartWithMedia(clinic);
  const { mediaKey } = chart.photo.record;
  expect((await clinic.device.pull(clinic.cursor)).entries).toEqual(Object.values(chart));
  expect(await clinic.device.missing(...mediaKeysOf(chart))).toEqual([]);
  expect(await outcomeOf(clinic.device.download(mediaKey))).toBe('200');
  expect(await outcomeOf(clinic.device.upload(mediaKey, await someJpeg()))).toBe(
    '409 media_conflict',
  );
});

test('offline drops API calls unheard, while the web app and the switches still answer', async () => {
  standIn.switches.offline = true;
  await expect(clinic.device.add(clinic.make.patient())).rejects.toThrow('fetch failed');
  expect(await outcomeOf(visitor.call('GET', '/'))).toBe('200');
  expect(await flip(visitor, { offline: false })).toBe('200');
  expect((await clinic.device.pull(clinic.cursor)).entries).toEqual([]);
});

test('unauthorized refuses every token, and still lets the Owner sign in', async () => {
  await flip(visitor, { unauthorized: true });
  expect(standIn.switches).toEqual({ delayMs: 0, offline: false, unauthorized: true });
  expect(await outcomeOf(clinic.device.call('GET', '/sync'))).toBe('401 unauthorized');
  expect(await outcomeOf(clinic.device.signIn(clinic.email))).toBe('200');
});

test('a delay holds API calls back, and not the web app', async () => {
  await flip(visitor, { delayMs: 200_000 });
  const held = clinic.device.pull().catch(() => 'never answered');
  expect(await outcomeOf(visitor.call('GET', '/'))).toBe('200');
  await standIn.close();
  expect(await held).toBe('never answered');
});

test('an unknown switch is refused, and the real server has none', async () => {
  expect(await flip(visitor, { slow: true })).toBe('400 invalid_request');
  expect(await flip((await new Site().open()).visitor, { offline: true })).toBe('404 not_found');
});
