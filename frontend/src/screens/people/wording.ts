import {
  countOf,
  formatDay,
  listInWords,
  type Day,
  type Member,
  type Stay,
} from '@flatmate/core';
import { joinParts } from '../wording';

export function describeStay({ from, to }: Stay, today: Day): string {
  const first = from && formatDay(from, today);
  if (to === null) return first ? `From ${first}` : 'From the start';
  const last = formatDay(to, today);
  return first ? `${first} to ${last}` : `From the start to ${last}`;
}

/** What sets a member apart in a list; empty when nothing does. */
export function describeStanding(member: Member, today: Day): string {
  const { role, status, nameOnly, claimedName, displayName, stays } = member;
  const { from, to } = stays.at(-1) ?? {};
  return joinParts(
    role === 'admin' && 'Admin',
    nameOnly && 'No account',
    claimedName !== null &&
      claimedName !== displayName &&
      `Joined as ${claimedName}`,
    from && from > today && `Moves in ${formatDay(from, today)}`,
    status === 'active'
      ? to && `Last day ${formatDay(to, today)}`
      : `Moved out${to ? ` ${formatDay(to, today)}` : ''}`,
  );
}

/** "2 rotations and 1 bill" */
export function countPlaces(rotations: number, bills: number): string {
  return listInWords([
    ...(rotations > 0 ? [countOf(rotations, 'rotation')] : []),
    ...(bills > 0 ? [countOf(bills, 'bill')] : []),
  ]);
}
