import { NEW_PERSON, NEW_RESIDENT } from '@flatmate/core';

/** Who a name in the file is: a member's id, one of the two kinds of new name, or null until that is said. */
export type Match = string | null;

export const NEW_NAMES = [
  {
    value: NEW_RESIDENT,
    label: 'Lives here',
    detail: 'Added by name. They can claim it when they join.',
  },
  {
    value: NEW_PERSON,
    label: 'Has left',
    detail: 'Kept in the history and the balances only.',
  },
];

export function isMember(match: Match): match is string {
  return match !== null && !NEW_NAMES.some(({ value }) => value === match);
}

export function peopleOption(matches: Match[]): string {
  return matches.map((match) => match ?? NEW_PERSON).join();
}
