import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { globSync } from 'tinyglobby';

const ROOT = path.join(__dirname, '../..');
const PROJECT = path.join(ROOT, '.cache/native-projects');

// Android grants these at install, and never asks the user.
const NEVER_ASKED = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'VIBRATE',
];

const read = (pattern, cwd = PROJECT) =>
  globSync(pattern, { cwd, absolute: true })
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');

beforeAll(() => {
  rmSync(PROJECT, { recursive: true, force: true });
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins/withMediaOutOfBackup.js']) {
    cpSync(path.join(ROOT, 'mobile', entry), path.join(PROJECT, entry), { recursive: true });
  }
  // This writes the projects' text from Expo's bundled template. It needs no native SDK.
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: PROJECT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(PROJECT, { recursive: true }));

test('on Android the camera is the only permission asked for, libraries’ manifests included', () => {
  const manifests =
    read('android/app/src/main/AndroidManifest.xml') +
    read('{,mobile/}node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', ROOT);
  const declared = [
    ...manifests.matchAll(/<uses-permission[^>]*?android:name="[\w.]*\.(\w+)"[^>]*>/g),
  ];
  const removed = declared
    .filter(([tag]) => tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  const asked = declared
    .map(([, name]) => name)
    .filter((name) => ![...removed, ...NEVER_ASKED].includes(name));
  expect(manifests).toContain('DETECT_SCREEN_CAPTURE');
  expect(new Set(asked)).toEqual(new Set(['CAMERA']));
});

test('Android makes no backup of the app, and its release build allows no plain HTTP', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain(
    'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
  );
  expect(manifest).not.toContain('usesCleartextTraffic="true"');
});

test('iOS has strings for the camera, the microphone and Save Image, and no others', () => {
  expect(
    read('ios/*/Info.plist')
      .match(/NS\w+UsageDescription/g)
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

test('iOS leaves the media folder out of backups as the app launches', () => {
  expect(read('ios/*/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^{]*\{\s+var mediaFolder[^}]*"media"[^}]*isExcludedFromBackup = true/,
  );
});

test('both projects get the icon and the splash', () => {
  for (const pattern of [
    'ios/**/AppIcon.appiconset/*.png',
    'ios/**/SplashScreen*.imageset/*.png',
    'android/**/ic_launcher_foreground.*',
    'android/**/splashscreen_logo.*',
  ]) {
    expect(globSync(pattern, { cwd: PROJECT })).not.toEqual([]);
  }
});
