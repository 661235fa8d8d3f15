import type { Page } from 'playwright-core';

/** Clicks the first button whose name contains `name`. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

/** Clicks the one button whose whole name is `name`. */
export function pressExactButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

/** Replaces the text of the one field whose whole label is `name`. */
export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}
