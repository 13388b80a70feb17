import { once } from 'node:events';
import { request } from 'node:http';

import { DAY_MS, ERROR_STATUS, errorSchema, pullPageSchema } from '@clinic/core';
import fc from 'fast-check';

import { addChart, deletionOf } from './testing/charts';
import { PASSWORD, outcomeOf } from './testing/client';
import { someJpeg } from './testing/images';
import { altered, create, patch, recover } from './testing/records';
import { onEachStorage } from './testing/site';

const OPEN_ROUTES = ['GET /health', 'POST /auth/owner/sign-up', 'POST /auth/owner/sign-in'];

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom(
    '',
    '\0',
    '\ud800',
    'x'.repeat(30_000),
    "'; --",
    'constructor',
    -1,
    2 ** 53,
    1e308,
  ),
);

/** A value with junk in place of any one of its parts, or of the whole. */
function spoilt(value) {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return junk;
  const parts = Object.keys(value).map((key) =>
    spoilt(value[key]).map((part) =>
      Array.isArray(value) ? value.with(key, part) : { ...value, [key]: part },
    ),
  );
  return fc.oneof(junk, ...parts);
}

onEachStorage((site) => {
  let clinic, chart, owner, idle, requests;

  // For each guarded route, a request that would succeed if the Owner sent it.
  beforeEach(async () => {
    clinic = await site.openClinic();
    chart = await addChart(clinic);
    const { mediaKey, thumbKey } = chart.photo.record;
    await clinic.device.upload(thumbKey, await someJpeg());
    await clinic.owner.push([deletionOf(chart.patient)]);
    idle = await site.visitor.signedIn(clinic.email);
    await site.pass(30 * DAY_MS, clinic.device);
    owner = await clinic.device.granted();
    requests = {
      'POST /auth/owner/reauth': { body: { password: PASSWORD } },
      'POST /clinics': { body: clinic.make.newClinic },
      'GET /sync': {},
      'POST /sync/push': { body: { changes: [create(clinic.make.patient())] } },
      'POST /media/missing': { body: { keys: [thumbKey] } },
      'PUT /media/{key}': { param: mediaKey, body: await someJpeg() },
      'GET /media/{key}': { param: thumbKey },
      'DELETE /patients/{id}/purge': { param: chart.patient.record.id },
      'POST /auth/owner/password': { body: { newPassword: 'a new password' } },
      'POST /auth/owner/sign-out': {},
    };
  });

  function send(client, route, { param, body } = requests[route]) {
    const [method, address] = route.replace(/\{\w+\}/, param).split(' ');
    return Buffer.isBuffer(body) && param
      ? client.upload(param, body)
      : client.call(method, address, body);
  }

  test('these tests cover every route that the server describes', async () => {
    const { paths } = await site.visitor.succeed('GET', '/openapi.json');
    const described = Object.entries(paths).flatMap(([address, methods]) =>
      Object.entries(methods).map(([method, { security }]) => [
        `${method.toUpperCase()} ${address}`,
        security !== undefined,
      ]),
    );
    expect(described.sort()).toEqual(
      [...OPEN_ROUTES, ...Object.keys(requests)].map((route) => [route, route in requests]).sort(),
    );
    for (const route in requests) {
      const { status, headers } = await send(owner, route);
      expect([route, status < 300, headers.get('cache-control')]).toEqual([
        route,
        true,
        'no-store',
      ]);
    }
  });

  test('no token, a made-up one and an expired one get nothing and change nothing', async () => {
    const before = await site.contents();
    const { authorization, ...grant } = owner.headers;
    for (const client of [site.visitor, site.visitor.withToken('made-up'), idle]) {
      for (const route in requests) {
        const outcome = await outcomeOf(send(client.with(grant), route));
        expect([route, outcome]).toEqual([route, '401 unauthorized']);
      }
    }
    expect(await site.contents()).toBe(before);
  });

  test('a missing token is answered before the body is sent', async () => {
    const headers = { 'content-type': 'application/json', 'content-length': 1_000_000 };
    const push = request(`${site.url}/sync/push`, { method: 'POST', headers });
    push.flushHeaders();
    const [response] = await once(push, 'response');
    push.destroy();
    expect(response.statusCode).toBe(401);
  });

  test('another clinic’s Owner gets nothing and changes nothing', async () => {
    const ownRows = new RegExp(
      `.*(${clinic.account.ownerId}|${clinic.make.newClinic.clinic.id}).*`,
      'g',
    );
    const before = (await site.contents()).match(ownRows);
    const stranger = await site.openClinic();
    const { first } = clinic.make;
    expect(
      await stranger.owner.verdicts(
        create(clinic.make.staff()),
        recover(altered(first.clinic, { name: 'Taken', stamps: { name: site.time } })),
        patch(first.clinic, { name: 'Taken' }),
        patch(chart.patient, { notes: 'Taken' }),
        create(clinic.make.withdrawal(chart.consent)),
        recover(chart.photo),
      ),
    ).toEqual([...Array(2).fill('wrong_clinic'), ...Array(4).fill('missing_reference')]);

    const answers = {};
    for (const route in requests) answers[route] = (await send(stranger.owner, route)).body;
    expect(answers).toMatchObject({
      'POST /clinics': { code: 'clinic_exists' },
      'GET /sync': { entries: Object.values(stranger.make.first) },
      'POST /sync/push': { refused: [{ code: 'wrong_clinic' }], patched: [] },
      'POST /media/missing': requests['POST /media/missing'].body,
      'PUT /media/{key}': { code: 'not_found' },
      'GET /media/{key}': { code: 'not_found' },
      'DELETE /patients/{id}/purge': { code: 'not_found' },
    });
    expect((await site.contents()).match(ownRows)).toEqual([...before]);
    expect(await site.mediaFiles()).toEqual([chart.photo.record.thumbKey]);
  });

  test('a clinic that copies another’s ids reaches none of its files', async () => {
    const { device, make } = await site.openClinic();
    const twin = make.patient({ id: chart.patient.record.id });
    expect(await device.verdicts(create(twin), recover(chart.photo))).toEqual(['ok', 'ok']);
    const { thumbKey } = chart.photo.record;
    const original = (await owner.download(thumbKey)).body;
    expect(await outcomeOf(device.download(thumbKey))).toBe('404 not_found');
    expect(await outcomeOf(device.upload(thumbKey, await someJpeg()))).toBe('204');
    expect((await owner.download(thumbKey)).body.equals(original)).toBe(true);
  });

  test('generated bad bodies get a clear 4xx', async () => {
    const routes = [
      ...OPEN_ROUTES.slice(1),
      ...Object.keys(requests).filter((route) => requests[route].body),
    ];
    const bodies = fc.oneof(
      junk,
      fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    );
    const types = fc.constantFrom(
      'application/json',
      'application/json',
      'text/plain',
      'image/png',
      ';',
    );
    const property = fc.asyncProperty(
      fc.constantFrom(...routes),
      bodies,
      types,
      async (route, body, type) => {
        const answer = await send(owner.with({ 'content-type': type }), route, {
          ...requests[route],
          body,
        });
        expect(ERROR_STATUS[errorSchema.parse(answer.body).code]).toBe(answer.status);
        expect(answer.status).toBeLessThan(500);
      },
    );
    await fc.assert(property, { seed: 6, numRuns: 200 });
  });

  test('one spoilt field never causes a 500', async () => {
    const credentials = { body: { email: clinic.email, password: PASSWORD } };
    const signIns = OPEN_ROUTES.slice(1).map((route) => [route, credentials]);
    for (const [route, { param, body: good }] of [...signIns, ...Object.entries(requests)]) {
      if (!good) continue;
      const property = fc.asyncProperty(spoilt(good), async (body) => {
        expect((await send(owner, route, { param, body })).status).toBeLessThan(500);
      });
      await fc.assert(property, { seed: 6, numRuns: 25 });
    }
  });

  test('spoilt changes never fail a push, or store what a device cannot read', async () => {
    const { make } = clinic;
    const fresh = [
      make.patient(),
      make.staff(),
      make.template(),
      make.photo(chart.visit),
      make.consent(chart.patient),
      make.withdrawal(chart.consent),
    ];
    const changes = [
      ...fresh.map(create),
      ...[...fresh, ...Object.values(chart)].map(recover),
      recover(altered(chart.patient, { stamps: { notes: 1 } })),
      patch(chart.patient, { notes: 'A', dateOfBirth: '1990-01-01', email: null }),
      patch(chart.photo, { alignment: null, takenInError: null }),
      patch(make.first.clinic, { country: 'FR', entitledUntil: null }),
    ];
    const batches = fc.array(fc.oneof(...changes.map(spoilt)), { minLength: 50 });
    const property = fc.asyncProperty(batches, async (batch) => {
      await owner.push(batch);
      expect(pullPageSchema.safeParse(await owner.pull()).error).toBeUndefined();
    });
    await fc.assert(property, { seed: 6, numRuns: 25, endOnFailure: true });
  });
});
