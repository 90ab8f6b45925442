import {
  formatAmount,
  formatWeight,
  isEqualAmongAll,
  participantsOf,
  readAmount,
  readWeights,
  withRestSpread,
  type Books,
  type Cost,
  type Dated,
  type MoneyFormat,
  type Participant,
  type SharingInput,
  type SplitInput,
  type SplitMethod,
} from '@flatmate/core';

/** A method, or a rule that finds the people by itself. `byExpense` is a refund's way back. */
export type SplitChoice = SplitMethod | 'byRoom' | 'byItems' | 'byExpense';

export interface SplitDraft {
  choice: SplitChoice;
  /** Null until the user changes a tick: till then the ticks follow the residents. */
  tickedIds: string[] | null;
  /** The people of the earlier split that filled it in. Only the residents among them are ticked. */
  copiedIds: string[] | null;
  /** As typed, by person. Each method keeps its own. */
  amounts: Record<string, string>;
  weights: Record<string, string>;
  /** Only of a bill: whether it is for everyone who lives here. */
  everyone?: boolean;
}

export const EQUAL_AMONG_RESIDENTS: SplitDraft = {
  choice: 'equal',
  tickedIds: null,
  copiedIds: null,
  amounts: {},
  weights: {},
};

export interface Roster {
  /** Those who are in until the user says otherwise. */
  residentIds: string[];
  /** Others to whom a bill for everyone can give a weight ahead of their days. */
  weighableIds?: string[];
  /** Those whose weight its review waits for, though they may have left again. */
  awaitedIds?: string[];
}

export type StoredSplit = SplitInput & SharingInput;

export function isMethod(choice: SplitChoice): choice is SplitMethod {
  return !choice.startsWith('by');
}

export function isForEveryone({
  everyone = false,
  choice,
}: SplitDraft): boolean {
  return everyone && (choice === 'equal' || choice === 'shares');
}

export function idsOf(people: readonly { userId: string }[]): string[] {
  return people.map(({ userId }) => userId);
}

export function splitOf(cost: Omit<Cost, 'amountMinor'>): StoredSplit {
  return { ...cost, participants: participantsOf(cost) };
}

/** A stored split, to be edited. */
export function splitDraftOf(
  split: StoredSplit,
  format: MoneyFormat,
): SplitDraft {
  const { splitMethod: choice, participants, weightDecimals = 0 } = split;
  if (split.byRoom) return { ...EQUAL_AMONG_RESIDENTS, choice: 'byRoom' };
  if (split.byItems) return { ...EQUAL_AMONG_RESIDENTS, choice: 'byItems' };
  const texts = (
    method: SplitMethod,
    write: (person: Participant) => string,
  ): Record<string, string> =>
    choice === method
      ? Object.fromEntries(
          participants.map((person) => [person.userId, write(person)]),
        )
      : {};
  return {
    choice,
    tickedIds: split.everyone ? null : idsOf(participants),
    copiedIds: null,
    amounts: texts('exact', ({ shareMinor = 0 }) =>
      formatAmount(shareMinor, format),
    ),
    weights: texts('shares', ({ weight = 1 }) =>
      formatWeight(weight, weightDecimals, format),
    ),
  };
}

/** An earlier split, to be used again among the residents of a new entry. `dated` is when it was made for. */
export function splitDraftLike(
  split: StoredSplit,
  dated: Dated,
  { people, format }: Books,
): SplitDraft {
  if (isEqualAmongAll(split, dated, people)) return EQUAL_AMONG_RESIDENTS;
  const draft = splitDraftOf(split, format);
  return { ...draft, tickedIds: null, copiedIds: draft.tickedIds };
}

export function tickedIn(
  draft: SplitDraft,
  { residentIds, weighableIds = [], awaitedIds = [] }: Roster,
): string[] {
  const { choice, tickedIds, copiedIds, weights } = draft;
  if (!isForEveryone(draft)) {
    return (
      tickedIds ??
      residentIds.filter((userId) => copiedIds?.includes(userId) ?? true)
    );
  }
  if (choice === 'equal') return residentIds;
  const weighedIds = weighableIds.filter((userId) => weights[userId]?.trim());
  return [...new Set([...residentIds, ...awaitedIds, ...weighedIds])];
}

/** Shares begin at one each. Whoever comes in after that has none until it is typed. */
export function withChoice(
  draft: SplitDraft,
  choice: SplitChoice,
  shownIds: string[],
): SplitDraft {
  const isUnweighed =
    choice === 'shares' && Object.keys(draft.weights).length === 0;
  const weights = isUnweighed
    ? Object.fromEntries(shownIds.map((userId) => [userId, '1']))
    : draft.weights;
  return { ...draft, choice, weights };
}

export interface SplitReading {
  split: SharingInput;
  /** By person. */
  problems: Record<string, string>;
}

export function readSplit(
  draft: SplitDraft,
  roster: Roster,
  format: MoneyFormat,
): SplitReading {
  const { choice } = draft;
  const problems: SplitReading['problems'] = {};
  if (!isMethod(choice)) {
    return {
      split: choice === 'byExpense' ? {} : { [choice]: true },
      problems,
    };
  }
  // In any one order, so that two readings can be compared.
  const userIds = [...tickedIn(draft, roster)].sort();
  const { weights, weightDecimals } = readWeights(
    choice === 'shares'
      ? userIds.map((userId) => draft.weights[userId] ?? '')
      : [],
    format,
  );
  const participants = userIds.map((userId, place): Participant => {
    if (choice === 'equal') return { userId };
    if (choice === 'shares') {
      const { weight, problem } = weights[place] ?? {};
      if (problem) problems[userId] = problem;
      return { userId, weight };
    }
    const { amountMinor, problem } = readAmount(
      draft.amounts[userId]?.trim() || '0',
      format,
    );
    if (problem) problems[userId] = problem;
    return { userId, shareMinor: amountMinor };
  });
  const everyone = draft.everyone && isForEveryone(draft);
  return {
    split: { splitMethod: choice, participants, weightDecimals, everyone },
    problems,
  };
}

/** The residents who pay no part of it. */
export function leftOutOf(draft: SplitDraft, roster: Roster): string[] {
  if (!isMethod(draft.choice)) return [];
  const tickedIds = tickedIn(draft, roster);
  return roster.residentIds.filter((userId) => !tickedIds.includes(userId));
}

/** "Split the rest equally", for an exact split that does not reach the amount yet. */
export function spreadRest(
  draft: SplitDraft,
  roster: Roster,
  amountMinor: number,
  format: MoneyFormat,
): SplitDraft {
  const typed = tickedIn(draft, roster).map((userId) => ({
    userId,
    shareMinor: readAmount(draft.amounts[userId] ?? '', format).amountMinor,
  }));
  const amounts = { ...draft.amounts };
  for (const { userId, shareMinor = 0 } of withRestSpread(amountMinor, typed)) {
    amounts[userId] = formatAmount(shareMinor, format);
  }
  return { ...draft, amounts };
}
