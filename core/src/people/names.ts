import { foldText } from '../fold-text.ts';
import { FORMER_FLATMATE } from '../former-flatmate.ts';
import { t } from '../language/translate.ts';

/** Names that differ only in capitals, accents, spaces or invisible marks read the same. */
export function readingOf(name: string): string {
  return foldText(name).replace(
    /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]/g,
    '',
  );
}

/** What to call each of a flat's people, given in join order. Those who would read the same are numbered. */
export function distinctNames(
  people: readonly {
    userId: string;
    displayName: string;
    accountDeleted?: boolean;
  }[],
): Map<string, string> {
  const members = people.map(({ userId, displayName, accountDeleted }) => ({
    userId,
    displayName: accountDeleted ? t(FORMER_FLATMATE) : displayName,
  }));
  const bearers = new Map<string, number>();
  for (const { displayName } of members) {
    const reading = readingOf(displayName);
    bearers.set(reading, (bearers.get(reading) ?? 0) + 1);
  }

  // Someone may really be called "Sam (1)".
  const taken = new Set(bearers.keys());
  const numbered = (name: string): string => {
    let number = 1;
    while (taken.has(readingOf(`${name} (${number})`))) number += 1;
    taken.add(readingOf(`${name} (${number})`));
    return `${name} (${number})`;
  };
  return new Map(
    members.map(({ userId, displayName }) => [
      userId,
      bearers.get(readingOf(displayName)) === 1
        ? displayName
        : numbered(displayName),
    ]),
  );
}
