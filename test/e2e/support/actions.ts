import type {Page} from '@playwright/test';

/** Presses the control with this accessible name: the whole name, or a regular expression. */
export function pressControl(
  page: Page,
  name: string | RegExp,
  role = 'button',
) {
  return page.getByRole(role, {name, exact: true}).click();
}
