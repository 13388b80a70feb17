import { DAY_MS, GRANT_LIFE_MS, MINUTE_MS, TOKEN_LIFE_MS, signedInSchema } from '@clinic/core';

import { PASSWORD, outcomeOf, signUp } from '../testing/client';
import { create } from '../testing/records';
import { onEachStorage } from '../testing/site';

const changePassword = (client, newPassword) =>
  outcomeOf(client.call('POST', '/auth/owner/password', { newPassword }));

onEachStorage((site) => {
  const signUpAs = (email, password) =>
    outcomeOf(site.visitor.call('POST', '/auth/owner/sign-up', { email, password }));
  const inFuture = (ms) => new Date(site.time + ms).toISOString();

  test('signing up gives a token and a grant, and no clinic yet', async () => {
    const { account, device } = await signUp(site.visitor);
    expect(signedInSchema.parse(account)).toMatchObject({
      clinicId: null,
      expiresAt: inFuture(TOKEN_LIFE_MS),
      grantExpiresAt: inFuture(GRANT_LIFE_MS),
      serverTime: inFuture(0),
    });
    expect(await outcomeOf(device.call('GET', '/sync'))).toBe('403 no_clinic');
  });

  test('an address has one account, however it is typed and however quickly', async () => {
    const typings = ['ada@example.com', ' Ada@Example.com ', 'ADA@EXAMPLE.COM'];
    const outcomes = await Promise.all(typings.map((email) => signUpAs(email, PASSWORD)));
    expect(outcomes.sort()).toEqual(['200', '409 email_taken', '409 email_taken']);
  });

  test('a short password is refused, and an accent matches however it is encoded', async () => {
    expect(await signUpAs('ada@example.com', 'too short')).toBe('400 invalid_request');
    await signUpAs('ada@example.com', 'caf\u00e9 au lait');
    expect(await outcomeOf(site.visitor.signIn('ada@example.com', 'cafe\u0301 au lait'))).toBe(
      '200',
    );
  });

  test('a second device learns the clinic; a wrong password reveals no account', async () => {
    const { email, make } = await site.openClinic();
    expect((await site.visitor.signIn(email)).body.clinicId).toBe(make.newClinic.clinic.id);
    const wrong = await site.visitor.signIn(email, 'not the password');
    expect(await outcomeOf(wrong)).toBe('401 wrong_credentials');
    expect((await site.visitor.signIn('nobody@example.com')).body).toEqual(wrong.body);
  });

  test('no password, token or grant is stored as it is', async () => {
    const { account } = await site.openClinic();
    const stored = await site.contents();
    expect(stored).toContain(account.ownerId);
    for (const secret of [PASSWORD, account.token, account.grant])
      expect(stored).not.toContain(secret);
  });

  test('a token lasts 30 days from its last use, and ends when it said it would', async () => {
    const { device } = await site.openClinic();
    site.time += TOKEN_LIFE_MS - 1;
    expect((await device.pull()).tokenExpiresAt).toBe(inFuture(TOKEN_LIFE_MS));
    site.time += 29 * DAY_MS;
    await device.pull();
    site.time += MINUTE_MS;
    site.time = Date.parse((await device.push([])).tokenExpiresAt);
    expect(await outcomeOf(device.call('GET', '/sync'))).toBe('401 unauthorized');
  });

  test('a poll writes nothing', async () => {
    const { device, cursor } = await site.openClinic();
    const before = await site.contents();
    site.time += MINUTE_MS;
    await device.pull(cursor);
    expect(await site.contents()).toBe(before);
  });

  test('a grant needs the password, lasts five minutes and works with its own token only', async () => {
    const { device, email, make } = await site.openClinic();
    expect(await outcomeOf(device.reauth('1234'))).toBe('403 wrong_password');
    const { grant } = (await device.reauth()).body;
    const addStaff = (client) => client.withGrant(grant).verdicts(create(make.staff()));

    expect(await addStaff(await site.visitor.signedIn(email))).toEqual(['reauth_required']);
    site.time += GRANT_LIFE_MS - 1;
    expect(await addStaff(device)).toEqual(['ok']);
    site.time += 1;
    expect(await addStaff(device)).toEqual(['reauth_required']);
  });

  test('a password change needs the grant and ends the other sign-ins', async () => {
    const { device, owner, email } = await site.openClinic();
    const [second, neighbour] = [await site.visitor.signedIn(email), await site.openClinic()];
    expect(await changePassword(device, 'a new password')).toBe('403 reauth_required');
    expect(await changePassword(owner, 'a new password')).toBe('204');

    const pulls = [device, second, neighbour.device].map((client) => client.call('GET', '/sync'));
    expect(await Promise.all(pulls.map(outcomeOf))).toEqual(['200', '401 unauthorized', '200']);
    expect(await outcomeOf(site.visitor.signIn(email))).toBe('401 wrong_credentials');
    expect(await outcomeOf(site.visitor.signIn(email, 'a new password'))).toBe('200');
  });

  test('no sign-in that races a password change outlives it', async () => {
    const { owner, email } = await site.openClinic();
    const racing = Array.from({ length: 8 }, () => site.visitor.signedIn(email));
    await changePassword(owner, 'a new password');
    for (const device of await Promise.all(racing)) {
      expect(await outcomeOf(device.call('GET', '/sync'))).toBe('401 unauthorized');
    }
  });

  test('signing out ends that sign-in alone', async () => {
    const { device, email } = await site.openClinic();
    const second = await site.visitor.signedIn(email);
    expect(await outcomeOf(device.call('POST', '/auth/owner/sign-out'))).toBe('204');
    expect(await outcomeOf(device.call('GET', '/sync'))).toBe('401 unauthorized');
    expect(await outcomeOf(second.call('GET', '/sync'))).toBe('200');
  });

  test.each(['application/json', 'application/x-www-form-urlencoded'])(
    'signing out works when the HTTP client labels its empty body %s',
    async (type) => {
      const labelled = (await site.openClinic()).device.with({ 'content-type': type });
      expect(await outcomeOf(labelled.call('POST', '/auth/owner/sign-out'))).toBe('204');
    },
  );
});
