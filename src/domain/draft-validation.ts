import limits from '@/data/input-limits.json';
import type { AttributeValues, ServiceAttribute, ServiceType } from '@/domain/api-types';
import { isInsideCity } from '@/domain/city-boundary';
import type { DraftLocation } from '@/domain/location';
import { countCharacters } from '@/domain/text';
import type { UnsentReport } from '@/domain/unsent-report';

type LocationError = 'pin_missing' | 'pin_unconfirmed' | 'outside_city';
type DescriptionError = 'description_missing' | 'description_too_short' | 'description_too_long';

type DraftError =
  | LocationError
  | DescriptionError
  | 'fields_missing'
  | 'category_missing'
  | 'attribute_missing'
  | 'photo_missing';

export function validateLocation(location: DraftLocation | null): LocationError | null {
  if (!location) return 'pin_missing';
  if (!isInsideCity(location)) return 'outside_city';
  return location.source === 'unconfirmed' ? 'pin_unconfirmed' : null;
}

export function validateDescription(description: string): DescriptionError | null {
  const characterCount = countCharacters(description);
  if (characterCount === 0) return 'description_missing';
  if (characterCount < limits.descriptionMinLength) return 'description_too_short';
  return characterCount > limits.descriptionMaxLength ? 'description_too_long' : null;
}

export function findMissingAttribute(
  service: ServiceType,
  values: AttributeValues,
): ServiceAttribute | undefined {
  return service.attributes.find(({ code, required, variable }) => {
    const value = values[code] ?? '';
    const isEmpty = typeof value === 'string' ? value.trim() === '' : value.length === 0;
    return required && variable && isEmpty;
  });
}

function validateFields(draft: UnsentReport, service: ServiceType | undefined): DraftError | null {
  const descriptionError = validateDescription(draft.description);
  if (!service) {
    return descriptionError === 'description_missing' ? 'fields_missing' : 'category_missing';
  }
  return findMissingAttribute(service, draft.attributes) ? 'attribute_missing' : descriptionError;
}

/** The first reason why `draft` cannot be submitted. `service` is its category's definition. */
export function validateDraft(
  draft: UnsentReport,
  service: ServiceType | undefined,
): DraftError | null {
  const photoError = draft.status === 'draft' ? 'photo_missing' : null;
  return validateLocation(draft.location) ?? validateFields(draft, service) ?? photoError;
}
