import { msg, t } from '../language/translate.ts';
import type { ActivitySentence, Sentences } from './sentences.ts';

/** A payment has no description. */
interface EntryEvent {
  entryId: string;
  description: string | null;
}

export interface HistoryEvents {
  commentAdded: EntryEvent;
  commentDeleted: EntryEvent;
  photoAdded: EntryEvent;
  photoDeleted: EntryEvent;
  importCategorised: { rowCount: number };
}

function aboutEntry(onExpense: string, onPayment: string) {
  return (
    { description }: EntryEvent,
    { actor }: { actor: string },
  ): ActivitySentence => ({
    text: description
      ? t(onExpense, { actor, description })
      : t(onPayment, { actor }),
  });
}

export const HISTORY_SENTENCES: Sentences<HistoryEvents> = {
  commentAdded: aboutEntry(
    msg('{actor} commented on “{description}”'),
    msg('{actor} commented on a payment'),
  ),
  commentDeleted: aboutEntry(
    msg('{actor} deleted a comment on “{description}”'),
    msg('{actor} deleted a comment on a payment'),
  ),
  photoAdded: aboutEntry(
    msg('{actor} added a photo to “{description}”'),
    msg('{actor} added a photo to a payment'),
  ),
  photoDeleted: aboutEntry(
    msg('{actor} deleted a photo from “{description}”'),
    msg('{actor} deleted a photo from a payment'),
  ),
  importCategorised: ({ rowCount }, { actor }) => ({
    text: t(
      '{actor} filled in {rowCount, plural, one {# category} other {# categories}} from a file',
      { actor, rowCount },
    ),
  }),
};
