import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { temporaryFolder } from './site';

export const HASHED_SCRIPT = `index-${'0a'.repeat(16)}.js`;
export const WEB_FILES = {
  'index.html': '<!doctype html><title>Clinic</title>',
  [HASHED_SCRIPT]: 'console.log("clinic");'.repeat(500),
};

export function someWebRoot() {
  const folder = temporaryFolder();
  for (const [name, text] of Object.entries(WEB_FILES))
    writeFileSync(path.join(folder, name), text);
  return folder;
}
