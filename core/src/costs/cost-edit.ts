import { dequal } from 'dequal/lite';
import type { Cost, CostInput } from '../contract/costs.ts';
import type { Expense } from '../contract/entries.ts';
import type { ExpenseContent, ExpenseEdit } from '../contract/expenses.ts';
import { phrase } from '../language/index.ts';
import { roomsAsPosted } from '../rooms/occupancy.ts';
import { refuseCost, type Books, type Naming } from './books.ts';
import { costFrom, outlayFrom } from './cost-from.ts';
import { inputOf, peopleIn, readByMethod, withoutUnused } from './cost.ts';
import { leaversOn } from './entry-rules.ts';
import { withSplitChecked } from './expense-from.ts';
import { residentsOf } from './residents.ts';
import {
  checkOneWayToShare,
  SHARING_RULES,
  type Sharing,
  type SharingInput,
} from './sharers.ts';

/** Whatever order the people are in. */
function splitOf(input: CostInput): object {
  const { splitMethod, participants = [] } = input;
  return {
    splitMethod,
    rules: [!!input.byRoom, !!input.byItems],
    weightDecimals: (splitMethod === 'shares' && input.weightDecimals) || 0,
    participants: readByMethod(participants, splitMethod).sort((a, b) =>
      a.userId < b.userId ? -1 : 1,
    ),
  };
}

function amountsOf({ amountMinor, items = [] }: CostInput): object {
  return {
    amountMinor,
    items: items.map((item) => [item.amountMinor, [...item.userIds].sort()]),
  };
}

function daysAsPosted(cost: Cost, input: CostInput): Sharing | undefined {
  const { splitMethod, weightDecimals, participants, period } = cost;
  const { byRoom, rooms } = cost;
  if (!period || !participants) return undefined;
  return {
    ...{ splitMethod, weightDecimals, participants, period, byRoom, rooms },
    everyone: input.everyone || undefined,
  };
}

/** Naming people replaces a rule such as "everyone", and one rule replaces another. */
function editedSharing(stored: SharingInput, edit: SharingInput): SharingInput {
  const { everyone, byRoom, byItems, participants, splitMethod } = edit;
  const rules = { everyone, byRoom, byItems };
  const hasRuledWeights = stored.byRoom || stored.byItems;
  if (byRoom || byItems) return { ...rules, splitMethod: 'shares' };
  if (everyone) {
    const keepsWeights = stored.splitMethod === 'shares' && !hasRuledWeights;
    return {
      ...rules,
      splitMethod: splitMethod ?? (keepsWeights ? 'shares' : 'equal'),
    };
  }
  const endsRule =
    participants ||
    splitMethod === 'exact' ||
    (splitMethod === 'equal' && hasRuledWeights);
  return endsRule ? rules : {};
}

/** Keeps what the edit does not name. Naming one payer replaces several. */
export function mergeCostEdit<Input extends Partial<CostInput>>(
  input: Input,
  edit: Partial<CostInput>,
): Input {
  checkOneWayToShare(edit);
  if (edit.potId !== undefined && edit.potId !== input.potId) {
    refuseCost(
      'potId',
      phrase('entryChangesBooks', 'An entry cannot move into or out of a pot'),
    );
  }
  const { payerId, payers } = edit.payerId || edit.payers ? edit : input;
  return withoutUnused({
    ...input,
    ...withoutUnused(edit),
    ...editedSharing(input, edit),
    payerId,
    payers,
  });
}

/** Days that have moved since must neither change nor refuse an edit that leaves the split alone. */
function withSameShares(cost: Cost, input: CostInput, naming: Naming): Cost {
  const { splitMethod, weightDecimals, participants, period, shares } = cost;
  const { byRoom, rooms, byItems, sharedAs } = cost;
  return {
    ...outlayFrom(input, naming),
    ...{ splitMethod, weightDecimals, participants, period, shares },
    ...{ byRoom, rooms, byItems, sharedAs },
    everyone: input.everyone === false ? undefined : cost.everyone,
    items: cost.items?.map((item, place) =>
      withoutUnused({
        ...item,
        description: input.items?.[place]?.description || undefined,
      }),
    ),
  };
}

/**
 * The days stay as they were posted, unless the split changed, the edit names the period or a rule, or an entry for
 * everyone moves to a date with other residents. Leavers whom the expense already names may stay in it.
 */
export function editExpense(
  expense: ExpenseContent,
  edit: ExpenseEdit,
  books: Books,
): ExpenseContent {
  const { kind, refundOf } = expense;
  const { date = expense.date } = edit;
  const { people } = books;
  const stored = inputOf(expense);
  const input = mergeCostEdit(
    // Going over to exact without naming amounts fixes the shares as they are.
    edit.splitMethod === 'exact'
      ? { ...stored, participants: expense.shares }
      : stored,
    edit,
  );
  const dated = { date, period: input.period };
  const allowedLeavers = [...peopleIn(expense), ...leaversOn(dated, people)];
  const countsAfresh =
    edit.period !== undefined ||
    SHARING_RULES.some((rule) => edit[rule]) ||
    (input.everyone &&
      !dequal(residentsOf(dated, people), residentsOf(expense, people)));
  const contentWith = (cost: Cost): ExpenseContent =>
    withoutUnused({ kind, date, refundOf, ...cost });
  const keepsDays = !countsAfresh && dequal(splitOf(input), splitOf(stored));
  if (keepsDays && dequal(amountsOf(input), amountsOf(stored))) {
    return contentWith(
      withSameShares(expense, input, { ...books, allowedLeavers }),
    );
  }

  const asPosted = {
    ...books,
    rooms: roomsAsPosted(expense.rooms, books.rooms),
  };
  const content = contentWith(
    costFrom(
      { ...input, date: countsAfresh ? date : undefined },
      asPosted,
      allowedLeavers,
      keepsDays ? daysAsPosted(expense, input) : undefined,
    ),
  );
  const choosesSplit =
    edit.participants || edit.splitMethod || (edit.byRoom && !expense.byRoom);
  return choosesSplit ? withSplitChecked(content, edit, books) : content;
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
    refundIds,
    commentCount,
    photoCount,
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
