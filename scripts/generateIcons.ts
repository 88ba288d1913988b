// Renders the app icons, launch images and notification icon from assets/forkmark-mark.svg.
import {readFileSync} from 'node:fs';
import {chromium} from '@playwright/test';

import playwrightConfig from '../playwright.config';

interface Icon {
  path: string;
  sizePixels: number;
  /** The square of the mark's 64-unit canvas to render. A larger one adds padding. */
  viewSize: number;
  /** `square` is opaque, as the App Store requires. `none` leaves only the white mark. */
  background: 'square' | 'rounded' | 'none';
}

const IOS_IMAGES = 'ios/Forkmark/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

function listIosIcons(): Icon[] {
  return [
    {
      path: `${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`,
      sizePixels: 1024,
      viewSize: 64,
      background: 'square',
    },
    ...[2, 3].map((scale): Icon => ({
      path: `${IOS_IMAGES}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
      sizePixels: 96 * scale,
      viewSize: 64,
      background: 'rounded',
    })),
  ];
}

function listAndroidIcons(): Icon[] {
  return Object.entries(ANDROID_SCALES).flatMap(([density, scale]): Icon[] => [
    {
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      sizePixels: 48 * scale,
      viewSize: 70,
      background: 'rounded',
    },
    {
      // Launchers show the central two thirds of an adaptive icon.
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      sizePixels: 108 * scale,
      viewSize: 104,
      background: 'none',
    },
    {
      path: `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
      sizePixels: 24 * scale,
      viewSize: 46,
      background: 'none',
    },
  ]);
}

function buildPage(markSvg: string, {viewSize, background}: Icon): string {
  const origin = (64 - viewSize) / 2;
  const viewBox = `viewBox="${origin} ${origin} ${viewSize} ${viewSize}"`;
  const backgroundStyle = {square: 'rx: 0', rounded: '', none: 'display: none'};
  return `<style>body {margin: 0} svg {display: block} rect {${backgroundStyle[background]}}</style>
    ${markSvg.replace(/viewBox="[^"]+"/, viewBox)}`;
}

async function generateIcons(): Promise<void> {
  const markSvg = readFileSync('assets/forkmark-mark.svg', 'utf8');
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  for (const icon of [...listIosIcons(), ...listAndroidIcons()]) {
    await page.setViewportSize({
      width: icon.sizePixels,
      height: icon.sizePixels,
    });
    await page.setContent(buildPage(markSvg, icon));
    await page.screenshot({
      path: icon.path,
      omitBackground: icon.background !== 'square',
    });
  }
  await browser.close();
}

void generateIcons();
