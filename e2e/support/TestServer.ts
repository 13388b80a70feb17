import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { backup, restore, startServer } from '@clinic/server';

/** The real server, on a data folder of its own and a clock that a test can move. */
export class TestServer {
  private readonly folder = mkdtempSync(path.join(tmpdir(), 'clinic-e2e-'));
  private running;
  readonly dataDir = path.join(this.folder, 'data');
  clockAheadMs = 0;
  sentryDsn?: string;
  url = '';

  async start() {
    this.running = await startServer({
      dataDir: this.dataDir,
      sentryDsn: this.sentryDsn,
      port: this.url ? Number(new URL(this.url).port) : 0,
      webRoot: path.join(__dirname, '../../dist/web'),
      now: () => new Date(Date.now() + this.clockAheadMs),
    });
    this.url = this.running.url;
  }

  async stop() {
    await this.running.close();
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  async backUp() {
    await backup(this.dataDir, path.join(this.folder, 'backup'));
  }

  async restoreBackup() {
    await this.stop();
    await restore(path.join(this.folder, 'backup'), this.dataDir);
    await this.start();
  }

  async remove() {
    await this.stop();
    rmSync(this.folder, { recursive: true });
  }
}
