import type { ActivityWords } from '../activity/sentences.ts';
import { formatMoney, type MoneyFormat } from '../amounts/amount-format.ts';
import type { Day } from '../calendar/day.ts';
import { formatDay } from '../calendar/wording.ts';
import type { PushMessage } from '../contract/live.ts';
import type { Notice } from '../contract/notices.ts';
import type { FlatSnapshot } from '../contract/sync.ts';
import { FORMER_FLATMATE } from '../former-flatmate.ts';
import { t } from '../language/translate.ts';
import { distinctNames } from '../people/names.ts';
import { BILL_NOTICES, type BillNotices } from './bills.ts';
import { CHORE_NOTICES, type ChoreNotices } from './chores.ts';
import type { NoticeEntries, NoticeEntry } from './entry.ts';
import { EXPENSE_NOTICES, type ExpenseNotices } from './expenses.ts';
import { SETTLING_NOTICES, type SettlingNotices } from './settling.ts';

export interface NoticeParams
  extends ChoreNotices, BillNotices, ExpenseNotices, SettlingNotices {
  reminderDue: { title: string };
}

export type NoticeCode = keyof NoticeParams;

/** What a notice says, before anyone knows who will read it. */
export type NoticeContent = {
  [Code in NoticeCode]: { code: Code; params: NoticeParams[Code] };
}[NoticeCode];

export type NoticeDraft = NoticeContent &
  Pick<PushMessage, 'key' | 'fireAt' | 'subject' | 'fromId'>;

const NOTICES: NoticeEntries<NoticeParams> = {
  ...CHORE_NOTICES,
  ...BILL_NOTICES,
  ...EXPENSE_NOTICES,
  ...SETTLING_NOTICES,
  reminderDue: { kind: 'reminder', title: ({ title }) => title },
};

type Coded = Pick<PushMessage, 'code' | 'params'>;
type Worded = Pick<PushMessage, 'kind' | 'title'>;

/** A newer server may know more codes. */
function entryOf({ code }: Coded): NoticeEntry<object> | undefined {
  return NOTICES[code as NoticeCode] as NoticeEntry<object> | undefined;
}

export function noticeWordsOf(
  members: Parameters<typeof distinctNames>[0],
  format: MoneyFormat,
  today: Day,
): ActivityWords {
  return {
    name: (userId) => distinctNames(members).get(userId) ?? t(FORMER_FLATMATE),
    money: (amountMinor) => formatMoney(amountMinor, format),
    day: (day) => formatDay(day, today),
  };
}

/** With its title in the reader's language. One with an unknown code keeps the words that it came with. */
export function wordNotice<Given extends NoticeContent | (Coded & Worded)>(
  notice: Given,
  words: ActivityWords,
): Given & Worded {
  const entry = entryOf(notice);
  return entry
    ? { ...notice, kind: entry.kind, title: entry.title(notice.params, words) }
    : (notice as Given & Worded);
}

/** The member's unseen notices, without those about a turn that is over or a debt that is paid. */
export function waitingNotices(
  snapshot: FlatSnapshot,
  readerId: string,
): Notice[] {
  return snapshot.notices.filter(
    (notice) =>
      entryOf(notice)?.stillMatters?.({ ...notice, snapshot, readerId }) ??
      true,
  );
}
