import sharp from 'sharp';

import { expect, test } from '../support/flow-fixtures';
import { startAsNewUser, waitForAnalysis } from '../support/flow-steps';
import { getFormatPhotoPath, readExpectedPhotos } from './format-photos';
import { listMetadataBlocks, measurePixelDifference } from './image-inspection';

const MAX_EDGE_PIXELS = 1600;
const MAX_BYTES = 2 * 1024 * 1024;
// A rotated or mirrored copy of the orientation samples or of cmyk.jpg differs by more than 50.
const MAX_PIXEL_DIFFERENCE = 8;
// Chromium and sharp convert CMYK to slightly different colors.
const MAX_CMYK_PIXEL_DIFFERENCE = 25;

/** exifr cannot parse these. The app then uses the picker's tags, which a browser does not supply. */
const PICKER_METADATA_FILES = ['iphone_16_hdr_rotated_gps_west.heic', 'landscape.webp'];

/** Runs in the page, because Playwright does not expose the files of a multipart request. */
function recordUploadedPhoto() {
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (body) {
    if (body instanceof FormData) window.uploadedPhoto = body.get('photo');
    send.call(this, body);
  };
}

async function readUploadedPhoto(page) {
  const bytes = await page.evaluate(
    async () => new Uint8Array(await window.uploadedPhoto.arrayBuffer()),
  );
  return Buffer.from(bytes);
}

/** Reads the stored draft, because a position outside the city is neither displayed nor sent. */
async function readDraftMetadata(page) {
  const json = await page.evaluate(() => localStorage.getItem('fogline.unsent-reports'));
  const [{ location, capturedAt }] = JSON.parse(json).state.reports;
  const { source, ...position } = location;
  return { position: source === 'photo' ? position : null, capturedAt };
}

/** A position at 0,0 or only in XMP counts as none. A time without offset is in the page's zone. */
async function getExpectedMetadata(page, photo) {
  if (PICKER_METADATA_FILES.includes(photo.file)) return { position: null, capturedAt: null };

  const { lat, lng } = photo;
  const hasPosition = photo.gps_sources.includes('exif') && (lat !== 0 || lng !== 0);
  const captureTime = photo.capture_time && photo.capture_time + (photo.capture_utc_offset ?? '');
  return {
    position: hasPosition ? { lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) } : null,
    capturedAt: await page.evaluate((time) => time && new Date(time).toISOString(), captureTime),
  };
}

function getExpectedSize({ displayed_width: width, displayed_height: height }) {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

const PHOTOS = readExpectedPhotos();

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(recordUploadedPhoto);
  await startAsNewUser(app);
});

for (const photo of PHOTOS.filter(({ format }) => format !== 'HEIC')) {
  test(`${photo.file} gives its metadata to the draft and only upright pixels to the server`, async ({
    app,
    page,
  }) => {
    const photoPath = getFormatPhotoPath(photo.file);

    await app.choosePhotos(photoPath);
    await waitForAnalysis(app);

    const upload = await readUploadedPhoto(page);
    expect(await readDraftMetadata(page)).toEqual(await getExpectedMetadata(page, photo));
    expect(await listMetadataBlocks(upload)).toEqual([]);
    expect(await sharp(upload).metadata()).toMatchObject({
      format: 'jpeg',
      ...getExpectedSize(photo),
    });
    expect(upload.length).toBeLessThanOrEqual(MAX_BYTES);
    test.fail(
      photo.file === 'transparent_background.png',
      'Transparent pixels become black: expo-image-manipulator cannot set a background on a phone.',
    );
    expect(await measurePixelDifference(upload, photoPath)).toBeLessThan(
      photo.file === 'cmyk.jpg' ? MAX_CMYK_PIXEL_DIFFERENCE : MAX_PIXEL_DIFFERENCE,
    );
  });
}

for (const photo of PHOTOS.filter(({ format }) => format === 'HEIC')) {
  test(`${photo.file} is not uploaded, because Chromium cannot decode it`, async ({
    app,
    page,
    t,
  }) => {
    await app.choosePhotos(getFormatPhotoPath(photo.file));

    await expect(app.getText(t('review.unreadableTitle'))).toBeVisible();
    expect(await page.evaluate(() => window.uploadedPhoto)).toBeUndefined();
    expect(await readDraftMetadata(page)).toEqual(await getExpectedMetadata(page, photo));
  });
}
