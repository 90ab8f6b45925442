import { dequal } from 'dequal/lite';
import type { Cost, CostInput, Share } from '../contract/costs.ts';
import type { Expense } from '../contract/entries.ts';
import type { ExpenseContent, ExpenseEdit } from '../contract/expenses.ts';
import { costFrom, type Books } from './cost-from.ts';
import { inputOf, peopleIn, withoutUnused } from './cost.ts';
import { leaversOn } from './entry-rules.ts';

/** What the shares depend on, whatever order the people are in. */
function basisOf(cost: Cost): object {
  const { amountMinor, splitMethod, participants, items, period } =
    inputOf(cost);
  return {
    amountMinor,
    splitMethod,
    participants: participants.sort((a, b) => (a.userId < b.userId ? -1 : 1)),
    items: items?.map((item) => [item.amountMinor, [...item.userIds].sort()]),
    period,
  };
}

type SentBack = Partial<Omit<CostInput, 'amountMinor'>>;

/**
 * A client that knows only one payer and the shares sends its whole form back. Where that repeats the answer it must
 * not undo what the answer summed up: several payers, or someone who shares only an item.
 */
export function withoutEchoes<Edit extends SentBack>(
  {
    payerId,
    splitMethod,
    shares,
  }: Pick<Cost, 'payerId' | 'splitMethod' | 'shares'>,
  edit: Edit,
): Edit {
  const { description, participants } = edit;
  const knowsMore = (
    ['payers', 'items', 'period', 'original', 'weightDecimals'] as const
  ).some((name) => edit[name] !== undefined);
  if (knowsMore || !description || !edit.payerId || !participants) return edit;
  const repeats = ({ userId, weight, shareMinor }: Share): boolean =>
    participants.some(
      (sent) =>
        sent.userId === userId &&
        (weight === undefined || sent.weight === weight) &&
        (splitMethod !== 'exact' || sent.shareMinor === shareMinor),
    );
  const isSameSplit =
    edit.splitMethod === splitMethod &&
    participants.length === shares.length &&
    shares.every(repeats);
  return {
    ...edit,
    payerId: edit.payerId === payerId ? undefined : edit.payerId,
    participants: isSameSplit ? undefined : participants,
  };
}

/** Keeps what the edit does not name. Naming one payer replaces several. */
export function mergeCostEdit<Input extends Partial<CostInput>>(
  input: Input,
  edit: Partial<CostInput>,
): Input {
  const { payerId, payers } = edit.payerId || edit.payers ? edit : input;
  return withoutUnused({ ...input, ...withoutUnused(edit), payerId, payers });
}

/** The stored shares stay, unless the amount or the split changed, or the edit names the period. */
export function editCost(
  cost: Cost,
  edit: Partial<CostInput>,
  books: Books,
  allowedLeavers: string[],
): Cost {
  const stored = inputOf(cost);
  // Going over to exact without naming amounts fixes the shares as they are.
  if (edit.splitMethod === 'exact') stored.participants = cost.shares;
  const input = mergeCostEdit(stored, edit);

  if (edit.period === undefined) {
    // Without its period, since days that have moved since must neither change nor refuse this edit.
    const undated = costFrom({ ...input, period: null }, books, allowedLeavers);
    const { shares, participants, period } = cost;
    if (dequal(basisOf({ ...undated, period }), basisOf(cost))) {
      const items = undated.items?.map((item, place) => ({
        ...item,
        userIds: cost.items?.[place]?.userIds ?? item.userIds,
      }));
      return withoutUnused({ ...undated, shares, participants, period, items });
    }
  }
  return costFrom(input, books, allowedLeavers);
}

/** Leavers whom the expense already names may stay in it. */
export function editExpense(
  expense: ExpenseContent,
  { date: newDate, ...edit }: ExpenseEdit,
  books: Books,
): ExpenseContent {
  const date = newDate ?? expense.date;
  const period = edit.period === undefined ? expense.period : edit.period;
  const allowed = [
    ...peopleIn(expense),
    ...leaversOn({ date, period }, books.people),
  ];
  return {
    kind: expense.kind,
    date,
    ...editCost(expense, withoutEchoes(expense, edit), books, allowed),
  };
}

export function contentOf(expense: Expense): ExpenseContent {
  const {
    id,
    flatId,
    createdBy,
    createdAt,
    editedAt,
    deletedAt,
    deletedBy,
    billId,
    importId,
    ...content
  } = expense;
  return content;
}

export function withContent(
  expense: Expense,
  content: ExpenseContent,
): Expense {
  const replaced = contentOf(expense);
  const record = Object.entries(expense).filter(
    ([name]) => !(name in replaced),
  );
  return { ...Object.fromEntries(record), ...content } as Expense;
}
