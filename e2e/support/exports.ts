import { readFile } from 'node:fs/promises';

import { expect, type Download } from '@playwright/test';
import JSZip from 'jszip';

import type { SampleClinic } from '../../demo/SampleClinic';
import type { App } from './App';

type PurposeLabel = 'Send to patient' | 'Internal' | 'Marketing';

/** A patient who has agreed to every purpose, with a visit yesterday. */
export async function addConsentingPatient(
  clinic: SampleClinic,
  shots: Parameters<SampleClinic['addVisit']>[2],
) {
  const patient = await clinic.addPatient();
  const consent = await clinic.addConsent(patient, ['patient_share', 'training', 'marketing']);
  return { patient, consent, photos: await clinic.addVisit(patient, 1, shots) };
}

/** Keeps the matching requests waiting. Returns the way to let them through. */
export async function hold(app: App, urls: string): Promise<() => void> {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await app.page.route(urls, (route) => released.then(() => route.continue()));
  return release;
}

/** The Export screen of one device, and every file that the device has handed over. */
export class Exporter {
  readonly handedOver: Download[] = [];

  constructor(private readonly app: App) {
    app.page.on('download', (download) => this.handedOver.push(download));
  }

  /** From a fresh install. */
  static async joinAndSelectAll(app: App, purpose: PurposeLabel) {
    const screen = new Exporter(app);
    await app.join();
    await app.openPatient();
    await screen.selectAllFor(purpose);
    return screen;
  }

  photos(name?: string | RegExp) {
    return this.app.page.getByRole('checkbox', { name });
  }

  purpose(name: PurposeLabel) {
    return this.app.page.getByRole('radio', { name });
  }

  get watermark() {
    return this.app.page.getByRole('switch', { name: 'Watermark' });
  }

  get button() {
    return this.app.button(/^Export( \d+ photos?)?$/);
  }

  /** From the patient's page. */
  async selectAllFor(purpose: PurposeLabel) {
    await this.app.tap('Export', 'Select all');
    await this.purpose(purpose).click();
  }

  async expectAllBlocked(reason: string, count: number) {
    await expect(this.photos(`blocked: ${reason}`)).toHaveCount(count);
    await expect(this.photos()).toHaveCount(count);
    await expect(this.app.text(`Blocked: ${reason}`)).toBeVisible();
    await expect(this.button).toBeDisabled();
  }

  async expectNothingLeft(clinic: SampleClinic) {
    expect(this.handedOver).toEqual([]);
    expect(await clinic.stored('exportLog')).toEqual([]);
    expect(Object.values(await this.app.storedText()).join()).not.toContain('blockedCount');
  }

  /** Starts an export whose originals don't arrive until the returned function is called. */
  async startAndStall() {
    const release = await hold(this.app, '**/*.photo.jpg');
    await this.button.click();
    await expect(this.app.text(/^Fetching original/)).toBeVisible();
    return release;
  }

  /** Presses the buttons, and opens the file that results. */
  async export(...confirmations: string[]) {
    const arriving = this.app.page.waitForEvent('download', { timeout: 100_000 });
    await this.button.click();
    await this.app.tap(...confirmations);
    const download = await arriving;
    await expect(this.app.heading('Handed to the share sheet')).toBeVisible();

    const name = download.suggestedFilename();
    const bytes = await readFile(await download.path());
    if (!name.endsWith('.zip')) return { name, bytes, jpegs: [{ name, bytes }] };
    const { files } = await JSZip.loadAsync(bytes, { checkCRC32: true });
    const jpegs = await Promise.all(
      Object.values(files).map(async (file) => ({
        name: file.name,
        bytes: await file.async('nodebuffer'),
      })),
    );
    return { name, bytes, jpegs };
  }
}
