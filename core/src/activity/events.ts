import { BILL_SENTENCES, type BillEvents } from './bills.ts';
import { CHORE_SENTENCES, type ChoreEvents } from './chores.ts';
import { MONEY_SENTENCES, type MoneyEvents } from './money.ts';
import { PEOPLE_SENTENCES, type PeopleEvents } from './people.ts';
import { REMINDER_SENTENCES, type ReminderEvents } from './reminders.ts';
import type {
  ActivitySentence,
  ActivityWords,
  Sentences,
} from './sentences.ts';

interface Events
  extends PeopleEvents, ChoreEvents, MoneyEvents, BillEvents, ReminderEvents {
  nameChanged: object;
  accountDeleted: object;
  /** Stands in for a write that said nothing of itself. */
  changed: { sections: string[] };
}

/** One with a `choreId` also shows on that chore. */
export type ActivityEvent = {
  [Kind in keyof Events]: { kind: Kind } & Events[Kind];
}[keyof Events];

export type ActivityEntry = ActivityEvent & {
  /** Rises with each entry. */
  position: number;
  at: string;
  /** Null for what the server did by itself. */
  actorId: string | null;
};

export interface ActivityPage {
  entries: ActivityEntry[];
  nextCursor: string | null;
}

const SENTENCES: Sentences<Events> = {
  ...PEOPLE_SENTENCES,
  ...CHORE_SENTENCES,
  ...MONEY_SENTENCES,
  ...BILL_SENTENCES,
  ...REMINDER_SENTENCES,
  nameChanged: () => ({ text: 'changed their name' }),
  accountDeleted: () => ({ text: 'deleted their account' }),
  changed: () => ({ text: 'made a change' }),
};

export function describeActivity(
  entry: ActivityEntry,
  words: ActivityWords,
): ActivitySentence {
  // A newer server may know more kinds.
  const sentenceOf = SENTENCES[entry.kind] ?? SENTENCES.changed;
  const { text, details } = sentenceOf(entry as never, {
    ...words,
    actorId: entry.actorId,
  });
  const actor = entry.actorId === null ? 'Flatmate' : words.name(entry.actorId);
  return { text: `${actor} ${text}`, details };
}
