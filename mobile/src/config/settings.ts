import Constants from 'expo-constants';
import { Platform } from 'react-native';

function readApiUrl(): string {
  // A released browser build is served by the API itself.
  const url =
    Platform.OS === 'web'
      ? process.env.EXPO_PUBLIC_WEB_API_URL || window.location.origin
      : process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Kapitaso server.');
  return url.replace(/\/+$/, '');
}

export const API_URL = readApiUrl();

export const APP_VERSION = Constants.expoConfig?.version ?? '';
