import { pastSeenOccurrence, type NoticesSeen } from '@flatmate/core';
import type { ActionKind } from '../action-kind';

export const seeNotices: ActionKind<NoticesSeen> = {
  request: (body) => ({ method: 'POST', path: '/notices/seen', body }),
  apply(snapshot, { keys }) {
    const reminders = snapshot.reminders.map((reminder) =>
      pastSeenOccurrence(reminder, keys, snapshot.flat.timeZone),
    );
    const movedOn = reminders.filter(
      (reminder, at) => reminder !== snapshot.reminders[at],
    );
    // The occurrence that was seen has taken the place of any earlier one.
    const notices = snapshot.notices.filter(
      ({ key, subject }) =>
        !keys.includes(key) && !movedOn.some(({ id }) => id === subject.id),
    );
    if (movedOn.length > 0) return { ...snapshot, notices, reminders };
    return notices.length === snapshot.notices.length
      ? snapshot
      : { ...snapshot, notices };
  },
};
