import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { Platform } from 'react-native';

const mockCrashlytics = { getCrashlytics: jest.fn(() => 'instance'), recordError: jest.fn() };
const mockImport = jest.fn(() => mockCrashlytics);
jest.mock('@react-native-firebase/crashlytics', () => mockImport());

function reporterOfBuild({ reportsCrashes, inExpoGo = false }) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { reportsCrashes } } }));
  jest.doMock('expo', () => ({ isRunningInExpoGo: () => inExpoGo }));
  return require('./crashReports').crashReporter;
}

const platform = Platform.OS;

function linkedFirebase(googleFile) {
  const config = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'react-native-config', '--json', '-p', platform],
    {
      cwd: join(__dirname, '../..'),
      env: { ...process.env, GOOGLE_SERVICES_JSON: googleFile, GOOGLE_SERVICES_PLIST: googleFile },
    },
  );
  return Object.keys(JSON.parse(config).dependencies).filter((name) => name.includes('firebase'));
}

test('Firebase is linked only into a build that names its files', () => {
  expect(linkedFirebase('')).toEqual([]);
  expect(linkedFirebase('google-file')).toEqual([
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
  ]);
});

test('it is imported only there, and then records what an error boundary caught', () => {
  expect(reporterOfBuild({ reportsCrashes: false })).toBeNull();
  expect(reporterOfBuild({ reportsCrashes: true, inExpoGo: true })).toBeNull();
  expect(mockImport).not.toHaveBeenCalled();

  const reporter = reporterOfBuild({ reportsCrashes: true });
  reporter.start();
  expect(mockCrashlytics.getCrashlytics).toHaveBeenCalled();
  const error = new Error('A screen fell over.');
  reporter.record(error);
  expect(mockCrashlytics.recordError).toHaveBeenCalledWith('instance', error);
});
