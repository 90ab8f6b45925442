import {
  formatDay,
  listInWords,
  t,
  type Day,
  type Member,
  type Stay,
} from '@flatmate/core';
import { joinParts } from '../wording';

export function describeStay({ from, to }: Stay, today: Day): string {
  const first = from && formatDay(from, today);
  if (to === null) {
    return first ? t('From {first}', { first }) : t('From the start');
  }
  const last = formatDay(to, today);
  return first
    ? t('{from} to {to}', { from: first, to: last })
    : t('From the start to {last}', { last });
}

/** What sets a member apart in a list; empty when nothing does. */
export function describeStanding(member: Member, today: Day): string {
  const { role, status, nameOnly, claimedName, displayName, stays } = member;
  const { from, to } = stays.at(-1) ?? {};
  return joinParts(
    role === 'admin' && t('Admin'),
    nameOnly && t('No account'),
    claimedName !== null &&
      claimedName !== displayName &&
      t('Joined as {name}', { name: claimedName }),
    from &&
      from > today &&
      t('Moves in {day}', { day: formatDay(from, today) }),
    status === 'active'
      ? to && t('Last day {day}', { day: formatDay(to, today) })
      : to
        ? t('Moved out {day}', { day: formatDay(to, today) })
        : t('Moved out'),
    member.readOnly && t('Read-only'),
  );
}

/** "2 rotations and 1 bill" */
export function countPlaces(rotations: number, bills: number): string {
  return listInWords([
    ...(rotations > 0
      ? [
          t('{count, plural, one {# rotation} other {# rotations}}', {
            count: rotations,
          }),
        ]
      : []),
    ...(bills > 0
      ? [t('{count, plural, one {# bill} other {# bills}}', { count: bills })]
      : []),
  ]);
}
