import type { ConfigPlugin } from 'expo/config-plugins';

interface ReleaseSettings {
  apiUrl?: string;
  androidMapsKey?: string;
}

/** The commands that bundle the script into an app. Gradle, Xcode and EAS all run the first. */
const EMBEDDING = ['export:embed', 'run:android', 'run:ios'];

const commandHas = (words: string[]): boolean => words.some((word) => process.argv.includes(word));

/** Stops a release build that would have no server or no map. */
const withReleaseSettings: ConfigPlugin<ReleaseSettings> = (config, { apiUrl, androidMapsKey }) => {
  if (process.env.NODE_ENV !== 'production' || !commandHas(EMBEDDING)) return config;
  // Phones refuse plain HTTP in a release build.
  if (!apiUrl?.startsWith('https://'))
    throw new Error('A release build needs EXPO_PUBLIC_API_URL: the server’s https:// address.');
  if (!androidMapsKey && commandHas(['android', 'run:android']))
    throw new Error('A release build for Android needs ANDROID_MAPS_KEY: a Google Maps key.');
  return config;
};

export default withReleaseSettings;
