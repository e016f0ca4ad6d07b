import type { Language } from '@kapitaso/contract/vocabulary';

import { i18n } from '@/i18n/setup';
import { declareLanguage, deviceLanguage } from '@/platform/language';
import { prefer, usePreferences } from '@/stores/preferences';

export function applyLanguage(): void {
  const language = usePreferences.getState().language ?? deviceLanguage();
  void i18n.changeLanguage(language);
  declareLanguage(language);
}

function chooseLanguage(language: Language): void {
  prefer({ language });
  applyLanguage();
}

export function useLanguage(): [Language, (language: Language) => void] {
  return [usePreferences(({ language }) => language) ?? deviceLanguage(), chooseLanguage];
}
