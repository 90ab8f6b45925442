import type { Page } from '@playwright/test';
import { card } from './steps.ts';

/** Weekly, due on the first day of the test clock, rotating through `members`. */
export const addChore = (members, changes = {}) =>
  members[0].post('/chores', {
    title: 'Bins',
    frequency: 'weekly',
    dueDay: '2027-01-04',
    rotation: members.map(({ id }) => id),
    ...changes,
  });

export const tick = (page: Page, title: string) =>
  page.getByRole('checkbox', { name: `Mark ${title} done` }).click();

export const openChore = (page: Page, title: string) =>
  card(page, title).click();

export const nextTurns = (page: Page) =>
  page.getByTestId('next-turn').filter({ visible: true });

/** Picks an answer of the sheet in front, by how its text begins. */
export const chooseAction = (page: Page, start: string) =>
  page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${start}`) })
    .click();
