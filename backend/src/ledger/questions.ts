import {
  formatMoney,
  leaversAffected,
  peopleIn,
  phrase,
  plainMoneyFormat,
  say,
  shortfallOf,
  shown,
  type Entry,
  type Phrase,
} from '@flatmate/core';
import type { FlatChange } from '../write/flat-change.ts';
import { needsConfirmation } from '../write/refusals.ts';
import { potIn } from './books.ts';

export const MOVES_A_LEAVER = phrase(
  'movesALeaver',
  'This changes the balance of someone who has left the flat.',
);

interface Rewriting {
  before?: Entry;
  after: Entry;
}

/** A leaver is not there to see it, so naming one or moving their net or stake asks first. */
export function leaverQuestion(
  { members }: FlatChange,
  { before, after }: Rewriting,
): Phrase | null {
  const leaverIds = members
    .filter(({ status }) => status === 'left')
    .map(({ userId }) => userId);
  const known = before ? peopleIn(before) : [];
  if (
    peopleIn(after).some((id) => leaverIds.includes(id) && !known.includes(id))
  ) {
    return phrase(
      'namesALeaver',
      'This includes someone who has left the flat.',
    );
  }
  if (!before) return null;
  const moved = leaversAffected({ removed: [before], added: [after] }, members);
  return moved.length > 0 ? MOVES_A_LEAVER : null;
}

export function shortfallQuestion(
  { flat }: FlatChange,
  { before, after }: Rewriting,
): Phrase | null {
  if (!after.potId) return null;
  const { id, name } = potIn(flat, after.potId);
  const change = { removed: before && [before], added: [after] };
  const shortMinor = shortfallOf(flat.ledger, change, id);
  if (shortMinor === 0) return null;
  return phrase('potShort', 'This takes {amount} more than is in “{name}”.', {
    name,
    amount: shown(shortMinor, (minor) =>
      formatMoney(minor, plainMoneyFormat(flat)),
    ),
  });
}

/** One confirmation answers them all, so all are asked at once, under the code of the first. */
export function askFirst(...questions: (Phrase | null)[]): void {
  const asked = questions.filter((question) => question !== null);
  const [first, second] = asked;
  if (!first) return;
  const reason = shown(
    asked.map(({ code }) => code),
    () => asked.map(say).join(' '),
  );
  throw needsConfirmation(
    second ? { code: first.code, text: '{reason}', params: { reason } } : first,
  );
}
