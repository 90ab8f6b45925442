import { expect, it } from 'vitest';
import { upgradeNotice } from './notices-from-1.1';

it.each([
  [
    'reminder',
    'Still to do: rent',
    'reminderDue',
    { title: 'Still to do: rent' },
  ],
  [
    'chore',
    'Your turn today: Bins: glass',
    'turnToday',
    { title: 'Bins: glass' },
  ],
  ['chore', 'It needs doing: Bins', 'choreNeeded', { title: 'Bins' }],
  ['nudge', 'Still to do: Bins', 'turnNudged', { title: 'Bins' }],
  [
    'nudge',
    'Please settle up: €1,234.50',
    'debtNudged',
    { amountMinor: 123450 },
  ],
  [
    'bill',
    'How much is “Gas” this time?',
    'amountAsked',
    { description: 'Gas' },
  ],
])('reads the cached %s notice “%s”', (kind, title, code, params) => {
  expect(upgradeNotice({ kind, title })).toEqual({ kind, title, code, params });
});
