import { weeklyChore } from '@flatmate/backend/testing';
import type { Page } from '@playwright/test';
import { card } from './steps.ts';

/** Weekly, due on the first day of the test clock, rotating through `members`. */
export const addChore = (members, changes = {}) =>
  members[0].post('/chores', weeklyChore(members, changes));

export const tick = (page: Page, title: string) =>
  page.getByRole('checkbox', { name: `Mark ${title} done` }).click();

export const openChore = (page: Page, title: string) =>
  card(page, title).click();

export const nextTurns = (page: Page) =>
  page.getByTestId('next-turn').filter({ visible: true });

/** One person's row in one week of the rota. */
export const rotaRow = (page: Page, name: string, week: string) =>
  page
    .getByRole('group', { name: week, exact: true })
    .getByRole('button', { name: new RegExp(`^${name}`) });
