import sharp from 'sharp';
import { afterAll, expect, it, vi } from 'vitest';
import inputLimits from '../../src/data/input-limits.json' with { type: 'json' };
import { createImage, listPhotoFiles, postPhoto, uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = await startTestServer();
afterAll(server.stop);

const user = await createUser(server);
const jpeg = await createImage({ width: 1600, height: 1200 }).jpeg().toBuffer();

async function downloadMetadata(path: string) {
  const response = await user.api.get(path).expect('Content-Type', 'image/jpeg');
  return sharp(response.body).metadata();
}

it('returns a photoUrl under PUBLIC_URL', async () => {
  const photo = await uploadPhoto(user);

  expect(photo.photoUrl).toBe(`${server.url}/photos/${photo.id}`);
});

it.each(['', '/thumbnail'])('removes all metadata from /photos/:id%s', async (suffix) => {
  const upload = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 45/1 36/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Pat Lee</x:xmpmeta>')
    .jpeg()
    .toBuffer();

  const photo = await uploadPhoto(user, upload);

  const metadata = await downloadMetadata(`/photos/${photo.id}${suffix}`);
  expect(metadata).not.toHaveProperty('exif');
  expect(metadata).not.toHaveProperty('xmp');
});

it.each([
  { suffix: '', width: 1200, height: 1600 },
  { suffix: '/thumbnail', width: 240, height: 320 },
])('applies the EXIF orientation, giving $width x $height', async ({ suffix, width, height }) => {
  const upload = await sharp(jpeg).withMetadata({ orientation: 6 }).toBuffer();

  const photo = await uploadPhoto(user, upload);

  expect(await downloadMetadata(`/photos/${photo.id}${suffix}`)).toMatchObject({ width, height });
});

it.each([
  { variant: 'a PNG', content: await createImage().png().toBuffer(), cause: 'not a JPEG' },
  { variant: 'an SVG', content: Buffer.from('<svg width="9" height="9"/>'), cause: 'not a JPEG' },
  { variant: 'an empty file', content: Buffer.alloc(0), cause: 'not a JPEG' },
  { variant: 'a partial header', content: jpeg.subarray(0, 20), cause: 'truncated' },
  { variant: 'half a JPEG', content: jpeg.subarray(0, jpeg.length / 2), cause: 'truncated' },
  {
    variant: 'an edge of 1601 pixels',
    content: await createImage({ width: 1601 }).jpeg().toBuffer(),
    cause: '1601x48 pixels',
  },
])('rejects $variant and names the cause', async ({ content, cause }) => {
  const response = await postPhoto(user, content);

  expect(response.status).toBe(400);
  expect(response.body).toEqual({ code: 'photo_invalid', message: expect.stringContaining(cause) });
});

it('rejects excessive dimensions from the header, before decoding', async () => {
  const upload = Buffer.from(jpeg);
  const frameHeaderOffset = upload.indexOf(Buffer.from([0xff, 0xc0]));
  upload.writeUInt16BE(60_000, frameHeaderOffset + 5);
  upload.writeUInt16BE(60_000, frameHeaderOffset + 7);

  const response = await postPhoto(user, upload);

  expect(response.body.message).toContain('60000x60000 pixels');
});

it.each([
  { byteCount: inputLimits.photoMaxBytes, expectedStatus: 201 },
  { byteCount: inputLimits.photoMaxBytes + 1, expectedStatus: 413 },
])('answers $expectedStatus for $byteCount bytes', async ({ byteCount, expectedStatus }) => {
  const paddedJpeg = Buffer.concat([jpeg], byteCount);

  const response = await postPhoto(user, paddedJpeg);

  expect(response.status).toBe(expectedStatus);
});

it.each([
  { variant: 'no body', addBody: (request) => request },
  { variant: 'another field name', addBody: (request) => request.attach('file', jpeg, 'a.jpg') },
  {
    variant: 'an unterminated multipart body',
    addBody: (request) => request.type('multipart/form-data; boundary=b').send('--b\r\n'),
  },
])('answers 400 for $variant', async ({ addBody }) => {
  const response = await addBody(user.api.post('/photos'));

  expect(response.status).toBe(400);
  expect(response.body.code).toBe('invalid_request');
});

it('leaves no file when the upload fails after writing one', async () => {
  const { photoStorage } = server.dependencies;
  const { writePhoto } = photoStorage;
  vi.spyOn(photoStorage, 'writePhoto').mockImplementationOnce(async (photoId, files) => {
    await writePhoto(photoId, files);
    throw new Error('ENOSPC');
  });
  const earlierFiles = await listPhotoFiles(server);

  await postPhoto(user, jpeg).expect(500);

  expect(await listPhotoFiles(server)).toHaveLength(earlierFiles.length);
});
