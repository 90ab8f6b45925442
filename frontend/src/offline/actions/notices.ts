import type { NoticesSeen } from '@flatmate/core';
import type { ActionKind } from '../action-kind';

export const seeNotices: ActionKind<NoticesSeen> = {
  request: (body) => ({ method: 'POST', path: '/notices/seen', body }),
  apply(snapshot, { keys }) {
    const notices = snapshot.notices.filter(({ key }) => !keys.includes(key));
    return notices.length === snapshot.notices.length
      ? snapshot
      : { ...snapshot, notices };
  },
};
