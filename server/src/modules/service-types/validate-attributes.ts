import { z } from 'zod';
import { HttpError } from '../../http/http-error.js';
import type { AttributeValues, ServiceAttribute } from './service-type-schemas.js';

const datetimeValueSchema = z.union([z.iso.datetime({ offset: true, local: true }), z.iso.date()]);

/**
 * Returns the values to send to the city, or throws a 422 HttpError. Blank values are dropped, and
 * so are codes that `definitions` lacks, since the city may have removed them after the draft.
 */
export function validateAttributes(
  definitions: ServiceAttribute[],
  input: AttributeValues,
): AttributeValues {
  const inputByCode = new Map(Object.entries(input));
  const attributes: AttributeValues = {};
  const fields: Record<string, string> = {};

  for (const definition of definitions.filter(({ variable }) => variable)) {
    const values = [...new Set([inputByCode.get(definition.code) ?? []].flat())].filter(Boolean);
    const error = getAttributeError(definition, values);
    if (error) {
      fields[`attributes.${definition.code}`] = error;
    } else if (values[0]) {
      attributes[definition.code] = definition.datatype === 'multivaluelist' ? values : values[0];
    }
  }

  const errors = Object.entries(fields).map((entry) => entry.join(': '));
  if (errors.length > 0) {
    throw new HttpError(422, 'invalid_attributes', errors.join('; '), { fields });
  }
  return attributes;
}

function getAttributeError(definition: ServiceAttribute, values: string[]): string | null {
  const { datatype, required } = definition;
  if (values.length === 0) return required ? 'Required' : null;
  if (values.length > 1 && datatype !== 'multivaluelist') return 'Must have one value';

  switch (datatype) {
    case 'singlevaluelist':
    case 'multivaluelist': {
      const unknownKey = values.find(
        (value) => !definition.values.some(({ key }) => key === value),
      );
      return unknownKey ? `"${unknownKey}" is not a listed key` : null;
    }
    case 'number':
      return Number.isFinite(Number(values[0])) ? null : 'Must be a number';
    case 'datetime':
      return datetimeValueSchema.safeParse(values[0]).success ? null : 'Must be an ISO 8601 date';
    default:
      return null;
  }
}
