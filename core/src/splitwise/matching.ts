import { phrase } from '../language/index.ts';
import { NEW_PERSON, NEW_RESIDENT } from '../contract/imports.ts';
import { foldText } from '../fold-text.ts';
import { findPerson, type Person } from '../costs/books.ts';
import { RuleError } from '../rule-error.ts';

export interface NamedPerson extends Person {
  displayName: string;
}

/** A column of an imported file. Without an id, that import brought nothing of theirs. */
export interface MatchedName {
  name: string;
  userId: string | null;
}

function fold(name: string): string {
  return foldText(name).replace(/\s+/g, ' ').trim();
}

/** Tells equal names apart: "Sam", "Sam (2)". */
export function distinctNames(names: string[]): string[] {
  const taken = new Set<string>();
  return names.map((name) => {
    let label = name;
    for (let count = 2; taken.has(fold(label)); count += 1) {
      label = `${name} (${count})`;
    }
    taken.add(fold(label));
    return label;
  });
}

/** The names of a file as they compare with those of another. */
export function nameKeysOf(names: string[]): string[] {
  return distinctNames(names).map(fold);
}

const isShortFor = (short: string, long: string): boolean =>
  long.startsWith(`${short} `);

/**
 * For each name: whom it meant in the latest earlier import, else the member of that name, else the only
 * member whom it can be a longer or shorter name for ("Sam Lee" and "Sam").
 */
export function suggestMatches(
  names: string[],
  members: NamedPerson[],
  earlierImports: MatchedName[][],
): (string | null)[] {
  const keys = nameKeysOf(names);
  const memberKeys = nameKeysOf(members.map(({ displayName }) => displayName));
  const remembered = new Map<string | undefined, string>();
  for (const people of earlierImports) {
    const earlierKeys = nameKeysOf(people.map(({ name }) => name));
    people.forEach(({ userId }, column) => {
      const isMember = members.some((member) => member.userId === userId);
      if (userId && isMember && !remembered.has(earlierKeys[column])) {
        remembered.set(earlierKeys[column], userId);
      }
    });
  }
  const sure = keys.map(
    (key) => remembered.get(key) ?? members[memberKeys.indexOf(key)]?.userId,
  );

  const candidates = keys.map((key, column) =>
    members.filter(
      ({ userId, displayName }) =>
        sure[column] === undefined &&
        !sure.includes(userId) &&
        (isShortFor(key, fold(displayName)) ||
          isShortFor(fold(displayName), key)),
    ),
  );
  const claims = candidates.flat();
  return candidates.map(([only, ...others], column) => {
    const isClear =
      only &&
      others.length === 0 &&
      claims.indexOf(only) === claims.lastIndexOf(only);
    return isClear ? only.userId : (sure[column] ?? null);
  });
}

/** Reads the `people` option. */
export function readMatches(
  option: string,
  names: string[],
  members: Person[],
): (string | null)[] {
  const choices = option.split(',');
  if (choices.length !== names.length) {
    throw new RuleError(
      'invalid',
      phrase(
        'importPeopleCount',
        "The file has {count, plural, one {# person} other {# people}}. Give a member's id, “{resident}” or “{leaver}” for each",
        { count: names.length, resident: NEW_RESIDENT, leaver: NEW_PERSON },
      ),
      { field: 'people' },
    );
  }
  return choices.map((choice) =>
    choice === NEW_PERSON || choice === NEW_RESIDENT
      ? null
      : findPerson(members, choice, 'people').userId,
  );
}
