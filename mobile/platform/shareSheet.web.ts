import type { ExportFormat } from '@clinic/core';

/** In a browser, the hand-over is a download. */
export async function openShareSheet(uri: string, { name }: ExportFormat): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
