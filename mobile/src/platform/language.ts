import type { Language } from '@kapitaso/contract/vocabulary';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export function deviceLanguage(): Language {
  const { languageCode } = getLocales()[0];
  return languageCode === 'fil' || languageCode === 'tl' ? 'fil' : 'en';
}

/** A browser's screen reader picks its voice from the page's language. */
export function declareLanguage(language: Language): void {
  if (Platform.OS === 'web') document.documentElement.lang = language;
}
