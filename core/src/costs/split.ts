import type {
  Cost,
  CostItem,
  Participant,
  Share,
  Sharer,
} from '../contract/costs.ts';
import { portionsByRoom } from '../rooms/occupancy.ts';
import { required } from '../rule-error.ts';
import { sumOf } from '../sum.ts';
import { inJoinOrder } from './cost.ts';
import { portionsOf } from './period.ts';

/** All that shares are worked out from, with every list of people in join order. */
export type Division = Pick<
  Cost,
  'amountMinor' | 'splitMethod' | 'items' | 'byItems' | 'period' | 'rooms'
> & { participants: Sharer[] };

/** What one person bears of an item, or of what the items leave. */
export interface Part {
  userId: string;
  flooredMinor: number;
  /** 1 for those who carry what rounding down left over. */
  extraMinor: number;
}

/** Each part is rounded down, and the rest goes one each to the first who have a portion at all. */
export function divide(
  amountMinor: number,
  userIds: string[],
  portions: bigint[],
): Part[] {
  const whole = portions.reduce((sum, portion) => sum + portion, 0n);
  const floors = portions.map((portion) =>
    Number((BigInt(amountMinor) * portion) / whole),
  );
  let leftMinor = amountMinor - sumOf(floors);
  return userIds.map((userId, place) => {
    const extraMinor = leftMinor > 0 && required(portions[place]) > 0n ? 1 : 0;
    leftMinor -= extraMinor;
    return { userId, flooredMinor: required(floors[place]), extraMinor };
  });
}

/** What each of an item's people bears of it, rounded down. */
export function evenPartOf({ amountMinor, userIds }: CostItem): number {
  return Math.floor(amountMinor / userIds.length);
}

function partsOfItem(item: CostItem): Part[] {
  const { amountMinor, userIds } = item;
  const flooredMinor = evenPartOf(item);
  const leftMinor = amountMinor - flooredMinor * userIds.length;
  return userIds.map((userId, place) => ({
    userId,
    flooredMinor,
    extraMinor: place < leftMinor ? 1 : 0,
  }));
}

/** Exact shares, with what is still unassigned split equally among those who have none yet, or else among all. */
export function withRestSpread(
  amountMinor: number,
  shares: Participant[],
): Participant[] {
  const restMinor =
    amountMinor - sumOf(shares.map(({ shareMinor = 0 }) => shareMinor));
  const blank = shares.filter(({ shareMinor }) => shareMinor === undefined);
  const parts = partsOfItem({
    amountMinor: restMinor,
    userIds: (blank.length > 0 ? blank : shares).map(({ userId }) => userId),
  });
  return shares.map(({ userId, shareMinor = 0 }) => {
    const { flooredMinor = 0, extraMinor = 0 } =
      parts.find((part) => part.userId === userId) ?? {};
    return { userId, shareMinor: shareMinor + flooredMinor + extraMinor };
  });
}

/** What the items leave to be split by the method. In proportion to the items they are only weights, and leave it all. */
export function restOf(
  cost: Pick<Cost, 'amountMinor' | 'items' | 'byItems'>,
): number {
  return (
    cost.amountMinor -
    sumOf(chargedItemsOf(cost).map((item) => item.amountMinor))
  );
}

/** The items that their people bear on top of the rest. */
export function chargedItemsOf({
  items = [],
  byItems,
}: Pick<Cost, 'items' | 'byItems'>): CostItem[] {
  return byItems ? [] : items;
}

function portionsIn({ participants, period, rooms }: Division): bigint[] {
  return rooms
    ? portionsByRoom(participants, rooms)
    : portionsOf(participants, period);
}

export function partsOfRest(division: Division): Part[] {
  const { splitMethod, participants } = division;
  if (splitMethod === 'exact') {
    return participants.map(({ userId, shareMinor = 0 }) => ({
      userId,
      flooredMinor: shareMinor,
      extraMinor: 0,
    }));
  }
  return divide(
    restOf(division),
    participants.map(({ userId }) => userId),
    portionsIn(division),
  );
}

function partsOf(division: Division): Part[] {
  return [
    ...partsOfRest(division),
    ...chargedItemsOf(division).flatMap(partsOfItem),
  ];
}

function totalsOf(
  parts: Part[],
  amountOf = ({ flooredMinor, extraMinor }: Part): number =>
    flooredMinor + extraMinor,
): Map<string, number> {
  const totals = new Map<string, number>();
  for (const part of parts) {
    totals.set(part.userId, (totals.get(part.userId) ?? 0) + amountOf(part));
  }
  return totals;
}

/** What each person's items come to. */
export function itemTotalsOf(items: CostItem[]): Map<string, number> {
  return totalsOf(items.flatMap(partsOfItem));
}

/** Whether what the items leave, or exceed, looks like tax, a tip or a discount: up to a quarter of the amount. */
export function suitsSplitByItems(
  amountMinor: number,
  items: CostItem[],
): boolean {
  const restMinor = Math.abs(restOf({ amountMinor, items }));
  return restMinor > 0 && restMinor * 4 <= amountMinor;
}

export function sharesOf(division: Division, joinOrder: string[]): Share[] {
  const totals = totalsOf(partsOf(division));
  const shares = [...totals].map(([userId, shareMinor]): Share => {
    const { weight } =
      division.participants.find((known) => known.userId === userId) ?? {};
    return weight ? { userId, shareMinor, weight } : { userId, shareMinor };
  });
  return inJoinOrder(shares, joinOrder);
}

export function divisionOf(cost: Cost): Division {
  const { amountMinor, splitMethod, items, byItems, period, rooms } = cost;
  const participants = cost.participants ?? cost.shares;
  return {
    amountMinor,
    splitMethod,
    items,
    byItems,
    period,
    rooms,
    participants,
  };
}

/** For each stored share, the minor units that it carries beyond its parts rounded down. */
export function remaindersOf(cost: Cost): number[] {
  if (cost.splitMethod === 'exact') return cost.shares.map(() => 0);
  const floors = totalsOf(
    partsOf(divisionOf(cost)),
    (part) => part.flooredMinor,
  );
  return cost.shares.map(
    ({ userId, shareMinor }) => shareMinor - (floors.get(userId) ?? 0),
  );
}

const MILLION = 1_000_000;

/** For each stored share, what it comes to beyond its exact fraction, in millionths of a minor unit. */
export function roundingsOf(cost: Cost): number[] {
  if (cost.splitMethod === 'exact') return cost.shares.map(() => 0);
  return remaindersOf({
    ...cost,
    amountMinor: cost.amountMinor * MILLION,
    items: cost.items?.map((item) => ({
      ...item,
      amountMinor: item.amountMinor * MILLION,
    })),
    shares: cost.shares.map((share) => ({
      ...share,
      shareMinor: share.shareMinor * MILLION,
    })),
  });
}
