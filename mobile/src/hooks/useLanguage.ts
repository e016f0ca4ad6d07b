import type { Language } from '@kapitaso/contract/vocabulary';

import { i18n } from '@/i18n/setup';
import { declareLanguage, deviceLanguage } from '@/platform/language';
import { usePreferences } from '@/stores/preferences';

function speak(chosen: Language | null): void {
  const language = chosen ?? deviceLanguage();
  void i18n.changeLanguage(language);
  declareLanguage(language);
}

/** Puts the strings in the preferred language, now and whenever that changes. */
export function followLanguage(): void {
  speak(usePreferences.getState().language);
  usePreferences.subscribe(
    (now, before) => now.language !== before.language && speak(now.language),
  );
}

export function useLanguage(): Language {
  return usePreferences(({ language }) => language) ?? deviceLanguage();
}
