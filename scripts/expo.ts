import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.join(__dirname, '..');

/** Bundles the app with no native SDK and no call to Expo's servers. */
export function expoExport(platforms: string[], outputFolder: string, ...flags: string[]): void {
  const chosen = platforms.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...chosen, '--output-dir', outputFolder, ...flags],
    {
      cwd: path.join(ROOT, 'mobile'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
      stdio: ['ignore', process.stderr, process.stderr],
    },
  );
}
