import type { Contact } from '@/domain/api-types';
import { joinDetails } from '@/domain/text';
import { translateCityTerm } from '@/i18n/city-terms';
import { formatDistrict } from '@/i18n/format-address';

export function formatContactRole({ role, district }: Contact): string {
  return joinDetails([translateCityTerm(role), formatDistrict(district)]);
}
