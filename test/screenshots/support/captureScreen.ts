import fs from 'node:fs/promises';
import path from 'node:path';
import {expect, type Page, test} from '@playwright/test';

import {PROJECT_DIRECTORY} from '../../../dev/script';

const DEFAULT_VARIANT = {
  name: 'light-390',
  viewport: {width: 390, height: 844},
  colorScheme: 'light',
  fontScale: 1,
};
const SMALL_VIEWPORT = {width: 320, height: 568};
const VARIANTS = [
  {},
  {name: 'dark-390', colorScheme: 'dark'},
  {name: 'light-320', viewport: SMALL_VIEWPORT},
  {name: 'dark-320', viewport: SMALL_VIEWPORT, colorScheme: 'dark'},
  {name: 'large-text', fontScale: 2},
].map(overrides => ({...DEFAULT_VARIANT, ...overrides}));
const MAX_ATTEMPT_COUNT = 6;

async function applyVariant(page, {viewport, colorScheme, fontScale}) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await page.evaluate(scale => {
    if (window.setFontScale) {
      window.setFontScale(scale);
    } else {
      // The server's pages size their text in rem.
      document.documentElement.style.fontSize = `${scale * 100}%`;
    }
  }, fontScale);
}

/** Repeats the screenshot until two are equal, so that layout and animations have ended. */
async function takeStableScreenshot(page) {
  let previousImage = await page.screenshot();
  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

async function writeContactSheet(browser, images, outputPath) {
  const sheet = await browser.newPage({
    viewport: {width: 1858, height: 860},
    deviceScaleFactor: 1,
  });
  const imageTags = images.map(
    image =>
      `<img srcset="data:image/png;base64,${image.toString('base64')} 2x">`,
  );
  await sheet.setContent(
    `<body style="display: flex; align-items: start; gap: 8px; background: gray">${imageTags.join('')}`,
  );
  await sheet.screenshot({path: outputPath});
  await sheet.close();
}

/**
 * Captures the page's current state in both colour schemes at both phone sizes, and with
 * text at 200%. Writes all five side by side to `screenshots/<spec file>/<name>.png`, and
 * each at full resolution to `single/` beside it.
 */
export async function captureScreen(page: Page, name: string) {
  const outputDirectory = path.join(
    PROJECT_DIRECTORY,
    'screenshots',
    path.basename(test.info().file, '.spec.ts'),
  );
  await fs.mkdir(path.join(outputDirectory, 'single'), {recursive: true});

  const images = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    const image = await takeStableScreenshot(page);
    await fs.writeFile(
      path.join(outputDirectory, 'single', `${name}-${variant.name}.png`),
      image,
    );
    images.push(image);
  }
  await applyVariant(page, DEFAULT_VARIANT);

  await writeContactSheet(
    page.context().browser(),
    images,
    path.join(outputDirectory, `${name}.png`),
  );
}

export async function captureWhenVisible(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(
    page.getByText(text).filter({visible: true}).last(),
  ).toBeVisible();
  await captureScreen(page, name);
}
