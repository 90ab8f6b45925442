import {
  phrase,
  RuleError,
  type NoticeContent,
  type Subject,
} from '@flatmate/core';
import { hasNotice } from '../db/queries/notices.ts';
import type { FlatChange } from '../write/flat-change.ts';

type Nudge = NoticeContent & {
  fromId: string;
  toId: string;
  subject: Subject;
};

/** One flatmate reminds another of something: at most once in the flat's day, whoever sends it. */
export async function nudge(
  change: FlatChange,
  { fromId, toId, subject, ...content }: Nudge,
): Promise<void> {
  if (toId === fromId) {
    throw new RuleError(
      'invalid',
      phrase('nudgeToSelf', 'You cannot send a reminder to yourself'),
    );
  }
  if (!change.accountHolderIds.includes(toId)) {
    throw new RuleError(
      'conflict',
      phrase(
        'nudgeNeedsAccount',
        'They do not use the app in this flat. Share a message instead',
      ),
    );
  }
  const key = `nudge:${subject.type}:${subject.id}:${change.today}`;
  const flatId = change.flat.id;
  if (await hasNotice(change.db, { flatId, userId: toId, key })) {
    throw new RuleError(
      'conflict',
      phrase(
        'nudgedToday',
        'They have already been reminded of this today. The limit is once a day',
      ),
    );
  }
  const fireAt = change.now.toISOString();
  change.push([toId], { ...content, key, fireAt, subject, fromId });
}
