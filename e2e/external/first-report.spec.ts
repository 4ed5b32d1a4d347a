import { expect, test } from '../support/flow-fixtures';
import {
  getTicketPosition,
  startAsNewUser,
  submitDraft,
  waitForTrackingNumber,
} from '../support/flow-steps';
import { getFormatPhotoPath } from './format-photos';
import { listMetadataBlocks } from './image-inspection';

test('a real photo becomes one ticket at its EXIF position, with no GPS in its photo', async ({
  app,
  city,
  request,
}) => {
  const photoPath = getFormatPhotoPath('derived_gps_san_francisco.jpg');
  expect(await listMetadataBlocks(photoPath)).toContain('exif');
  await startAsNewUser(app);

  await app.choosePhotos(photoPath);
  await submitDraft(app);

  await waitForTrackingNumber(app);
  const tickets = await city.getTickets();
  expect(tickets.map(getTicketPosition)).toEqual([
    { lat: expect.closeTo(37.7599, 6), lng: expect.closeTo(-122.4148, 6) },
  ]);
  const fetchedPhoto = await request.get(tickets[0].photoUrl);
  expect(await listMetadataBlocks(await fetchedPhoto.body())).toEqual([]);
});
