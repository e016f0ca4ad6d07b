import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { oneLanguage, type OneLanguage } from './pairs';
import * as strings from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: OneLanguage<typeof strings> };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: {
    en: { translation: oneLanguage(strings, 0) },
    fil: { translation: oneLanguage(strings, 1) },
  },
  // React shows strings as text; escaping them here would print the entities.
  interpolation: { escapeValue: false },
});
