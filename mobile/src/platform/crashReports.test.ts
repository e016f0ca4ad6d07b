const mockCrashlytics = { getCrashlytics: jest.fn(() => 'instance'), recordError: jest.fn() };
const mockImport = jest.fn(() => mockCrashlytics);
jest.mock('@react-native-firebase/crashlytics', () => mockImport());

function reporterOfBuild({ reportsCrashes, inExpoGo = false }) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { reportsCrashes } } }));
  jest.doMock('expo', () => ({ isRunningInExpoGo: () => inExpoGo }));
  return require('./crashReports').crashReporter;
}

test('Firebase is imported only where it is linked, and then records what an error boundary caught', () => {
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
