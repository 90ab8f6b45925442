import { equalExpense } from '@flatmate/backend/testing';
import { expect, type Page } from '@playwright/test';
import { button, card, chooseAction, field, radio } from './steps.ts';

/** Adds an equal split through the API. */
export const spend = (payer, people, changes = {}) =>
  payer.post(
    '/expenses',
    equalExpense(people, { payerId: payer.id, ...changes }),
  );

export const entriesOf = async (member) => (await member.sync()).ledger.entries;

export const netsOf = async (member) =>
  (await member.sync()).ledger.balances.map(({ netMinor }) => netMinor);

export async function startExpense(
  page: Page,
  description: string,
  amount: string,
) {
  await button(page, 'Add expense').click();
  await field(page, 'Description').fill(description);
  await field(page, 'Amount').fill(amount);
}

export async function splitByShares(
  page: Page,
  weights: Record<string, string>,
) {
  await radio(page, 'Shares').click();
  for (const [name, weight] of Object.entries(weights)) {
    await field(page, `Shares for ${name}`).fill(weight);
  }
}

export async function chooseMore(page: Page, option: string) {
  await card(page, 'More').click();
  await chooseAction(page, option);
}

export const splitLines = (page: Page) => page.getByTestId('split-line');

export async function expectBalances(
  page: Page,
  balances: Record<string, string>,
) {
  for (const [name, net] of Object.entries(balances)) {
    await expect(
      page.getByTestId('balance').filter({ hasText: name }),
    ).toContainText(net);
  }
}
