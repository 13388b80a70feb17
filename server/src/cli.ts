#!/usr/bin/env node
import { existsSync } from 'node:fs';
import path from 'node:path';

import { formatDateTime } from '@clinic/core';
import { Command } from 'commander';

import { version } from '../../package.json';
import { OperatorError, codeOf, reasonOf } from './errors';
import { backup } from './operator/backup';
import { markRestored, resetPassword } from './operator/maintenance';
import { restore } from './operator/restore';
import { serverSettings, storageSettings } from './operator/settings';
import { startServer } from './startServer';

const SETTINGS_HELP = `
Settings, from the environment:
  PORT          default 8080
  HOST          default 127.0.0.1
  DATA_DIR      default ./data
  DATABASE_URL  PostgreSQL, in place of the embedded database
  S3_ENDPOINT, S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY, S3_REGION
                an S3-compatible store, in place of media on disk
  TRUST_PROXY   the reverse proxy's address, such as loopback
  SENTRY_DSN    where the browser app sends crash reports; default nowhere
  LOG_LEVEL     default warn; info logs every request`;

const AFTER_RESTORE = 'Sign in again on every device, so that each sends what the backup lacks.';

function fail(error: unknown) {
  const speaksForItself = error instanceof OperatorError || codeOf(error);
  console.error(speaksForItself ? reasonOf(error) : error);
  process.exitCode = 1;
}

function embeddedStorage() {
  const storage = storageSettings(process.env);
  if (storage.databaseUrl) {
    throw new OperatorError(
      'DATABASE_URL is set. Back up with pg_dump; after pg_restore, run mark-restored.',
    );
  }
  if (storage.s3) console.log('Media is in S3, which this command leaves alone.');
  return storage;
}

async function serve() {
  const webRoot = path.join(__dirname, 'web');
  const server = await startServer({
    ...serverSettings(process.env),
    webRoot: existsSync(webRoot) ? webRoot : undefined,
    log: (line) => process.stderr.write(line),
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void server.close().catch(fail));
  }
  console.log(`Clinic Photo Consent is running at ${server.url}`);
}

const program = new Command('clinic-photo-consent')
  .description('The server of Clinic Photo Consent, with its browser app.')
  .version(version)
  .showHelpAfterError('Run with --help for the commands.')
  .addHelpText('after', SETTINGS_HELP);

program.command('serve').description('serve the API and the browser app').action(serve);

program
  .command('backup <folder>')
  .description('copy the data to a new folder; safe while serving')
  .action(async (folder: string) => {
    const { mediaFiles } = await backup(embeddedStorage().dataDir, folder);
    console.log(`Backed up to ${path.resolve(folder)}. Media files: ${mediaFiles}.`);
  });

program
  .command('restore <folder>')
  .description('go back to a backup; stop the server first')
  .action(async (folder: string) => {
    const { madeAt } = await restore(folder, embeddedStorage().dataDir);
    console.log(`Restored the backup of ${formatDateTime(madeAt)}.\n${AFTER_RESTORE}`);
  });

program
  .command('mark-restored')
  .description('finish a restore that another tool made, such as pg_restore')
  .action(async () => {
    await markRestored(storageSettings(process.env));
    console.log(AFTER_RESTORE);
  });

program
  .command('reset-password <email>')
  .description('give an Owner a new password and sign their devices out')
  .action(async (email: string) => {
    const password = await resetPassword(storageSettings(process.env), email);
    console.log(`New password: ${password}\nThe Owner can change it in Settings.`);
  });

program.parseAsync().catch(fail);
