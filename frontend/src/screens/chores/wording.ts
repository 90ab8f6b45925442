import {
  daysBetween,
  describeTiming,
  formatDay,
  formatRelativeDay,
  isAssigneeAway,
  isFarAhead,
  required,
  staysHereOn,
  t,
  dayToBeHome,
  type Chore,
  type Day,
  type Household,
  type TurnDebt,
} from '@flatmate/core';
import { joinParts } from '../wording';

export type NameOf = (userId: string) => string;

export function describeXp(xp: number): string {
  return t('{xp} XP', { xp });
}

export function describeDue(dueDay: Day | null, today: Day): string {
  if (dueDay === null) return t('When needed');
  return dueDay < today
    ? t('{count, plural, one {Overdue by # day} other {Overdue by # days}}', {
        count: daysBetween(dueDay, today),
      })
    : t('Due {when}|Due tomorrow, Due in 5 days', {
        when: formatRelativeDay(dueDay, today),
      });
}

export function describePause(until: Day | null, today: Day): string {
  return until
    ? t('Paused until {day}', { day: formatDay(until, today) })
    : t('Paused|a chore');
}

export function warnOfEarlyTick(chore: Chore, today: Day): string | false {
  return (
    isFarAhead(chore, today) &&
    t('“{title}” is not due until {day}. Marking it done uses up that turn.', {
      title: chore.title,
      day: formatDay(required(chore.dueDay), today),
    })
  );
}

export function holderName(
  { assigneeId, assignment }: Pick<Chore, 'assigneeId' | 'assignment'>,
  nameOf: NameOf,
): string {
  if (assigneeId !== null) return nameOf(assigneeId);
  return assignment === 'anyone' ? t('Anyone') : t('Unassigned');
}

/** "Your turn", "Ben’s turn", "For anyone". */
export function describeHolder(
  { assigneeId, assignment }: Chore,
  myId: string,
  nameOf: NameOf,
): string {
  if (assigneeId === null) {
    return assignment === 'anyone' ? t('For anyone') : t('Unassigned');
  }
  return assigneeId === myId
    ? t('Your turn')
    : t('{name}’s turn', { name: nameOf(assigneeId) });
}

/** "for Ben", when a turn is held by someone other than its owner. */
export function describeOwner(
  { ownerId, assigneeId }: Pick<Chore, 'ownerId' | 'assigneeId'>,
  nameOf: NameOf,
  myId?: string,
): string | null {
  if (ownerId === null || ownerId === assigneeId) return null;
  return ownerId === myId
    ? t('for you|a turn done in your place')
    : t('for {name}|a turn done in their place', { name: nameOf(ownerId) });
}

/** Why a turn's holder will not be home for it, if they will not. */
export function describeAbsentHolder(
  turn: Pick<Chore, 'assigneeId' | 'dueDay'>,
  household: Household,
): string | null {
  const holder = household.members.get(turn.assigneeId ?? '');
  if (!holder || !isAssigneeAway(turn, household)) return null;
  return staysHereOn(holder, dayToBeHome(turn.dueDay, household))
    ? t('away|on a trip')
    : t('not moved in yet');
}

/** "Ana owes you 2 turns". */
export function describeDebt(
  { fromId, toId, turns }: TurnDebt,
  myId: string,
  nameOf: NameOf,
): string {
  const values = { debtor: nameOf(fromId), name: nameOf(toId), turns };
  if (fromId === myId) {
    return t(
      'You owe {name} {turns, plural, one {a turn} other {# turns}}',
      values,
    );
  }
  return toId === myId
    ? t(
        '{debtor} owes you {turns, plural, one {a turn} other {# turns}}',
        values,
      )
    : t(
        '{debtor} owes {name} {turns, plural, one {a turn} other {# turns}}',
        values,
      );
}

export function describeOrder({ rotation }: Chore, nameOf: NameOf): string {
  return rotation.map(nameOf).join(' → ');
}

export function summariseRotation(chore: Chore): string {
  return joinParts(
    describeTiming(chore),
    t('{count, plural, one {# person} other {# people}}', {
      count: chore.rotation.length,
    }),
  );
}

export function describeSpan(
  { from, to }: { from: Day; to: Day },
  today: Day,
): string {
  const first = formatDay(from, today);
  return from === to ? first : `${first} – ${formatDay(to, today)}`;
}
