import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { z } from 'zod';
import inputLimits from '../../../data/input-limits.json' with { type: 'json' };
import { parseCsv, parseCsvRow } from '../../../parse-csv.js';
import type { ServiceType } from '../../service-types/service-type-schemas.js';

const labelSchema = z.object({ file: z.string().min(1), service: z.string().default('') });

export interface LabelledPhoto {
  fileName: string;
  jpeg: Buffer;
  /** Null for a photo that shows no problem. */
  expectedServiceCode: string | null;
}

/** Reads labels.csv and every photo that it lists, so that bad input fails before a paid call. */
export async function readLabelledPhotos(
  directory: string,
  services: ServiceType[],
): Promise<LabelledPhoto[]> {
  const csvText = await readFile(path.join(directory, 'labels.csv'), 'utf8');
  const labels = parseCsv(csvText, ['file', 'service']).map((row) => parseCsvRow(labelSchema, row));
  if (labels.length === 0) throw new Error('labels.csv lists no photo');

  const photos: LabelledPhoto[] = [];
  for (const { file, service } of labels) {
    photos.push({
      fileName: file,
      expectedServiceCode: service === '' ? null : getServiceCode(services, service),
      jpeg: await readAsUploadedJpeg(path.join(directory, file)),
    });
  }
  return photos;
}

function getServiceCode(services: ServiceType[], label: string): string {
  const service = services.find(
    ({ code, name }) => code === label || name.toLowerCase() === label.toLowerCase(),
  );
  if (service) return service.code;
  const names = services.map(({ name }) => name).join('; ');
  throw new Error(`service "${label}" in labels.csv is not a cached code or one of: ${names}`);
}

function readAsUploadedJpeg(filePath: string): Promise<Buffer> {
  const edgePixels = inputLimits.photoMaxEdgePixels;
  return sharp(filePath)
    .autoOrient()
    .resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch((cause: unknown) => {
      throw new Error(`Cannot read the photo ${filePath}`, { cause });
    });
}
