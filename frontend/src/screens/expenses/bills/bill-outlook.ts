import {
  dueDayProblem,
  dueDaysUntil,
  formatDay,
  periodOf,
  say,
  staysPaused,
  t,
  timetableFrom,
  type BillEdit,
  type CostPeriod,
  type Day,
  type RecurringBill,
  type Timetable,
} from '@flatmate/core';

/** What saving the form would lead to. */
export interface BillOutlook {
  timetable: Timetable;
  period?: CostPeriod;
  problem: string | null;
  /** To be read beside Save. */
  consequence?: string;
}

/** `bill` is as it stands now, or for a new one, what is typed. */
export function outlookOf(
  bill: Partial<RecurringBill> & Timetable,
  edit: BillEdit,
  { hasAmount, today }: { hasAmount: boolean; today: Day },
): BillOutlook {
  const { frequency = bill.frequency, dueDay = bill.dueDay } = edit;
  const { covers = bill.covers ?? null, endDay = bill.endDay ?? null } = edit;
  const timetable = timetableFrom({ ...edit, frequency, dueDay }, bill);
  const period = periodOf({ ...timetable, covers }, timetable.dueDay);
  const problem = edit.dueDay ? dueDayProblem(dueDay, [], today) : null;
  if (problem) return { timetable, problem: say(problem) };

  const { days } = dueDaysUntil({ ...timetable, endDay }, today);
  const [first] = days;
  // Days whose expenses still stand are passed over, and only the server knows which do.
  const mayBePosted = timetable.dueDay <= (bill.lastPostedDay ?? '');
  const backlog = first && { count: days.length, day: formatDay(first, today) };
  const consequence = [
    endDay !== null &&
      endDay < timetable.dueDay &&
      t('It ends before it is next due.'),
    staysPaused(bill) && t('It stays paused, so nothing is posted.'),
    !hasAmount && t('With no amount, it asks each time.'),
    backlog &&
      (mayBePosted
        ? t(
            '{count, plural, one {Saving posts up to # expense now, for {day}.} other {Saving posts up to # expenses now, from {day}.}}',
            backlog,
          )
        : t(
            '{count, plural, one {Saving posts # expense now, for {day}.} other {Saving posts # expenses now, from {day}.}}',
            backlog,
          )),
  ].find((sentence) => typeof sentence === 'string');
  return { timetable, period, problem, consequence };
}
