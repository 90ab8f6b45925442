import { syncAnswerSchema } from '@flatmate/core';
import { expect, test } from 'vitest';
import RELEASED from '../../../../backend/src/backups/released/1.0.0.json';
import { upgradeCache } from '.';

// A whole sync as 1.0.0 answered it, with an absence, a deleted account and an imported name.
const [, SENT] = Object.entries(RELEASED.answers).find(([path]) =>
  path.includes('/sync'),
);
const upgrade = (sent) => upgradeCache(sent, 1);

test('what 1.0 cached fits today’s contract, also when it is upgraded twice', () => {
  const upgraded = upgrade(SENT);
  expect(syncAnswerSchema.required().safeParse(upgraded).error).toBeUndefined();
  expect(upgrade(upgraded)).toEqual(upgraded);
});

test('members keep their absence, and names and deleted accounts have no account', () => {
  const { members } = upgrade(SENT);
  const namesOf = (holds) =>
    members.filter(holds).map(({ displayName }) => displayName);
  expect(namesOf(({ hasAccount }) => hasAccount)).toEqual([
    'Ana',
    'Ben',
    'Cleo',
  ]);
  expect(namesOf(({ absences }) => absences.length > 0)).toEqual(['Cleo']);
});

test('a swap that was still to be returned becomes a turn that is owed', () => {
  const swap = { giverId: 'ana', takerId: 'ben', stage: 'owed' };
  const { chores } = upgrade({
    ...SENT,
    chores: [{ ...SENT.chores[0], swap }],
  });
  expect(chores[0]).toMatchObject({
    swap: null,
    turnBalances: { ben: 1, ana: -1 },
  });
});
