import { expect, type Page } from '@playwright/test';

import { OWNER } from '../../demo/SampleClinic';

type Person = { name: string; pin: string };

/** One device, used as a person would use it. */
export class App {
  readonly uncaught: string[] = [];

  constructor(
    readonly page: Page,
    readonly url: string,
  ) {
    page.on('pageerror', ({ message, stack }) => this.uncaught.push(stack || message));
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  heading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Visible text only: screens lower in the stack stay in the page. */
  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  field(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async tap(...names: (string | RegExp)[]) {
    for (const name of names) await this.button(name).click();
  }

  async tab(name: string) {
    await this.page.getByRole('tab', { name }).last().click();
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  async signIn({ email, password }: { email: string; password: string } = OWNER) {
    await this.fill({ 'E-mail': email, Password: password });
    await this.tap('Sign in');
  }

  async createAccount(email = OWNER.email) {
    await this.page.goto(this.url);
    await this.tap('Set up a new clinic');
    await this.fill({
      'E-mail': email,
      Password: OWNER.password,
      'Repeat password': OWNER.password,
    });
    await this.tap('Create account');
  }

  /** From a fresh install to the subscription gate of a new clinic. */
  async createClinic(email?: string) {
    await this.createAccount(email);
    await this.tap('Country: Choose');
    await this.fill({ 'Search countries': 'uk' });
    await this.tap('United Kingdom');
    await this.fill({
      'Clinic name': 'Juniper Skin Clinic',
      'Your name': OWNER.name,
      'New PIN': OWNER.pin,
      'Repeat PIN': OWNER.pin,
    });
    await this.tap('Create clinic');
  }

  async enterPin({ name, pin }: Person = OWNER) {
    await this.page.getByRole('radio', { name }).click();
    await this.tap(...pin);
  }

  async unlock(person: Person = OWNER) {
    await this.enterPin(person);
    await expect(this.heading('Patients')).toBeVisible();
  }

  /** From a fresh install to the Patients tab of a clinic that exists. */
  async join(person: Person = OWNER) {
    await this.page.goto(this.url);
    await this.signIn();
    await this.unlock(person);
  }

  async lock() {
    await this.tap(/lock or change user/);
  }

  async openPatient(name = 'Maya Lindqvist') {
    await this.page.getByRole('button').filter({ hasText: name }).click();
    await expect(this.heading(name)).toBeVisible();
  }

  async fillPatient(first: string, last: string, [day, month, year] = ['14', '3', '1986']) {
    await this.fill({ 'First name': first, 'Last name': last, Day: day, Month: month, Year: year });
  }

  async addPatient(first = 'Maya', last = 'Lindqvist') {
    await this.tap('Add patient');
    await this.fillPatient(first, last);
    await this.tap('Done');
    await expect(this.heading(`${first} ${last}`)).toBeVisible();
  }

  async reauthenticate(password = OWNER.password) {
    await this.fill({ 'Owner’s password': password });
    await this.tap('Continue');
  }

  async openSettings() {
    await this.tab('Settings');
    await this.reauthenticate();
    await expect(this.heading('Settings')).toBeVisible();
  }

  async setOffline(offline: boolean) {
    await this.page.context().setOffline(offline);
  }

  /** The browser's word that the network is back, which starts a sync without a 30 s wait. */
  async reconnect() {
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** Headless Chromium never hides a page, so this says what a browser would. */
  async leaveAndReturn() {
    for (const value of ['hidden', 'visible']) {
      await this.page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
      }, value);
    }
  }

  async allStoredText() {
    return Object.values(await this.storedText()).join();
  }

  /** Each IndexedDB database's keys and text values, by its name. */
  storedText(): Promise<Record<string, string>> {
    return this.page.evaluate(async () => {
      const result = <T>(request: IDBRequest<T>) =>
        new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const texts: Record<string, string> = {};
      for (const { name = '' } of await indexedDB.databases()) {
        const database = await result(indexedDB.open(name));
        texts[name] = '';
        for (const table of database.objectStoreNames) {
          const store = database.transaction(table).objectStore(table);
          texts[name] += (
            await Promise.all([result(store.getAllKeys()), result(store.getAll())])
          ).join('\n');
        }
        database.close();
      }
      return texts;
    });
  }
}
