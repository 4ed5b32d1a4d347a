import sharp from 'sharp';

const SAMPLE_EDGE_PIXELS = 24;

export async function listMetadataBlocks(image: Buffer | string) {
  const metadata = await sharp(image).metadata();
  return ['exif', 'xmp', 'iptc'].filter((name) => metadata[name]);
}

function readUprightPixels(image: Buffer | string) {
  return sharp(image)
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(SAMPLE_EDGE_PIXELS, SAMPLE_EDGE_PIXELS, { fit: 'fill' })
    .toColorspace('srgb')
    .raw()
    .toBuffer();
}

/** The mean absolute difference per color channel, from 0 to 255, of two images as displayed. */
export async function measurePixelDifference(first: Buffer | string, second: Buffer | string) {
  const [firstPixels, secondPixels] = await Promise.all([first, second].map(readUprightPixels));
  const total = firstPixels.reduce(
    (sum, value, index) => sum + Math.abs(value - secondPixels[index]),
    0,
  );
  return total / firstPixels.length;
}
