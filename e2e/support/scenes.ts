import sharp from 'sharp';

/** The order in which the preview's camera shows the sample scenes after the graffiti. */
export const SCENE_INDEXES = { mattress: 1, pothole: 2, fallenBranch: 3, blockedBikeLane: 5 };

/** 37.7599, -122.4148 */
const MISSION_GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '37/1 45/1 3564/100',
  GPSLongitudeRef: 'W',
  GPSLongitude: '122/1 24/1 5328/100',
};

/** A sample scene as a file for the photo picker. `capturedAt` is in EXIF's format. */
export async function createLibraryPhoto(scene: string, { hasGps = false, capturedAt = '' } = {}) {
  const buffer = await sharp(`dev/scenes/${scene}.jpg`)
    .withExif({
      IFD2: capturedAt ? { DateTimeOriginal: capturedAt } : {},
      IFD3: hasGps ? MISSION_GPS_TAGS : {},
    })
    .toBuffer();
  return { name: `${scene}.jpg`, mimeType: 'image/jpeg', buffer };
}
