import type {
  AttributeValues,
  ServiceAttribute,
  ServiceType,
} from '../service-types/service-type-schemas.js';

/** The model only chooses from lists. Free text, such as a license plate, is left to the user. */
export function getListAttributes(service: ServiceType): ServiceAttribute[] {
  return service.attributes.filter(
    ({ variable, datatype, values }) =>
      variable && datatype.endsWith('valuelist') && values.length > 0,
  );
}

/** Keeps the model's selections that are valid for `service`. */
export function toAttributeValues(
  service: ServiceType,
  selections: { code: string; key: string }[],
): AttributeValues {
  const attributeValues: AttributeValues = {};
  for (const { code, datatype, values } of getListAttributes(service)) {
    const keys = selections
      .filter((selection) => selection.code === code)
      .map(({ key }) => key)
      .filter((key) => values.some((value) => value.key === key));
    if (keys[0] === undefined) continue;
    attributeValues[code] = datatype === 'multivaluelist' ? [...new Set(keys)] : keys[0];
  }
  return attributeValues;
}
