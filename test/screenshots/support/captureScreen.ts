import fs from 'node:fs/promises';
import path from 'node:path';
import {type Page, test} from '@playwright/test';

import {PROJECT_DIRECTORY} from '../../../dev/script';

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const MAX_ATTEMPT_COUNT = 6;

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
    viewport: {width: 1460, height: 860},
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
 * Captures the page's current state in both colour schemes at both phone sizes.
 * Writes all four side by side to `screenshots/<spec file>/<name>.png`, and each at full
 * resolution to `single/` beside it.
 */
export async function captureScreen(page: Page, name: string) {
  const outputDirectory = path.join(
    PROJECT_DIRECTORY,
    'screenshots',
    path.basename(test.info().file, '.spec.ts'),
  );
  await fs.mkdir(path.join(outputDirectory, 'single'), {recursive: true});

  const images = [];
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({colorScheme});
      const image = await takeStableScreenshot(page);
      await fs.writeFile(
        path.join(
          outputDirectory,
          'single',
          `${name}-${colorScheme}-${viewport.width}.png`,
        ),
        image,
      );
      images.push(image);
    }
  }
  await page.setViewportSize(VIEWPORTS[0]);
  await page.emulateMedia({colorScheme: COLOR_SCHEMES[0]});

  await writeContactSheet(
    page.context().browser(),
    images,
    path.join(outputDirectory, `${name}.png`),
  );
}
