import path from 'node:path';
import type {Page} from '@playwright/test';

import {PROJECT_DIRECTORY} from '../../../dev/script';
import {pressControl} from './actions';

export function getSamplePath(name: string) {
  return path.join(PROJECT_DIRECTORY, 'server/tests/imports/samples', name);
}

export function createCsvFile(lines: string[]) {
  const buffer = Buffer.from(lines.join('\n'));
  return {name: 'Our places.csv', mimeType: 'text/csv', buffer};
}

export function createNumberedCsvFile(rowCount: number) {
  const names = Array.from(
    {length: rowCount},
    (_, index) => `Night market stall ${index + 1}`,
  );
  return createCsvFile(['Name', ...names]);
}

/** Uploads `file` from the Import screen. */
export async function chooseImportFile(page: Page, file) {
  const chooser = page.waitForEvent('filechooser');
  await pressControl(page, 'Choose a file');
  await (await chooser).setFiles(file);
}
