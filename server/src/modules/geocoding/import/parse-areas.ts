import { z } from 'zod';
import type { Polygons, StreetIndex } from '../street-index.js';
import { cityPositionSchema } from './city-position.js';

const ringSchema = z
  .array(cityPositionSchema)
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), 'The ring is not closed');

const polygonSchema = z.array(ringSchema).min(1);

const geometrySchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
  ])
  .transform(({ type, coordinates }) => (type === 'Polygon' ? [coordinates] : coordinates));

export function parseNeighborhoods(geoJsonText: string): StreetIndex['neighborhoods'] {
  const propertiesSchema = z.object({ nhood: z.string().trim().min(1) });
  return parseFeatures(geoJsonText, propertiesSchema).map(({ properties, geometry }) => ({
    name: properties.nhood,
    polygons: geometry,
  }));
}

export function parseDistricts(geoJsonText: string): StreetIndex['districts'] {
  const propertiesSchema = z.object({ sup_dist_num: z.coerce.number().int().positive() });
  return parseFeatures(geoJsonText, propertiesSchema).map(({ properties, geometry }) => ({
    number: properties.sup_dist_num,
    polygons: geometry,
  }));
}

function parseFeatures<Properties>(
  geoJsonText: string,
  propertiesSchema: z.ZodType<Properties>,
): { properties: Properties; geometry: Polygons }[] {
  const featureSchema = z.object({ properties: propertiesSchema, geometry: geometrySchema });
  const collectionSchema = z.object({ features: z.array(featureSchema).min(1) });
  const result = collectionSchema.safeParse(JSON.parse(geoJsonText));
  if (result.success) return result.data.features;
  const [issue] = result.error.issues;
  throw new Error(`Invalid GeoJSON at /${issue?.path.join('/')}: ${issue?.message}`);
}
