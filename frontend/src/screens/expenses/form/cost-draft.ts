import {
  changedFields,
  formatAmount,
  plainRequestOf,
  readAmount,
  readPositiveAmount,
  storedRateOf,
  t,
  type BillCost,
  type CostInput,
  type CostItem,
  type MoneyFormat,
  type Payer,
  type PlainCostInput,
  type SharingInput,
} from '@flatmate/core';
import {
  foreignDraftOf,
  readForeign,
  type ForeignDraft,
} from './foreign-draft';
import {
  EQUAL_AMONG_RESIDENTS,
  readSplit,
  splitDraftOf,
  splitOf,
  type Roster,
  type SplitDraft,
} from './split-draft';

/** The fields that the expense form and the bill form share, as typed. Null is a part that is not in use. */
export interface CostDraft extends PlainCostInput {
  kind: 'expense' | 'refund';
  amount: string;
  potId: string | null;
  payerId: string;
  /** What each paid, by person. */
  payers: Record<string, string> | null;
  items: CostItem[] | null;
  foreign: ForeignDraft | null;
  split: SplitDraft;
}

export function blankCostDraft(payerId: string): CostDraft {
  return {
    ...plainRequestOf({ description: '' }),
    description: '',
    kind: 'expense',
    amount: '',
    potId: null,
    payerId,
    payers: null,
    items: null,
    foreign: null,
    split: EQUAL_AMONG_RESIDENTS,
  };
}

export function costDraftOf(
  cost: BillCost & { kind: string },
  format: MoneyFormat,
): CostDraft {
  const { amountMinor, payerId, payers, items = null, original } = cost;
  const paid = payers?.map(({ userId, paidMinor }) => [
    userId,
    formatAmount(paidMinor, format),
  ]);
  return {
    ...plainRequestOf(cost),
    kind: cost.kind === 'refund' ? 'refund' : 'expense',
    potId: cost.potId ?? null,
    amount: amountMinor ? formatAmount(amountMinor, format) : '',
    payerId,
    payers: paid ? Object.fromEntries(paid) : null,
    items,
    foreign: original ? foreignDraftOf(original, amountMinor, format) : null,
    split: splitDraftOf(splitOf(cost), format),
  };
}

/** Without these payers, so that the form asks who pays in their place. */
export function withoutPayers<Draft extends CostDraft>(
  draft: Draft,
  goneIds: string[],
): Draft {
  const { payerId, payers } = draft;
  return {
    ...draft,
    payerId: goneIds.includes(payerId) ? '' : payerId,
    payers:
      payers &&
      Object.fromEntries(
        Object.entries(payers).filter(([userId]) => !goneIds.includes(userId)),
      ),
  };
}

/** Items without anyone else, and without those that were only for others. */
export function itemsAmong(
  items: CostItem[] | null,
  isHere: (userId: string) => boolean,
): CostItem[] | null {
  const left = items
    ?.map((item) => ({ ...item, userIds: item.userIds.filter(isHere) }))
    .filter(({ userIds }) => userIds.length > 0);
  return left?.length ? left : null;
}

/** Blank and zero mean that they paid nothing. */
function readPayers(
  texts: Record<string, string>,
  format: MoneyFormat,
): { payers: Payer[]; problems: Record<string, string> } {
  const payers: Payer[] = [];
  const problems: Record<string, string> = {};
  for (const [userId, text] of Object.entries(texts).sort()) {
    const { amountMinor, problem } = readAmount(text.trim() || '0', format);
    if (problem) problems[userId] = problem;
    if (amountMinor) payers.push({ userId, paidMinor: amountMinor });
  }
  return { payers, problems };
}

export type OpenCostInput = Omit<CostInput, 'amountMinor'> & {
  amountMinor: number | null;
};

export interface CostReading {
  /** Its amount is null while that is blank or unreadable. */
  input: OpenCostInput;
  /** The part of `input` that says who shares it. */
  split: SharingInput;
  /** By person. */
  shareProblems: Record<string, string>;
  payerProblems: Record<string, string>;
  /** What has to be typed or corrected, the amount apart. */
  problem: string | null;
}

export function readCost(
  draft: CostDraft,
  roster: Roster,
  format: MoneyFormat,
): CostReading {
  const { split, problems: shareProblems } = readSplit(
    draft.split,
    roster,
    format,
  );
  const paid = draft.payers && readPayers(draft.payers, format);
  const payerProblems = paid?.problems ?? {};
  const foreign = draft.foreign && readForeign(draft.foreign, format);
  const originalMinor = foreign?.original?.amountMinor;
  const { currency = '', rate = '' } = draft.foreign ?? {};
  const problem = [
    foreign && !foreign.original && t('Choose the other currency'),
    foreign?.original?.problem &&
      t('Enter the amount in {currency}', { currency }),
    foreign?.converted?.problem && t('Check the rate'),
    Object.keys(payerProblems).length > 0 && t('Check the marked payer'),
    paid?.payers.length === 0 && t('Enter each person’s amount'),
    split.participants?.length === 0 && t('Choose at least one person'),
    Object.keys(shareProblems).length > 0 && t('Check the marked share'),
  ].find(Boolean);
  return {
    input: {
      ...plainRequestOf(draft),
      description: draft.description,
      amountMinor: readPositiveAmount(draft.amount, format).amountMinor ?? null,
      potId: draft.potId ?? undefined,
      ...(paid ? { payers: paid.payers } : { payerId: draft.payerId }),
      ...split,
      items: draft.items ?? [],
      original: originalMinor
        ? { currency, amountMinor: originalMinor, rate: storedRateOf(rate) }
        : null,
    },
    split,
    shareProblems,
    payerProblems,
    problem: problem || null,
  };
}

/** What an edit sends of its cost. A split goes whole: half of it could meet someone else's other half. */
export function changedCost(
  before: CostReading,
  after: CostReading,
): Partial<OpenCostInput> {
  return {
    ...changedFields(before.input, after.input),
    ...changedFields(before, after).split,
  };
}
