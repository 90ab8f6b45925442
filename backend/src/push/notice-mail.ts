import {
  dayAt,
  formatDay,
  noticeWordsOf,
  plainMoneyFormat,
  t,
  timeAt,
  wordNotice,
  type NoticeContent,
} from '@flatmate/core';
import type { Resident } from '../db/queries/memberships.ts';
import type { DueMail } from '../db/queries/notice-mails.ts';
import type { Mail } from '../mail/mailer.ts';

export function noticeMailOf(
  { notice, flat }: DueMail,
  {
    address,
    serverUrl,
    stopToken,
  }: Record<'address' | 'serverUrl' | 'stopToken', string>,
  members: Resident[],
): Mail {
  const { userId, key, fireAt, fromId } = notice;
  const instant = new Date(fireAt);
  const day = dayAt(instant, flat.timeZone);
  const words = noticeWordsOf(members, plainMoneyFormat(flat), day);
  const { title } = wordNotice(notice as NoticeContent, words);
  const stopUrl = `${serverUrl}/stop-mails/${userId}/${stopToken}`;
  return {
    id: `${userId} ${key} ${notice.sentAt}`,
    to: address,
    subject: title,
    text: [
      title,
      ...(fromId ? [t('From {name}', { name: words.name(fromId) })] : []),
      t('{flatName}, {day} at {time}', {
        flatName: flat.name,
        day: formatDay(day, day),
        time: timeAt(instant, flat.timeZone).slice(0, 5),
      }),
      '',
      t('Open Flatmate: {url}', { url: `${serverUrl}/app/` }),
      '',
      t('Stop these mails: {url}', { url: stopUrl }),
      '',
    ].join('\n'),
    headers: {
      'List-Unsubscribe': `<${stopUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}
