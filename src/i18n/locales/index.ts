import { en } from '@/i18n/locales/en';
import { es } from '@/i18n/locales/es';
import { fil } from '@/i18n/locales/fil';
import { zhHant } from '@/i18n/locales/zh-Hant';

export const RESOURCES = {
  en: { translation: en },
  es: { translation: es },
  'zh-Hant': { translation: zhHant },
  fil: { translation: fil },
};
