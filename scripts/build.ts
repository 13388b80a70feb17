// Builds dist/ (the server's command and the browser app) if its sources have changed.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';
import { globSync } from 'tinyglobby';

import { ROOT, expoExport } from './expo';

const DIST = path.join(ROOT, 'dist');
const WEB = path.join(DIST, 'web');
const STAMP = path.join(DIST, '.web-sources');

function webSourcesHash(): string {
  const files = globSync(['{core,mobile}/**', 'package-lock.json'], {
    cwd: ROOT,
    ignore: ['**/node_modules', '**/testing', '**/*.test.*', 'mobile/{ios,android}'],
  });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(readFileSync(path.join(ROOT, file)));
  return hash.digest('hex');
}

function buildServiceWorker(version: string) {
  const files = globSync(['_expo/**', 'assets/**/{Inter_,Ionicons,splash}*'], { cwd: WEB });
  buildSync({
    entryPoints: [path.join(ROOT, 'mobile/serviceWorker/index.ts')],
    outfile: path.join(WEB, 'serviceWorker.js'),
    define: { APP: JSON.stringify({ version, files: files.map((file) => `/${file}`) }) },
    bundle: true,
  });
}

buildSync({
  entryPoints: [path.join(ROOT, 'server/src/cli.ts')],
  outfile: path.join(DIST, 'cli.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: ['better-sqlite3', 'pg-native'],
  logLevel: 'error',
});

const sources = webSourcesHash();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.error('Building the browser app…');
  rmSync(STAMP, { force: true });
  expoExport(['web'], WEB);
  buildServiceWorker(sources);
  writeFileSync(STAMP, sources);
}
