import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** A card, by how its text begins. */
export const card = (page: Page, start: string) =>
  page.getByRole('button', { name: new RegExp(`^${start}`) });

export const radio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

export const field = (page: Page, label: string) =>
  page
    .getByLabel(label, { exact: true })
    .and(page.locator('input:visible, textarea:visible'));

/** Text on the screen in front; screens behind it stay in the page. */
export const text = (page: Page, content: string | RegExp) =>
  page.getByText(content, { exact: true }).filter({ visible: true });

export const toast = (page: Page) => page.getByTestId('toast');

/** An error in a form. A toast is an alert too, and an earlier one may still be showing. */
export const formError = (page: Page) =>
  page.getByRole('alert').and(page.locator(':not([data-testid=toast])'));

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

export async function openSettings(page: Page) {
  await button(page, 'Flat menu').click();
  await button(page, 'Settings').click();
}

/** Presses a button of the dialog or sheet in front. */
export const answer = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

/** Picks an answer of the sheet in front, by how its text begins. */
export const chooseAction = (page: Page, start: string) =>
  page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${start}`) })
    .click();

/** Picks from a select field's sheet. */
export async function choose(
  page: Page,
  label: string,
  option: string | RegExp,
) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

/** A shopping item's tick box. */
export const item = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true });

export const clipboard = (page: Page) =>
  page.evaluate(() => navigator.clipboard.readText());

export const storedKeys = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).sort());
