import type { Entry, PinSecret } from '@clinic/core';

import type { SecretStore } from '@/platform/ports';

/** One clinic's secrets on this device: the Owner's token and each person's PIN hash. */
export class Vault {
  private cachedToken: string | null = null;

  constructor(
    private readonly secrets: SecretStore,
    private readonly storeName: string,
  ) {}

  /** Read once, because the keychain refuses reads while the phone itself is locked. */
  async token(): Promise<string | null> {
    const stored = this.cachedToken ?? (await this.secrets.get(this.tokenKey()));
    return (this.cachedToken ??= stored);
  }

  async saveToken(token: string): Promise<void> {
    await this.secrets.set(this.tokenKey(), token);
    this.cachedToken = token;
  }

  async pinSecret(staffId: string): Promise<PinSecret | null> {
    const stored = await this.secrets.get(this.pinKey(staffId));
    return stored ? (JSON.parse(stored) as PinSecret) : null;
  }

  async savePinSecretsIn(entries: Entry[]): Promise<void> {
    for (const { type, record } of entries) {
      if (type !== 'staff') continue;
      const { pinHash, pinSalt, pinLength } = record;
      await this.secrets.set(
        this.pinKey(record.id),
        JSON.stringify({ pinHash, pinSalt, pinLength }),
      );
    }
  }

  async forgetToken(): Promise<void> {
    await this.secrets.remove(this.tokenKey());
    this.cachedToken = null;
  }

  async forgetPins(staffIds: string[]): Promise<void> {
    for (const staffId of staffIds) await this.secrets.remove(this.pinKey(staffId));
  }

  private tokenKey() {
    return `${this.storeName}.token`;
  }

  private pinKey(staffId: string) {
    return `${this.storeName}.pin.${staffId}`;
  }
}
