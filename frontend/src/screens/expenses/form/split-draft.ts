import {
  describeUnassigned,
  formatAmount,
  readAmount,
  remaindersOf,
  sharesOf,
  sumOf,
  weightField,
  type Cost,
  type MoneyFormat,
  type Participant,
  type SplitMethod,
} from '@flatmate/core';

/** One person's line in the split editor, as typed. Each method keeps its own text. */
export interface SplitRow {
  userId: string;
  isIncluded: boolean;
  exact: string;
  weight: string;
}

export interface SplitDraft {
  splitMethod: SplitMethod;
  /** In join order. */
  rows: SplitRow[];
}

/** Everyone equally, or the split of an earlier cost as far as these people were in it. */
export function splitDraftOf(
  userIds: string[],
  format: MoneyFormat,
  like?: Pick<Cost, 'splitMethod' | 'shares'>,
): SplitDraft {
  return {
    splitMethod: like?.splitMethod ?? 'equal',
    rows: userIds.map((userId) => {
      const share = like?.shares.find((known) => known.userId === userId);
      return {
        userId,
        isIncluded: !like || share !== undefined,
        exact:
          share && like?.splitMethod === 'exact'
            ? formatAmount(share.shareMinor, format)
            : '',
        weight: String(share?.weight ?? 1),
      };
    }),
  };
}

function readRow(
  { userId, exact, weight }: SplitRow,
  splitMethod: SplitMethod,
  format: MoneyFormat,
): { participant: Participant; problem?: string } {
  if (splitMethod === 'equal') return { participant: { userId } };
  if (splitMethod === 'exact') {
    const { amountMinor, problem } = readAmount(exact.trim() || '0', format);
    return { participant: { userId, shareMinor: amountMinor }, problem };
  }
  const { data, error } = weightField.safeParse(
    /^\s*\d+\s*$/.test(weight) ? Number(weight) : null,
  );
  return {
    participant: { userId, weight: data },
    problem: error?.issues[0]?.message,
  };
}

export interface SplitPreview {
  participants: Participant[];
  rowProblems: Record<string, string>;
  /** Why the split cannot be saved as it is. */
  problem: string | null;
  /** Empty until there is an amount and the split is sound. */
  shares: Record<string, number>;
  remainderCarriers: string[];
}

export function previewSplit(
  { splitMethod, rows }: SplitDraft,
  amountMinor: number | undefined,
  format: MoneyFormat,
): SplitPreview {
  const preview: SplitPreview = {
    participants: [],
    rowProblems: {},
    problem: null,
    shares: {},
    remainderCarriers: [],
  };
  const { participants } = preview;
  for (const row of rows.filter(({ isIncluded }) => isIncluded)) {
    const { participant, problem } = readRow(row, splitMethod, format);
    participants.push(participant);
    if (problem) {
      preview.rowProblems[row.userId] = problem;
      preview.problem = 'Check the marked share';
    }
  }
  if (participants.length === 0) preview.problem = 'Choose at least one person';
  if (preview.problem || amountMinor === undefined) return preview;

  const split = { amountMinor, splitMethod, participants };
  const unassigned =
    splitMethod === 'exact'
      ? amountMinor -
        sumOf(participants.map(({ shareMinor = 0 }) => shareMinor))
      : 0;
  if (unassigned !== 0) {
    return { ...preview, problem: describeUnassigned(unassigned, format) };
  }

  const shares = sharesOf(
    split,
    rows.map(({ userId }) => userId),
  );
  const remainders = remaindersOf({
    ...split,
    shares,
    description: '',
    payerId: '',
  });
  shares.forEach(({ userId, shareMinor }, place) => {
    preview.shares[userId] = shareMinor;
    if (remainders[place]) preview.remainderCarriers.push(userId);
  });
  return preview;
}
