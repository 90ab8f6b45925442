import {
  changedFields,
  namesExactly,
  participantsOf,
  residentsOf,
  spanAfter,
  type Books,
  type CostPeriod,
  type Day,
  type Expense,
  type ExpenseEdit,
  type MoneyFormat,
  type NamedSplit,
} from '@flatmate/core';
import {
  blankCostDraft,
  changedCost,
  costDraftOf,
  itemsAmong,
  readCost,
  withoutPayers,
  type CostDraft,
  type CostReading,
} from './cost-draft';
import {
  EQUAL_AMONG_RESIDENTS,
  idsOf,
  splitDraftLike,
  splitOf,
  type Roster,
  type SplitDraft,
} from './split-draft';

export interface Timing {
  date: Day;
  period: CostPeriod | null;
}

export type ExpenseDraft = CostDraft & Timing;

/** What a new entry starts from. */
export interface ExpenseStart {
  copying?: Expense;
  refunding?: Expense;
  description?: string;
  payerId?: string;
  potId?: string;
  shoppingItemIds?: string[];
}

const AS_ITS_EXPENSE: SplitDraft = {
  ...EQUAL_AMONG_RESIDENTS,
  choice: 'byExpense',
};

function timingOf({ date, period }: Expense): Timing {
  return { date, period: period ?? null };
}

export function draftOfExpense(
  expense: Expense,
  format: MoneyFormat,
): ExpenseDraft {
  const draft = { ...costDraftOf(expense, format), ...timingOf(expense) };
  return expense.refundOf && draft.split.choice === 'shares'
    ? { ...draft, split: AS_ITS_EXPENSE }
    : draft;
}

export function newExpenseDraft(
  { copying, refunding, description = '', payerId, potId }: ExpenseStart,
  {
    books,
    today,
    myId,
    usualSplit,
  }: { books: Books; today: Day; myId: string; usualSplit?: NamedSplit },
): ExpenseDraft {
  const blank = {
    ...blankCostDraft(payerId ?? potId ?? myId),
    date: today,
    period: null,
  };
  if (refunding) {
    return {
      ...draftOfExpense(refunding, books.format),
      ...{ note: null, payers: null, items: null, foreign: null, period: null },
      kind: 'refund',
      date: today,
      split: AS_ITS_EXPENSE,
    };
  }
  if (copying) {
    const { period, items = null } = copying;
    const timing = {
      date: today,
      period: period ? { ...period, ...spanAfter(period) } : null,
    };
    const residentIds = residentsOf(timing, books.people);
    const leavers = books.people.filter(({ status }) => status === 'left');
    return {
      ...withoutPayers(draftOfExpense(copying, books.format), idsOf(leavers)),
      ...timing,
      items: itemsAmong(items, (userId) => residentIds.includes(userId)),
      split: splitDraftLike(splitOf(copying), copying, books),
    };
  }
  return {
    ...blank,
    description,
    potId: potId ?? null,
    split: usualSplit ? splitDraftLike(usualSplit, blank, books) : blank.split,
  };
}

/** An entry for everyone keeps the people that it has, until it moves to days with other residents. */
export function rosterOf(
  timing: Timing,
  { people }: Books,
  editing?: Expense,
): Roster {
  const residentIds = residentsOf(timing, people);
  const keepsPeople =
    editing?.everyone &&
    changedFields(timingOf(editing), timing).period === undefined &&
    residentsOf(editing, people).join() === residentIds.join();
  return {
    residentIds: keepsPeople ? idsOf(participantsOf(editing)) : residentIds,
  };
}

/** What the form changes of an expense. */
export function expenseEditOf(
  expense: Expense,
  reading: CostReading,
  timing: Timing,
  books: Books,
): ExpenseEdit {
  const { format, people } = books;
  const before = readCost(
    draftOfExpense(expense, format),
    rosterOf(timingOf(expense), books, expense),
    format,
  );
  const { amountMinor, ...changed } = changedCost(before, reading);
  const { participants, splitMethod } = changed;
  const isStillEveryone =
    expense.everyone &&
    splitMethod === 'shares' &&
    participants &&
    namesExactly(participants, residentsOf(timing, people));
  return {
    ...changed,
    ...changedFields(timingOf(expense), timing),
    amountMinor: amountMinor ?? undefined,
    everyone: isStillEveryone || undefined,
  };
}
