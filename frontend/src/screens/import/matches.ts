import { NEW_PERSON, NEW_RESIDENT, t } from '@flatmate/core';
import type { Option } from '../../components';

/** Who a name in the file is: a member's id, one of the two kinds of new name, or null until that is said. */
export type Match = string | null;

export function newNames(): Option<string>[] {
  return [
    {
      value: NEW_RESIDENT,
      label: t('Lives here'),
      detail: t('Added by name. They can claim it when they join.'),
    },
    {
      value: NEW_PERSON,
      label: t('Has left'),
      detail: t('Kept in the history and the balances only.'),
    },
  ];
}

export function isMember(match: Match): match is string {
  return match !== null && match !== NEW_RESIDENT && match !== NEW_PERSON;
}

export function peopleOption(matches: Match[]): string {
  return matches.map((match) => match ?? NEW_PERSON).join();
}
