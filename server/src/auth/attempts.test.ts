import { HOUR_MS, MINUTE_MS } from '@clinic/core';

import { outcomeOf, signUp } from '../testing/client';
import { Site, TEST_POLICY, onEachStorage } from '../testing/site';
import { networkOf } from './attempts';

/** Sends all at once, and counts the answers of each status. */
async function tally(count, send) {
  const counts = {};
  const answers = await Promise.all(Array.from({ length: count }, (_, at) => send(at)));
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

const from = (site, address) => site.visitor.with({ 'x-forwarded-for': address });

onEachStorage((site) => {
  test('an account takes ten wrong tries, even in parallel, and reopens in 15 minutes', async () => {
    const { email } = await signUp(site.visitor);
    expect(await tally(40, () => site.visitor.signIn(email, 'guess'))).toEqual({
      401: 10,
      429: 30,
    });
    site.time += 14 * MINUTE_MS;
    const { body, headers } = await site.visitor.signIn(email);
    expect(body).toEqual({
      code: 'rate_limited',
      message: 'Too many tries. Try again in 1 minute.',
    });
    expect(headers.get('retry-after')).toBe('60');
    site.time += MINUTE_MS;
    expect(await outcomeOf(site.visitor.signIn(email))).toBe('200');
  });

  test('an address takes 15 wrong tries, whatever address it claims', async () => {
    const guess = (at) => from(site, `192.0.2.${at}`).signIn(`${at}@example.com`);
    expect(await tally(20, guess)).toEqual({ 401: 15, 429: 5 });
  });

  test('right passwords neither use up the allowance nor refill it', async () => {
    const { email } = await signUp(site.visitor);
    await tally(5, () => site.visitor.signIn(email, 'guess'));
    expect(await tally(30, () => site.visitor.signIn(email))).toEqual({ 200: 30 });
    expect(await tally(6, () => site.visitor.signIn(email, 'guess'))).toEqual({ 401: 5, 429: 1 });
  });

  test('re-authentication has an allowance that strangers cannot use up', async () => {
    const { email, device } = await site.openClinic();
    await tally(20, () => site.visitor.signIn(email, 'guess'));
    expect(await tally(15, () => device.reauth())).toEqual({ 200: 15 });
    expect(await tally(20, () => device.reauth('guess'))).toEqual({ 403: 10, 429: 10 });
    expect(await outcomeOf(device.call('GET', '/sync'))).toBe('200');
  });

  test('the count survives a restart', async () => {
    const { email } = await signUp(site.visitor);
    await tally(10, () => site.visitor.signIn(email, 'guess'));
    await site.stop();
    await site.start();
    expect(await outcomeOf(site.visitor.signIn(email))).toBe('429 rate_limited');
  });

  test('an address can open only so many accounts an hour', async () => {
    for (let made = 0; made < TEST_POLICY.signUpsPerHour; made++) await signUp(site.visitor);
    await expect(signUp(site.visitor)).rejects.toThrow('429 rate_limited');
    site.time += HOUR_MS;
    await expect(signUp(site.visitor)).resolves.toBeDefined();
  });
});

test('behind a trusted proxy, each visitor has an allowance of their own', async () => {
  const site = await new Site().open({ trustProxy: ['loopback'] });
  const guess = (at) => from(site, `198.51.100.${at}, 192.0.2.1`).signIn(`${at}@example.com`);
  expect(await tally(16, guess)).toEqual({ 401: 15, 429: 1 });
  expect((await from(site, '192.0.2.2').signIn('ada@example.com')).status).toBe(401);
});

test('an IPv6 network counts as one address, and a mapped IPv4 address as itself', () => {
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:db8:0:1:ffff::2'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:2::1'));
  expect(networkOf('::ffff:192.0.2.1')).toBe('192.0.2.1');
});
