import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, describe, expect, test } from 'vitest';

const SERVER = { EXPO_PUBLIC_API_URL: 'https://kapitaso.example' };
const CONFIG = [
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'plugins',
  'modules',
  'assets/brand',
];

// A copy, inside the repository so that it finds the libraries.
await mkdir('.cache', { recursive: true });
const app = await mkdtemp(resolve('.cache/native-'));
afterAll(() => rm(app, { recursive: true }));
await Promise.all(
  CONFIG.map((name) => cp(join('mobile', name), join(app, name), { recursive: true })),
);

async function run(tool: string, command: string, settings = {}) {
  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: '1',
    ...settings,
  };
  const args = [createRequire(import.meta.url).resolve(`expo/bin/${tool}`), ...command.split(' ')];
  return (await promisify(execFile)(process.execPath, args, { cwd: app, env })).stdout;
}

const expo = (command: string, settings = {}) => run('cli', command, settings);
const linked = (command: string, settings = {}) =>
  run('autolinking', `${command} --json`, settings).then(JSON.parse);

await expo('prebuild --no-install', SERVER);
const generated = (path: string) => readFile(join(app, path), 'utf8');
const manifest = await generated('android/app/src/main/AndroidManifest.xml');
const plist = (await generated('ios/Kapitaso/Info.plist')).replace(/>\s+</g, '><');
const all = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, part]) => part).sort();
const REASONS = /(NS\w+UsageDescription)/g;

describe('Android', () => {
  test('asks for no background location, microphone or motion', () => {
    expect(all(manifest, /android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('copies nothing to the cloud or to another phone', async () => {
    expect(manifest).toContain('android:allowBackup="false"');
    const name = manifest.match(/android:dataExtractionRules="@(xml\/\w+)"/)?.[1];
    const rules = await generated(`android/app/src/main/res/${name}.xml`);
    for (const way of ['cloud-backup', 'device-transfer']) {
      expect(all(rules.split(way)[1], /<exclude domain="(\w+)" path="\."/g)).toEqual([
        'database',
        'external',
        'file',
        'root',
        'sharedpref',
      ]);
    }
  });

  test('opens shared pages and sign-in links, and leaves a poster to the browser', () => {
    const filter = manifest.match(
      /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s,
    )[0];
    expect(filter).toContain('android:host="kapitaso.example" android:pathPrefix="/app/"');
    const shared = new RegExp(`^${filter.match(/pathPattern="(.*?)"/)[1]}$`);
    expect(`/d/${crypto.randomUUID()}`).toMatch(shared);
    expect(`/d/${crypto.randomUUID()}/poster.pdf`).not.toMatch(shared);
  });
});

describe('iOS', () => {
  test('asks for the camera, photos and location in use alone, in both languages', async () => {
    const reasons = [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ];
    expect(all(plist, REASONS)).toEqual(reasons);
    expect(plist).toContain('Only a pin you confirm is shared.');
    expect(plist).not.toContain('UIBackgroundModes');
    const filipino = await generated('ios/Kapitaso/Supporting/fil.lproj/InfoPlist.strings');
    expect(all(filipino, REASONS)).toEqual(reasons);
  });

  test('keeps the stores out of backups, and links the module that does so for photos', async () => {
    expect(plist).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
    const { modules } = await linked('resolve --platform apple');
    expect(JSON.stringify(modules)).toContain('BackupExclusionModule');
  });

  test('has its app links, and may ask which map apps are installed', async () => {
    expect(await generated('ios/Kapitaso/Kapitaso.entitlements')).toContain(
      'applinks:kapitaso.example',
    );
    const schemes = plist.match(/LSApplicationQueriesSchemes<\/key><array>(.*?)<\/array>/)[1];
    expect(all(schemes, /<string>(\w+)/g)).toEqual(['comgooglemaps', 'maps', 'waze']);
  });
});

test('Firebase is set up and linked only with its files', async () => {
  const firebaseIn = async (settings) =>
    Object.keys(
      (await linked('react-native-config --platform android', settings)).dependencies,
    ).filter((name) => name.includes('firebase'));
  expect(await generated('android/app/build.gradle')).not.toMatch(/firebase|google-services/i);
  expect(await generated('ios/Kapitaso/AppDelegate.swift')).not.toContain('Firebase');
  expect(await firebaseIn({})).toEqual([]);

  const files = { GOOGLE_SERVICES_JSON: './google-services.json' };
  const firebase = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
  expect(await firebaseIn(files)).toEqual(firebase);
  expect(JSON.parse(await expo('config --json', files))).toMatchObject({
    plugins: expect.arrayContaining(firebase),
    extra: { reportsCrashes: true },
  });
});

test.each([
  ['android', SERVER, 'ANDROID_MAPS_KEY'],
  ['ios', {}, 'EXPO_PUBLIC_API_URL'],
  ['ios', { EXPO_PUBLIC_API_URL: 'http://kapitaso.example' }, 'EXPO_PUBLIC_API_URL'],
])('a release build for %s with %j stops, and names %s', async (platform, settings, name) => {
  const bundling = `export:embed --platform ${platform} --dev false --bundle-output main.js`;
  await expect(expo(bundling, settings)).rejects.toThrow(`needs ${name}`);
});
