import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { build, stop } from 'esbuild';

import { version } from '../../package.json';
import { addChartWithMedia } from './testing/charts';
import { Client, openClinic } from './testing/client';
import { afterThisTest, temporaryFolder } from './testing/site';

const BUNDLE = path.join(__dirname, '../../.cache/cli-test/cli.js');

let bundledFiles, dataDir;
beforeAll(async () => {
  const { metafile } = await build({
    entryPoints: [path.join(__dirname, 'cli.ts')],
    outfile: BUNDLE,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
    metafile: true,
  }).finally(stop);
  bundledFiles = Object.keys(metafile.inputs);
});
beforeEach(() => void (dataDir = temporaryFolder()));

function launch(args, settings) {
  const env = { DATA_DIR: dataDir, PORT: '0', ...settings };
  const child = spawn(process.execPath, [BUNDLE, ...args], { env });
  const status = once(child, 'exit').then(([code]) => code);
  const end = (signal) => (child.kill(signal), status);
  afterThisTest(() => end('SIGKILL'));
  return { child, status, end };
}

async function run(args, settings) {
  const { child, status } = launch(args, settings);
  const [output, errors] = await Promise.all([text(child.stdout), text(child.stderr)]);
  return { output, errors, status: await status };
}

async function serve() {
  const { child, end } = launch(['serve']);
  const [line] = await once(child.stdout, 'data');
  return { url: String(line).match(/http:\S+/)[0], end };
}

const failure = (words) => ({ status: 1, errors: expect.stringMatching(`^.*${words}.*\n$`) });

test('the release holds neither the stand-in nor test code', () => {
  expect(bundledFiles.filter((file) => /server\/src\/(standIn|testing)/.test(file))).toEqual([]);
});

test('it gives its version and its help', async () => {
  expect(await run(['--version'])).toEqual({ status: 0, output: `${version}\n`, errors: '' });
  expect((await run(['--help'])).output).toMatch(
    /serve[^]*backup[^]*restore[^]*reset-password[^]*DATA_DIR/,
  );
  expect(await run(['backup'])).toMatchObject({
    status: 1,
    errors: expect.stringContaining('folder'),
  });
});

test('a bad setting or a busy port gets one clear line', async () => {
  const { port } = new URL((await serve()).url);
  expect(await run(['serve'], { PORT: 'eighty' })).toMatchObject(failure('PORT must be'));
  expect(await run(['serve'], { DATA_DIR: BUNDLE })).toMatchObject(failure("Can't use the folder"));
  expect(await run(['serve'], { PORT: port, DATA_DIR: temporaryFolder() })).toMatchObject(
    failure('port is in use'),
  );
});

test('an operator backs up a running server, restores after a crash, and resets a password', async () => {
  const first = await serve();
  const clinic = await openClinic(new Client(first));
  await addChartWithMedia(clinic);
  const { entries } = await clinic.device.pull();
  const folder = temporaryFolder();
  expect((await run(['backup', folder])).output).toContain('Media files: 3');
  await clinic.device.add(clinic.make.patient());

  expect(await run(['restore', folder])).toMatchObject(failure('A server is using'));
  await first.end('SIGKILL');
  expect(await run(['restore', folder])).toMatchObject({ status: 0 });

  const second = await serve();
  const { output } = await run(['reset-password', clinic.email]);
  const device = await new Client(second).signedIn(
    clinic.email,
    output.match(/password: (\S+)/)[1],
  );
  expect((await device.pull()).entries).toEqual(entries);
  expect(await second.end('SIGTERM')).toBe(0);
});
