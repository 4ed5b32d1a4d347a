import type { en } from '@/i18n/locales/en';

export type Translation = typeof en;

export type CityTerm = [en: string, es: string, zhHant: string, fil: string];
