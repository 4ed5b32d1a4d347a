import type { en } from '@/i18n/locales/en';

export type Translation = typeof en;
