import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, test } from '@playwright/test';

import { OWNER } from '../demo/SampleClinic';
import { App } from './support/App';
import { doTheMainJob } from './support/mainJob';

const ROOT = path.join(__dirname, '..');
const run = (cwd, program, ...args) =>
  execFileSync(program, args, { cwd, encoding: 'utf8', stdio: 'pipe' }).trim();

const SOURCES = {
  tarball: (folder) =>
    `./${run(ROOT, 'npm', 'pack', '--pack-destination', folder).split('\n').at(-1)}`,
  'git URL': () => `git+${pathToFileURL(ROOT)}`,
};

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from its ${name}, the command runs the main job and the operator's tasks`, async ({
    page,
  }) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'clinic-install-'));
    run(folder, 'npm', 'install', '--prefix', folder, sourceIn(folder));
    const command = path.join(folder, 'node_modules/.bin/clinic-photo-consent');
    expect(run(folder, command, '--help')).toContain('reset-password');

    const server = spawn(command, ['serve'], {
      cwd: folder,
      env: { PATH: process.env.PATH, PORT: '0' },
    });
    try {
      const [url] = String(await once(server.stdout, 'data')).match(/http:\/\/[\d.:]+\d/);
      await doTheMainJob(new App(page, url));
      run(folder, command, 'backup', 'saved');
      expect(run(folder, command, 'reset-password', OWNER.email)).toMatch(/password/i);
    } finally {
      server.kill();
      await once(server, 'exit');
    }
    expect(run(folder, command, 'restore', 'saved')).toMatch(/restored/i);
    rmSync(folder, { recursive: true });
  });
}
