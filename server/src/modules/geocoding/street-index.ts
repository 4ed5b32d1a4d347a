import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const FILE_NAME = 'street-index.json';

/** [lng, lat], as in GeoJSON. */
const positionSchema = z.tuple([z.number(), z.number()]);

/** The house numbers at a segment's first and last point, in that order. */
const addressRangeSchema = z.tuple([z.int(), z.int()]);

/** A street's centerline between two intersections. Left and right face along `points`. */
const streetSegmentSchema = z.object({
  name: z.string(),
  points: z.array(positionSchema).min(2),
  leftRange: addressRangeSchema.nullable(),
  rightRange: addressRangeSchema.nullable(),
});

/** The coordinates of a GeoJSON MultiPolygon. */
const polygonsSchema = z.array(z.array(z.array(positionSchema)));

const streetIndexSchema = z.object({
  segments: z.array(streetSegmentSchema).min(1),
  neighborhoods: z.array(z.object({ name: z.string(), polygons: polygonsSchema })).min(1),
  districts: z.array(z.object({ number: z.int(), polygons: polygonsSchema })).min(1),
});

export type Position = z.infer<typeof positionSchema>;
export type AddressRange = z.infer<typeof addressRangeSchema>;
export type StreetSegment = z.infer<typeof streetSegmentSchema>;
export type Polygons = z.infer<typeof polygonsSchema>;
export type StreetIndex = z.infer<typeof streetIndexSchema>;

export function getStreetIndexPath(directory: string): string {
  return path.resolve(directory, FILE_NAME);
}

export async function readStreetIndex(directory: string): Promise<StreetIndex> {
  const filePath = getStreetIndexPath(directory);
  try {
    return streetIndexSchema.parse(JSON.parse(await readFile(filePath, 'utf8')));
  } catch (cause) {
    throw new Error(
      `The street index ${filePath} is missing or invalid. Run "npm run data:import" or correct CITY_DATA_DIRECTORY.`,
      { cause },
    );
  }
}

/** Replaces the index atomically, so an interrupted import leaves the previous one intact. */
export async function writeStreetIndex(directory: string, streetIndex: StreetIndex): Promise<void> {
  const filePath = getStreetIndexPath(directory);
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(directory, { recursive: true });
  await writeFile(temporaryPath, JSON.stringify(streetIndex));
  await rename(temporaryPath, filePath);
}
