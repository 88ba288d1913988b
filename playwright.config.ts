import fs from 'node:fs';
import path from 'node:path';
import {defineConfig} from '@playwright/test';

/** Returns undefined if none is on PATH, in which case Playwright uses its own download. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return [
    'chromium-headless-shell',
    'chromium',
    'chromium-browser',
    'google-chrome',
  ]
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(candidate => fs.existsSync(candidate));
}

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      // Phones do not hint fonts. Hinting would space the letters of screenshots unevenly.
      args: ['--font-render-hinting=none'],
    },
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'Europe/Helsinki',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      timeout: 300_000,
      use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
});
