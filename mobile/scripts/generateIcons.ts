import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { PALETTES } from '../src/shared/theme/palettes';
import { ANDROID_RESOURCE_DIRECTORY, IOS_ASSET_DIRECTORY } from './directories';
import {
  addRoundBackground,
  addSquareBackground,
  convertToMonochrome,
  renderMark,
} from './logoImages';

const BACKGROUND_COLOR = PALETTES.daylight.page;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const SPLASH_EDGE_POINTS = 288;

/** Android masks adaptive and splash icons to a circle of about two thirds of their edge. */
const MARK_FRACTIONS = { masked: 0.43, legacy: 0.58, ios: 0.68, notification: 0.88 };

async function writeImage(image: Buffer, edgePixels: number, filePath: string) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await sharp(image).resize(edgePixels).png({ compressionLevel: 9 }).toFile(filePath);
}

async function writeAndroidImage(
  image: Buffer,
  edgeDp: number,
  resourceType: 'drawable' | 'mipmap',
  resourceName: string,
) {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const directory = path.join(ANDROID_RESOURCE_DIRECTORY, `${resourceType}-${density}`);
    await writeImage(image, edgeDp * scale, path.join(directory, `${resourceName}.png`));
  }
}

async function writeAndroidImages() {
  const mark = await renderMark(MARK_FRACTIONS.masked);
  await writeAndroidImage(mark, SPLASH_EDGE_POINTS, 'drawable', 'splash_logo');
  await writeAndroidImage(mark, 108, 'mipmap', 'ic_launcher_foreground');
  await writeAndroidImage(await convertToMonochrome(mark), 108, 'mipmap', 'ic_launcher_monochrome');

  const legacyMark = await renderMark(MARK_FRACTIONS.legacy);
  const legacyIcon = await addRoundBackground(legacyMark, BACKGROUND_COLOR);
  await writeAndroidImage(legacyIcon, 48, 'mipmap', 'ic_launcher');

  const notificationIcon = await convertToMonochrome(await renderMark(MARK_FRACTIONS.notification));
  await writeAndroidImage(notificationIcon, 24, 'drawable', 'ic_notification');
}

async function writeIosImages() {
  const iconDirectory = path.join(IOS_ASSET_DIRECTORY, 'AppIcon.appiconset');
  const iconMark = await renderMark(MARK_FRACTIONS.ios);
  const lightIcon = await addSquareBackground(iconMark, BACKGROUND_COLOR);
  await writeImage(lightIcon, 1024, path.join(iconDirectory, 'AppIcon.png'));
  // iOS draws its own background behind the dark variant.
  await writeImage(iconMark, 1024, path.join(iconDirectory, 'AppIcon-dark.png'));

  const splashMark = await renderMark(MARK_FRACTIONS.masked);
  for (const scale of IOS_SCALES) {
    const filePath = path.join(IOS_ASSET_DIRECTORY, `SplashLogo.imageset/SplashLogo@${scale}x.png`);
    await writeImage(splashMark, SPLASH_EDGE_POINTS * scale, filePath);
  }
}

void Promise.all([writeAndroidImages(), writeIosImages()]);
