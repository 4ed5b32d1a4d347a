import type { AttributeValues, ServiceType } from '@/domain/api-types';

interface AttributeAnswer {
  code: string;
  question: string;
  valueNames: string[];
}

/** The city closes anonymous parking reports as invalid. Names are matched because codes change. */
export function requiresReporterContact(service: ServiceType): boolean {
  return /illegal parking|parking enforcement|blocked driveway/i.test(service.name);
}

/** The answered attributes of `service`, with each list key replaced by its display name. */
export function getAttributeAnswers(
  service: ServiceType,
  answers: AttributeValues,
): AttributeAnswer[] {
  return service.attributes.flatMap(({ code, description, values }) => {
    const keys = [answers[code] ?? []].flat().filter(Boolean);
    const valueNames = keys.map((key) => values.find((value) => value.key === key)?.name ?? key);
    return keys.length > 0 ? { code, question: description, valueNames } : [];
  });
}
