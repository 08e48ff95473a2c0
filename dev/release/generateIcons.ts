import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DOMParser } from '@xmldom/xmldom';
import sharp from 'sharp';

import { lightColors } from '../../mobile/src/theme/colors';
import { MOBILE_DIRECTORY } from './paths';

const ICON_PATH = path.join(MOBILE_DIRECTORY, 'assets/icon.svg');
const ASSET_CATALOG_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios/Wayprint/Images.xcassets');
const DRAWABLE_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android/app/src/main/res/drawable');
const APP_ICON_PIXELS = 1024;
const LAUNCH_LOGO_POINTS = 192;

async function writeIosImages(): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await sharp(ICON_PATH)
    .resize(APP_ICON_PIXELS)
    .flatten({ background: lightColors.accent })
    .toFile(path.join(ASSET_CATALOG_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'));

  for (const scale of [2, 3]) {
    await sharp(ICON_PATH)
      .resize(LAUNCH_LOGO_POINTS * scale)
      .toFile(path.join(ASSET_CATALOG_DIRECTORY, `LaunchLogo.imageset/LaunchLogo@${scale}x.png`));
  }
}

async function writeAndroidDrawable(): Promise<void> {
  const icon = new DOMParser().parseFromString(await readFile(ICON_PATH, 'utf8'), 'image/svg+xml');
  const pathElements = Array.from(icon.getElementsByTagName('path')).map(
    element => `
    <path
        android:pathData="${element.getAttribute('d')}"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="${element.getAttribute('stroke-width')}" />`,
  );
  const drawable = `<!-- Generated from assets/icon.svg by dev/release/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">${pathElements.join('')}
</vector>
`;
  await writeFile(path.join(DRAWABLE_DIRECTORY, 'ic_launcher_foreground.xml'), drawable);
}

void Promise.all([writeIosImages(), writeAndroidDrawable()]);
