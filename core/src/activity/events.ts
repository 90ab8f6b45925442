import { t } from '../language/translate.ts';
import { BILL_SENTENCES, type BillEvents } from './bills.ts';
import { CHORE_SENTENCES, type ChoreEvents } from './chores.ts';
import { HISTORY_SENTENCES, type HistoryEvents } from './history.ts';
import { MONEY_SENTENCES, type MoneyEvents } from './money.ts';
import { OFFER_SENTENCES, type OfferEvents } from './offers.ts';
import { PEOPLE_SENTENCES, type PeopleEvents } from './people.ts';
import { POT_SENTENCES, type PotEvents } from './pots.ts';
import { REMINDER_SENTENCES, type ReminderEvents } from './reminders.ts';
import { ROOM_SENTENCES, type RoomEvents } from './rooms.ts';
import type {
  ActivitySentence,
  ActivityWords,
  Sentences,
} from './sentences.ts';

interface Events
  extends
    PeopleEvents,
    HistoryEvents,
    RoomEvents,
    OfferEvents,
    ChoreEvents,
    MoneyEvents,
    BillEvents,
    PotEvents,
    ReminderEvents {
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
  ...ROOM_SENTENCES,
  ...OFFER_SENTENCES,
  ...CHORE_SENTENCES,
  ...MONEY_SENTENCES,
  ...HISTORY_SENTENCES,
  ...BILL_SENTENCES,
  ...POT_SENTENCES,
  ...REMINDER_SENTENCES,
  nameChanged: (_, { actor }) => ({
    text: t('{actor} changed their name', { actor }),
  }),
  accountDeleted: (_, { actor }) => ({
    text: t('{actor} deleted their account', { actor }),
  }),
  changed: (_, { actor }) => ({ text: t('{actor} made a change', { actor }) }),
};

export function describeActivity(
  entry: ActivityEntry,
  words: ActivityWords,
): ActivitySentence {
  // A newer server may know more kinds.
  const sentenceOf = SENTENCES[entry.kind] ?? SENTENCES.changed;
  const { actorId } = entry;
  const actor = actorId === null ? 'Flatmate' : words.name(actorId);
  return sentenceOf(entry as never, {
    ...words,
    actorId,
    actor,
  });
}
