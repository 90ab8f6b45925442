import {
  formatAmount,
  formatWeight,
  readAmount,
  readWeights,
  withRestSpread,
  type MoneyFormat,
  type Participant,
  type SplitInput,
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

/** Who has a line, and which of them can be ticked. */
export interface Roster {
  userIds: string[];
  nameableIds: string[];
}

/** Everyone equally, or an earlier split as far as its people can still be named. */
export function splitDraftOf(
  { userIds, nameableIds }: Roster,
  format: MoneyFormat,
  like?: SplitInput,
): SplitDraft {
  const {
    splitMethod = 'equal',
    participants = [],
    weightDecimals = 0,
  } = like ?? {};
  return {
    splitMethod,
    rows: userIds.map((userId) => {
      const known = participants.find((person) => person.userId === userId);
      const { shareMinor, weight } = known ?? {};
      return {
        userId,
        isIncluded:
          nameableIds.includes(userId) &&
          (participants.length === 0 || known !== undefined),
        exact:
          splitMethod === 'exact' && shareMinor !== undefined
            ? formatAmount(shareMinor, format)
            : '',
        weight: weight ? formatWeight(weight, weightDecimals, format) : '1',
      };
    }),
  };
}

/** For everyone who lives here, nobody can be left out and no amount fixed. */
export function splitInForce({
  split,
  everyone,
}: {
  split: SplitDraft;
  everyone?: boolean;
}): SplitDraft {
  if (!everyone) return split;
  return {
    splitMethod: split.splitMethod === 'shares' ? 'shares' : 'equal',
    rows: split.rows.map((row) => ({ ...row, isIncluded: true })),
  };
}

export interface SplitReading {
  split: Required<SplitInput>;
  /** By person. */
  problems: Record<string, string>;
}

export function readSplit(
  { splitMethod, rows }: SplitDraft,
  format: MoneyFormat,
): SplitReading {
  const included = rows.filter(({ isIncluded }) => isIncluded);
  const { weights, weightDecimals } = readWeights(
    splitMethod === 'shares' ? included.map(({ weight }) => weight) : [],
    format,
  );
  const problems: SplitReading['problems'] = {};
  const participants = included.map(({ userId, exact }, place): Participant => {
    if (splitMethod === 'equal') return { userId };
    if (splitMethod === 'shares') {
      const { weight, problem } = weights[place] ?? {};
      if (problem) problems[userId] = problem;
      return { userId, weight };
    }
    const { amountMinor, problem } = readAmount(exact.trim() || '0', format);
    if (problem) problems[userId] = problem;
    return { userId, shareMinor: amountMinor };
  });
  return { split: { splitMethod, participants, weightDecimals }, problems };
}

/** "Split the rest equally", for an exact split that does not reach the amount yet. */
export function spreadRest(
  draft: SplitDraft,
  amountMinor: number,
  format: MoneyFormat,
): SplitDraft {
  const shares = withRestSpread(
    amountMinor,
    draft.rows
      .filter(({ isIncluded }) => isIncluded)
      .map(({ userId, exact }) => ({
        userId,
        shareMinor: readAmount(exact, format).amountMinor,
      })),
  );
  return {
    ...draft,
    rows: draft.rows.map((row) => {
      const { shareMinor } =
        shares.find(({ userId }) => userId === row.userId) ?? {};
      return shareMinor === undefined
        ? row
        : { ...row, exact: formatAmount(shareMinor, format) };
    }),
  };
}
