// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/domain/api-types';
import { getDeviceLanguage } from '@/i18n/languages';
import { en } from '@/i18n/locales/en';
import { es } from '@/i18n/locales/es';
import { fil } from '@/i18n/locales/fil';
import { zhHant } from '@/i18n/locales/zh-Hant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    es: { translation: es },
    'zh-Hant': { translation: zhHant },
    fil: { translation: fil },
  },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getCurrentLanguage(): Language {
  return i18n.language as Language;
}
