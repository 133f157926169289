import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ENGLISH_RESOURCES } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: ENGLISH_RESOURCES },
  lng: getLocales()[0].languageTag,
  supportedLngs: ['en'],
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Strings are rendered as native text, never as markup.
  interpolation: { escapeValue: false },
});
