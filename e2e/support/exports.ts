import { readFile } from 'node:fs/promises';

import { expect, type Download } from '@playwright/test';
import JSZip from 'jszip';

import type { App } from './App';

type PurposeLabel = 'Send to patient' | 'Internal' | 'Marketing';

/** The Export screen of one device, and every file that the device has handed over. */
export class Exports {
  readonly handedOver: Download[] = [];

  constructor(private readonly app: App) {
    app.page.on('download', (download) => this.handedOver.push(download));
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
