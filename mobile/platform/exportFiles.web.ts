import type { ExportFormat } from '@clinic/core';

import type { ExportFile } from './exportFiles';

/** When each file was made, by the way to discard it. They all end with the page. */
const held = new Map<() => void, number>();

export function createExportFile(format: ExportFormat): ExportFile {
  // The browser keeps blobs outside the page's memory, and moves large ones to disk.
  const parts: Blob[] = [];
  let uri = '';
  function discard() {
    URL.revokeObjectURL(uri);
    held.delete(discard);
  }
  held.set(discard, Date.now());
  return {
    ...format,
    append: (bytes) => void parts.push(new Blob([bytes])),
    finish() {
      if (!held.has(discard)) return null;
      uri = URL.createObjectURL(new Blob(parts.splice(0), { type: format.mimeType }));
      return uri;
    },
    discard,
  };
}

export function dropExportFiles(isDue: (createdAt: number) => boolean): void {
  for (const [discard, createdAt] of held) if (isDue(createdAt)) discard();
}
