import {
  createChore,
  dropFromChore,
  editChore,
  householdOf,
} from '@flatmate/core';
import { DRAFT_IDENTITY, editOf, startingValues } from './chore-form';

const household = householdOf(
  { timeZone: 'Europe/London' },
  [...'ABC'].map((userId) => ({
    userId,
    status: 'active',
    hasAccount: true,
    stays: [{ from: null, to: null }],
    absences: [],
  })),
  '2027-02-01',
);
const chore = createChore(
  {
    title: 'Oven',
    xpValue: 10,
    frequency: 'monthly',
    dayOfMonth: 30,
    dueDay: '2027-02-28',
    rotation: [...'ABC'],
  },
  DRAFT_IDENTITY,
  household,
);
const start = startingValues(chore, household, 'A');

it.each([
  [{}, {}],
  [{ title: 'Hob' }, { title: 'Hob' }],
  [{ interval: 2 }, { interval: 2 }],
  [{ checklist: ' Racks \n\nDoor' }, { checklist: ['Racks', 'Door'] }],
  [{ rotation: [...'CBA'] }, { rotation: [...'CBA'] }],
  [{ isWhenNeeded: true }, { frequency: 'needed' }],
  [{ assignment: 'anyone' }, { rotation: [], assigneeId: null }],
])('sends only what was changed: %j', (changes, edit) => {
  expect(editOf({ ...start, ...(changes as object) }, start, chore)).toEqual(
    edit,
  );
});

it('sets whose turn it is without putting back an order that has changed since', () => {
  const reordered = editChore(chore, { rotation: [...'ACB'] }, household);
  expect(editOf({ ...start, starterId: 'B' }, start, reordered)).toEqual({
    rotation: [...'ACB'],
    assigneeId: 'B',
  });
});

it('makes a chore that a leaver left behind anyone’s', () => {
  const alone = editChore(chore, { rotation: ['C'] }, household);
  const left = dropFromChore(alone, 'C', household);
  const opened = startingValues(left, household, 'A');
  const edit = editOf({ ...opened, assignment: 'anyone' }, opened, left);
  expect(editChore(left, edit, household).assignment).toBe('anyone');
});
