import type { Day } from '../calendar/day.ts';
import { t } from '../language/translate.ts';
import type { NoticeEntries, NoticeSituation } from './entry.ts';

export interface ChoreNotices {
  turnToday: { title: string };
  choreNeeded: { title: string };
  turnNudged: { title: string };
  turnMissed: { title: string; dueDay: Day };
}

function isStillTheirTurn({
  subject,
  snapshot,
  readerId,
}: NoticeSituation<unknown>): boolean {
  return snapshot.chores.some(
    ({ id, turn, status, assigneeId }) =>
      subject.type === 'chore' &&
      id === subject.id &&
      turn === subject.turn &&
      status === 'pending' &&
      (assigneeId ?? readerId) === readerId,
  );
}

export const CHORE_NOTICES: NoticeEntries<ChoreNotices> = {
  turnToday: {
    kind: 'chore',
    title: ({ title }) => t('Your turn today: {title}', { title }),
    stillMatters: isStillTheirTurn,
  },
  choreNeeded: {
    kind: 'chore',
    title: ({ title }) => t('It needs doing: {title}', { title }),
    stillMatters: isStillTheirTurn,
  },
  turnMissed: {
    kind: 'chore',
    title: ({ title, dueDay }, { day }) =>
      t('“{title}” has moved on from your turn of {day}', {
        title,
        day: day(dueDay),
      }),
    stillMatters: ({ subject, snapshot }) =>
      snapshot.chores.some(({ id }) => id === subject.id),
  },
  turnNudged: {
    kind: 'nudge',
    title: ({ title }) => t('Still to do: {title}', { title }),
    stillMatters: isStillTheirTurn,
  },
};
