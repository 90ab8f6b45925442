import {
  countOf,
  dueDayProblem,
  dueDaysUntil,
  formatDay,
  periodOf,
  staysPaused,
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
  if (problem) return { timetable, problem };

  const { days } = dueDaysUntil({ ...timetable, endDay }, today);
  const [first] = days;
  // Days whose expenses still stand are passed over, and only the server knows which do.
  const atMost = timetable.dueDay <= (bill.lastPostedDay ?? '') ? 'up to ' : '';
  const consequence = [
    endDay !== null &&
      endDay < timetable.dueDay &&
      'It ends before it is next due.',
    staysPaused(bill) && 'It stays paused, so nothing is posted.',
    !hasAmount && 'With no amount, it asks for one on each due day.',
    first !== undefined &&
      `Saving posts ${atMost}${countOf(days.length, 'expense')} now, ${days.length > 1 ? 'from' : 'for'} ${formatDay(first, today)}.`,
  ].find((sentence) => typeof sentence === 'string');
  return { timetable, period, problem, consequence };
}
