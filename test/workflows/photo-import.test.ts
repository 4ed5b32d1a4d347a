import sharp from 'sharp';

import limits from '@/data/input-limits.json';
import { formatTime } from '@/i18n/format-date';
import { phone } from '../support/phone';
import { choosePhoto, launchSignedIn } from '../support/user-actions';

const HEMISPHERE_TAGS = { GPSLatitudeRef: 'N', GPSLongitudeRef: 'W' };
const PHOTO_LOCATION = {
  lat: expect.closeTo(37.7599, 4),
  lng: expect.closeTo(-122.4148, 4),
  source: 'photo',
};

/** libvips names the directories by index: IFD2 holds the Exif tags and IFD3 the GPS tags. */
async function createJpeg(exif: sharp.Exif) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'gray' } });
  return { bytes: new Uint8Array(await image.withExif(exif).jpeg().toBuffer()) };
}

function createGeotaggedJpeg(GPSLatitude: string, GPSLongitude: string) {
  return createJpeg({ IFD3: { ...HEMISPHERE_TAGS, GPSLatitude, GPSLongitude } });
}

beforeEach(launchSignedIn);

describe('position', () => {
  it("comes from the file's GPS tags", async () => {
    const file = await createGeotaggedJpeg('37/1 45/1 3564/100', '122/1 24/1 5328/100');

    const { location } = await choosePhoto(file);

    expect(location).toEqual(PHOTO_LOCATION);
  });

  it("comes from the picker's tags for a HEIC file that exifr rejects", async () => {
    const bytes = new Uint8Array(Buffer.from('\0\0\0\x34ftypheic'.padEnd(52, '\0')));
    const pickerTags = { ...HEMISPHERE_TAGS, GPSLatitude: 37.7599, GPSLongitude: 122.4148 };

    const { location } = await choosePhoto({ bytes }, pickerTags);

    expect(location).toEqual(PHOTO_LOCATION);
  });

  it.each(['0/0 0/0 0/0', '0/1 0/1 0/1'])(
    'needs confirmation when redacted to %s',
    async (value) => {
      const file = await createGeotaggedJpeg(value, value);

      const { location } = await choosePhoto(file, { GPSLatitude: 0, GPSLongitude: 0 });

      expect(location.source).toBe('unconfirmed');
    },
  );

  it('needs confirmation when a photo editor removed the tags', async () => {
    const file = await createJpeg({ IFD0: { Software: 'Markup' } });

    const { location } = await choosePhoto(file);

    expect(location.source).toBe('unconfirmed');
  });
});

describe('capture time', () => {
  it('is the time of the original, not of the last modification', async () => {
    const file = await createJpeg({
      IFD0: { DateTime: '2026:06:01 19:40:00' },
      IFD2: { DateTimeOriginal: '2026:06:01 08:15:00' },
    });

    const { capturedAt } = await choosePhoto(file);

    expect(formatTime(capturedAt)).toMatch(/^8:15\sAM$/);
  });

  it.each([{ OffsetTimeOriginal: '-07:00' }, {}])(
    'is not shifted by the end of daylight saving time, with the tags %j',
    async (offsetTags) => {
      const file = await createJpeg({
        IFD2: { DateTimeOriginal: '2026:10:31 14:07:48', ...offsetTags },
      });

      const { capturedAt } = await choosePhoto(file);

      expect(capturedAt).toBe('2026-10-31T21:07:48.000Z');
      expect(formatTime(capturedAt)).toMatch(/^2:07\sPM$/);
    },
  );
});

describe('the stored JPEG', () => {
  it.each([
    [
      { width: 3024, height: 4032 },
      { width: 1200, height: 1600 },
    ],
    [
      { width: 4032, height: 3024 },
      { width: 1600, height: 1200 },
    ],
    [
      { width: 640, height: 480 },
      { width: 640, height: 480 },
    ],
  ])('replaces a photo of %j by one of %j', async (sourceSize, expectedSize) => {
    await choosePhoto(sourceSize);

    expect(Object.values(phone.disk.files)).toMatchObject([expectedSize]);
  });

  it('is encoded at a lower quality until it fits the upload limit', async () => {
    await choosePhoto({ bytes: new Uint8Array(limits.photoMaxBytes * 2) });

    const sizes = Object.values(phone.disk.files).map(({ bytes }) => bytes.length);
    expect(sizes).toEqual([limits.photoMaxBytes]);
  });

  it('is reported as unreadable, with no file left, when no quality fits', async () => {
    const draft = await choosePhoto({ bytes: new Uint8Array(limits.photoMaxBytes * 10) });

    expect(draft).toMatchObject({ status: 'draft', errorCode: 'photo_unreadable' });
    expect(Object.keys(phone.disk.files)).toEqual([]);
  });
});
