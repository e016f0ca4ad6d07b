// Autolinking takes every installed library. Firebase is left out of a build that has no Google
// files, and so none of the native set-up that app.config.ts adds for it.
const reportsCrashes = process.env.GOOGLE_SERVICES_JSON || process.env.GOOGLE_SERVICES_PLIST;
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: reportsCrashes
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
