import { differenceInMonths } from 'date-fns/differenceInMonths';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/domain/api-types';
import { getCurrentLanguage, i18n } from '@/i18n';

// Intl does the formatting because date-fns has no Filipino locale.
const LOCALES: Record<Language, string> = {
  en: 'en-US',
  es: 'es-US',
  'zh-Hant': 'zh-Hant',
  fil: 'fil',
};

const MONTHS_WITHOUT_YEAR = 6;

const FORMATS = {
  time: { hour: 'numeric', minute: '2-digit' },
  month: { year: 'numeric', month: 'short' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dayAndTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  dateAndTime: {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

function applyFormat(isoDate: string, format: keyof typeof FORMATS): string {
  const locale = LOCALES[getCurrentLanguage()];
  // parseISO reads a date without a time as local midnight; `new Date` would shift it a day back.
  return new Intl.DateTimeFormat(locale, FORMATS[format]).format(parseISO(isoDate));
}

export function formatDate(isoDate: string): string {
  return applyFormat(isoDate, 'date');
}

export function formatMonth(isoDate: string): string {
  return applyFormat(isoDate, 'month');
}

export function formatTime(isoDate: string): string {
  return applyFormat(isoDate, 'time');
}

export function formatDateTime(isoDate: string): string {
  if (isToday(isoDate)) return i18n.t('common.todayAt', { time: formatTime(isoDate) });
  const needsYear = differenceInMonths(Date.now(), isoDate) >= MONTHS_WITHOUT_YEAR;
  return applyFormat(isoDate, needsYear ? 'dateAndTime' : 'dayAndTime');
}
