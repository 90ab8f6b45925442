import {
  changedFields,
  convertAtRate,
  findCurrency,
  formatAmount,
  inCurrency,
  MOST_ORIGINAL_MINOR,
  participantsOf,
  readAmount,
  readPositiveAmount,
  type AmountReading,
  type Cost,
  type CostInput,
  type CostItem,
  type Member,
  type MoneyFormat,
  type Payer,
  type SplitInput,
} from '@flatmate/core';
import {
  readSplit,
  splitDraftOf,
  splitInForce,
  type SplitDraft,
} from './split-draft';

export interface ForeignDraft {
  currency: string;
  amount: string;
  /** When it is typed, it fills in the flat's amount. */
  rate: string;
}

/** The fields that the expense form and the bill form share, as typed. Null is a part that is not in use. */
export interface CostDraft {
  description: string;
  amount: string;
  payerId: string;
  /** What each paid, by person. */
  payers: Record<string, string> | null;
  items: CostItem[] | null;
  foreign: ForeignDraft | null;
  split: SplitDraft;
  /** A bill for everyone who lives here. */
  everyone?: boolean;
}

/** Null for a currency that is not chosen yet, or that only a newer server knows. */
function foreignFormat(code: string, format: MoneyFormat): MoneyFormat | null {
  const currency = findCurrency(code);
  return currency ? inCurrency(format, currency) : null;
}

export function splitOf(
  cost: Pick<
    Cost,
    'splitMethod' | 'weightDecimals' | 'participants' | 'shares'
  >,
): SplitInput {
  const { splitMethod, weightDecimals } = cost;
  return { splitMethod, weightDecimals, participants: participantsOf(cost) };
}

/** Blank, or filled from an earlier cost as far as its people can still be named. */
export function costDraftOf({
  like,
  people,
  nameableIds,
  myId,
  format,
}: {
  like:
    (Omit<Cost, 'amountMinor'> & { amountMinor: number | null }) | undefined;
  /** Each gets a line in the split. */
  people: Member[];
  /** Those of them who can be named at first; all, unless given. */
  nameableIds?: string[];
  myId: string;
  format: MoneyFormat;
}): CostDraft {
  const userIds = people.map(({ userId }) => userId);
  const roster = { userIds, nameableIds: nameableIds ?? userIds };
  const { payerId = myId, amountMinor, payers, items, original } = like ?? {};
  return {
    description: like?.description ?? '',
    amount: amountMinor ? formatAmount(amountMinor, format) : '',
    payerId: roster.nameableIds.includes(payerId) ? payerId : '',
    payers: payers
      ? Object.fromEntries(
          payers.map(({ userId, paidMinor }) => [
            userId,
            formatAmount(paidMinor, format),
          ]),
        )
      : null,
    items: items ?? null,
    foreign: original
      ? {
          currency: original.currency,
          amount: formatAmount(
            original.amountMinor,
            foreignFormat(original.currency, format) ?? format,
          ),
          rate: '',
        }
      : null,
    split: splitDraftOf(roster, format, like && splitOf(like)),
  };
}

export interface ForeignReading {
  original?: AmountReading;
  /** The flat's amount at the typed rate. */
  converted?: AmountReading;
}

export function readForeign(
  { currency, amount, rate }: ForeignDraft,
  format: MoneyFormat,
): ForeignReading {
  const foreign = foreignFormat(currency, format);
  if (!foreign) return {};
  const original = readPositiveAmount(amount, foreign, MOST_ORIGINAL_MINOR);
  const { amountMinor } = original;
  return amountMinor === undefined || rate.trim() === ''
    ? { original }
    : {
        original,
        converted: convertAtRate(
          { amountMinor, decimals: foreign.decimals },
          rate,
          format,
        ),
      };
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
  input: OpenCostInput & SplitInput;
  /** By person. */
  shareProblems: Record<string, string>;
  payerProblems: Record<string, string>;
  /** What has to be typed or corrected, the amount apart. */
  problem: string | null;
}

export function readCost(draft: CostDraft, format: MoneyFormat): CostReading {
  const { split, problems: shareProblems } = readSplit(
    splitInForce(draft),
    format,
  );
  const paid = draft.payers && readPayers(draft.payers, format);
  const payerProblems = paid?.problems ?? {};
  const foreign = draft.foreign && readForeign(draft.foreign, format);
  const originalMinor = foreign?.original?.amountMinor;
  const currency = draft.foreign?.currency ?? '';
  const problem = [
    foreign && !foreign.original && 'Choose the other currency',
    foreign?.original?.problem && `Enter the amount in ${currency}`,
    foreign?.converted?.problem && 'Check the rate',
    Object.keys(payerProblems).length > 0 && 'Check the marked payer',
    paid?.payers.length === 0 && 'Enter each person’s amount',
    split.participants.length === 0 && 'Choose at least one person',
    Object.keys(shareProblems).length > 0 && 'Check the marked share',
  ].find(Boolean);
  return {
    input: {
      description: draft.description.trim(),
      amountMinor: readPositiveAmount(draft.amount, format).amountMinor ?? null,
      ...(paid ? { payers: paid.payers } : { payerId: draft.payerId }),
      ...split,
      items: draft.items ?? [],
      original: originalMinor ? { currency, amountMinor: originalMinor } : null,
    },
    shareProblems,
    payerProblems,
    problem: problem || null,
  };
}

/** What an edit sends of its cost. A split goes whole: half of it could meet someone else's other half. */
export function changedCost<Input extends OpenCostInput>(
  opened: CostDraft,
  input: Input,
  format: MoneyFormat,
): Partial<Pick<Input, Exclude<keyof CostInput, 'period'>>> {
  const { description, amountMinor, payerId, payers, items, original } = input;
  const { splitMethod, participants, weightDecimals } = input;
  const before: Partial<OpenCostInput> = readCost(opened, format).input;
  const split = { splitMethod, participants, weightDecimals };
  const paid = payers ? { payers } : { payerId };
  const isSameSplit = Object.keys(changedFields(before, split)).length === 0;
  return {
    ...changedFields(before, {
      description,
      amountMinor,
      ...paid,
      items,
      original,
    }),
    ...(!isSameSplit && split),
  } as Partial<Input>;
}
