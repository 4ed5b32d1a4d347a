import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const SCENE_DIRECTORY = 'dev/scenes';
const ICON_SIZE_PIXELS = 1024;
const ICON_BACKGROUND_COLOR = '#1B100B';
// Android's launcher masks keep only the central 61% of an adaptive icon.
const ADAPTIVE_LOGO_SIZE_PIXELS = 560;

async function renderScenes(): Promise<void> {
  const fileNames = await readdir(SCENE_DIRECTORY);
  for (const fileName of fileNames.filter((name) => name.endsWith('.svg'))) {
    const sourcePath = path.join(SCENE_DIRECTORY, fileName);
    await sharp(sourcePath)
      .jpeg({ quality: 70, mozjpeg: true })
      .toFile(sourcePath.replace(/\.svg$/, '.jpg'));
  }
}

async function renderCenteredLogo(logoSizePixels: number): Promise<Sharp> {
  const margin = (ICON_SIZE_PIXELS - logoSizePixels) / 2;
  const png = await sharp('assets/logo.svg')
    .resize(logoSizePixels)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'transparent' })
    .toBuffer();
  return sharp(png);
}

async function renderIcons(): Promise<void> {
  const icon = await renderCenteredLogo(760);
  await icon.flatten({ background: ICON_BACKGROUND_COLOR }).toFile('assets/icon.png');

  const adaptiveIcon = await renderCenteredLogo(ADAPTIVE_LOGO_SIZE_PIXELS);
  await adaptiveIcon.clone().toFile('assets/adaptive-icon.png');
  // linear(0, 255) makes every pixel white and keeps the alpha channel.
  await adaptiveIcon.linear(0, 255).toFile('assets/adaptive-icon-monochrome.png');

  const splashIcon = await renderCenteredLogo(ICON_SIZE_PIXELS);
  await splashIcon.toFile('assets/splash-icon.png');

  await sharp('assets/logo.svg').resize(108).toFile('server/assets/email-logo.png');
}

void Promise.all([renderScenes(), renderIcons()]);
