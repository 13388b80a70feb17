import { outcomeOf } from '../testing/client';
import { onEachStorage } from '../testing/site';
import { markRestored, resetPassword } from './maintenance';

onEachStorage((site) => {
  test('a reset lets a locked-out Owner in, and signs every device out', async () => {
    const { email, device } = await site.openClinic();
    for (let tries = 0; tries < 10; tries++) await site.visitor.signIn(email, 'forgotten');
    const password = await resetPassword(site.options, email.toUpperCase());
    expect(await outcomeOf(site.visitor.signIn(email, password))).toBe('200');
    expect(await outcomeOf(site.visitor.signIn(email))).toBe('401 wrong_credentials');
    expect(await outcomeOf(device.call('GET', '/sync'))).toBe('401 unauthorized');
    await expect(resetPassword(site.options, 'nobody@example.com')).rejects.toThrow('No Owner');
  });

  test('marking a restore ends every sign-in and voids every cursor', async () => {
    const { email, device, cursor } = await site.openClinic();
    await markRestored(site.options);
    await expect(device.pull(cursor)).rejects.toThrow('unauthorized');
    await expect((await site.visitor.signedIn(email)).pull(cursor)).rejects.toThrow(
      'server_restored',
    );
  });
});
