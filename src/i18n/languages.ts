import { getLocales } from 'expo-localization';

import type { Language } from '@/domain/api-types';

export const LANGUAGES: Language[] = ['en', 'es', 'zh-Hant', 'fil'];

/** Each in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'zh-Hant': '繁體中文',
  fil: 'Filipino',
};

const LANGUAGES_BY_DEVICE_CODE: Record<string, Language> = {
  en: 'en',
  es: 'es',
  zh: 'zh-Hant',
  yue: 'zh-Hant',
  fil: 'fil',
  tl: 'fil',
};

/** The first of the device's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  const languages = getLocales().map(
    ({ languageCode }) => LANGUAGES_BY_DEVICE_CODE[languageCode ?? ''],
  );
  return languages.find(Boolean) ?? 'en';
}
