import { differenceInHours } from 'date-fns/differenceInHours';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { Position } from '@/domain/location';

const MAX_RECENT_PHOTO_AGE_HOURS = 48;

export type ExifTags = Record<string, unknown>;

/** `value` is decimal degrees from the picker, or [degrees, minutes, seconds] from the file. */
function parseCoordinate(value: unknown, reference: unknown): number {
  const [degrees = NaN, minutes = 0, seconds = 0] = [value].flat().map(Number);
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  // Android signs the value; iOS and the file keep the sign in the reference tag.
  return degrees < 0 || reference === 'S' || reference === 'W' ? -magnitude : magnitude;
}

/** Null where GPS is absent or was redacted, which leaves NaN or 0,0. */
export function getExifPosition(tags: ExifTags): Position | null {
  const lat = parseCoordinate(tags.GPSLatitude, tags.GPSLatitudeRef);
  const lng = parseCoordinate(tags.GPSLongitude, tags.GPSLongitudeRef);
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

/** Without an offset tag, the time is read in the device's time zone as it was on that date. */
export function getExifCaptureTime(tags: ExifTags): string | null {
  if (typeof tags.DateTimeOriginal !== 'string') return null;

  const localTime = tags.DateTimeOriginal.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  const offset = /^[+-]\d\d:\d\d/.exec(String(tags.OffsetTimeOriginal))?.[0] ?? '';
  const captureTime = parseISO(localTime + offset);
  return isValid(captureTime) ? captureTime.toISOString() : null;
}

export function isOldPhoto(capturedAt: string): boolean {
  return differenceInHours(Date.now(), capturedAt) >= MAX_RECENT_PHOTO_AGE_HOURS;
}
