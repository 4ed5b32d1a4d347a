import type { Language } from '@/domain/api-types';
import { getCurrentLanguage } from '@/i18n';
import { CONTACT_ROLES } from '@/i18n/locales/contact-roles';
import { SERVICE_TERMS } from '@/i18n/locales/service-terms';

type TermTranslations = Record<Exclude<Language, 'en'>, string>;

const TRANSLATIONS = new Map<string, TermTranslations>(
  [...SERVICE_TERMS, ...CONTACT_ROLES].map(([en, es, zhHant, fil]) => [
    en.toLowerCase(),
    { es, 'zh-Hant': zhHant, fil },
  ]),
);

/**
 * Translates text that the city publishes in English only: a category, an attribute, or a contact's
 * role. Unknown text stays in English.
 */
export function translateCityTerm(englishTerm: string): string {
  const language = getCurrentLanguage();
  if (language === 'en') return englishTerm;
  return TRANSLATIONS.get(englishTerm.toLowerCase())?.[language] ?? englishTerm;
}
