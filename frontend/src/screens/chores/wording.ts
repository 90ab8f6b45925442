import {
  countOf,
  daysBetween,
  describeTiming,
  formatDay,
  formatRelativeDay,
  isFarAhead,
  required,
  type Chore,
  type Day,
  type TurnDebt,
} from '@flatmate/core';
import { countPeople, joinParts } from '../wording';

export type NameOf = (userId: string) => string;

export function describeDue(dueDay: Day | null, today: Day): string {
  if (dueDay === null) return 'When needed';
  return dueDay < today
    ? `Overdue by ${countOf(daysBetween(dueDay, today), 'day')}`
    : `Due ${formatRelativeDay(dueDay, today)}`;
}

export function warnOfEarlyTick(chore: Chore, today: Day): string | false {
  return (
    isFarAhead(chore, today) &&
    `“${chore.title}” is not due until ${formatDay(required(chore.dueDay), today)}. Marking it done uses up that turn.`
  );
}

export function holderName(
  { assigneeId, assignment }: Pick<Chore, 'assigneeId' | 'assignment'>,
  nameOf: NameOf,
): string {
  if (assigneeId !== null) return nameOf(assigneeId);
  return assignment === 'anyone' ? 'Anyone' : 'Unassigned';
}

/** "Your turn", "Ben’s turn", "For anyone". */
export function describeHolder(
  { assigneeId, assignment }: Chore,
  myId: string,
  nameOf: NameOf,
): string {
  if (assigneeId === null) {
    return assignment === 'anyone' ? 'For anyone' : 'Unassigned';
  }
  return assigneeId === myId ? 'Your turn' : `${nameOf(assigneeId)}’s turn`;
}

/** "Ana owes you 2 turns". */
export function describeDebt(
  { fromId, toId, turns }: TurnDebt,
  myId: string,
  nameOf: NameOf,
): string {
  const debtor = fromId === myId ? 'You owe' : `${nameOf(fromId)} owes`;
  const owed = toId === myId ? 'you' : nameOf(toId);
  return `${debtor} ${owed} ${turns === 1 ? 'a turn' : `${turns} turns`}`;
}

export function describeOrder({ rotation }: Chore, nameOf: NameOf): string {
  return rotation.map(nameOf).join(' → ');
}

export function summariseRotation(chore: Chore): string {
  return joinParts(describeTiming(chore), countPeople(chore.rotation.length));
}

export function describeSpan(
  { from, to }: { from: Day; to: Day },
  today: Day,
): string {
  const first = formatDay(from, today);
  return from === to ? first : `${first} – ${formatDay(to, today)}`;
}
