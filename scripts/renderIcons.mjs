// Renders src/assets/icon.svg to the launcher icons and launch images of both platforms.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromiumPath } from './support/chromium.mjs';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Rotacell/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const BACKGROUND = '#141414';
const LAUNCH_LOGO_SIZE = 180;

function listAndroidImages([density, scale]) {
  const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const legacyIcon = {
    size: 48 * scale,
    logoRatio: 0.9,
    background: BACKGROUND,
  };
  return [
    {
      ...legacyIcon,
      path: `${directory}/ic_launcher.png`,
      borderRadius: '20%',
    },
    {
      ...legacyIcon,
      path: `${directory}/ic_launcher_round.png`,
      borderRadius: '50%',
    },
    // The logo must stay inside the 66 dp safe zone of the 108 dp adaptive layer.
    {
      path: `${directory}/ic_launcher_foreground.png`,
      size: 108 * scale,
      logoRatio: 0.6,
    },
    {
      path: `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      size: LAUNCH_LOGO_SIZE * scale,
    },
  ];
}

const images = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(listAndroidImages),
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    logoRatio: 0.9,
    background: BACKGROUND,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: LAUNCH_LOGO_SIZE * scale,
  })),
];

const logoSvg = readFileSync('src/assets/icon.svg', 'utf8');
const browser = await chromium.launch({ executablePath: findChromiumPath() });
const page = await browser.newPage();
for (const {
  path,
  size,
  logoRatio = 1,
  background = 'none',
  borderRadius = 0,
} of images) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; background: ${background}; border-radius: ${borderRadius}; }
      svg { width: ${logoRatio * 100}%; }
    </style>
    <div>${logoSvg}</div>`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
console.log(`Rendered ${images.length} images.`);
