import path from 'node:path';

import { outcomeOf } from '../testing/client';
import { Site } from '../testing/site';
import { HASHED_SCRIPT, WEB_FILES, someWebRoot } from '../testing/webRoot';

const site = new Site();
const get = (address) => site.visitor.call('GET', address);
beforeEach(() => site.open({ webRoot: someWebRoot() }));

test('the page is never cached, and may use the camera and its own images over plain HTTP', async () => {
  const { body, headers } = await get('/');
  expect(body.toString()).toBe(WEB_FILES['index.html']);
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('permissions-policy')).toContain('camera=(self)');
  const policy = headers.get('content-security-policy').split(';');
  expect(policy).toEqual(
    expect.arrayContaining(["script-src 'self'", "img-src 'self' blob: data:"]),
  );
  expect(policy).not.toContain('upgrade-insecure-requests');
});

test('a hashed asset is compressed and cached for long, unless it is missing', async () => {
  const { body, headers } = await get(`/${HASHED_SCRIPT}`);
  expect(body.toString()).toBe(WEB_FILES[HASHED_SCRIPT]);
  expect(headers.get('content-encoding')).toMatch(/gzip|br/);
  expect(headers.get('cache-control')).toContain('immutable');
  const missing = await get(`/old-${HASHED_SCRIPT}`);
  expect([missing.body.code, missing.headers.get('cache-control')]).toEqual([
    'not_found',
    'no-store',
  ]);
});

test('nothing outside the web root is served, and the API stays guarded', async () => {
  const database = `..%2F${path.basename(site.options.dataDir)}%2Fclinic.sqlite`;
  for (const address of [`/${database}`, '/%00'])
    expect(await outcomeOf(get(address))).toMatch(/^40[04] /);
  expect(await outcomeOf(get('/sync'))).toBe('401 unauthorized');
});
