import type { Day } from '../calendar/day.ts';
import type {
  Cost,
  CostInput,
  CostItem,
  CostPeriod,
  Participant,
  Sharer,
  SplitInput,
} from '../contract/costs.ts';
import { phrase } from '../language/index.ts';
import { sharersByRoom } from '../rooms/occupancy.ts';
import {
  checkedPeople,
  everybodyIn,
  findPerson,
  refuseCost,
  shownPeople,
  type Books,
  type Naming,
} from './books.ts';
import { inJoinOrder, withoutUnused } from './cost.ts';
import { countedDays } from './period.ts';
import { residentsOf } from './residents.ts';
import { itemTotalsOf } from './split.ts';

/** What a request can say in place of naming people. */
export const SHARING_RULES = ['everyone', 'byRoom', 'byItems'] as const;

export type SharingInput = Pick<
  CostInput,
  (typeof SHARING_RULES)[number] | keyof SplitInput
>;

export type Sharing = Pick<
  Cost,
  | (typeof SHARING_RULES)[number]
  | 'splitMethod'
  | 'weightDecimals'
  | 'period'
  | 'rooms'
> & { participants: Sharer[] };

/** Refuses a request that says in two ways who shares it. */
export function checkOneWayToShare(request: SharingInput): void {
  const { everyone, splitMethod, participants } = request;
  const [rule, second] = SHARING_RULES.filter((name) => request[name]);
  if (!rule) return;
  if (
    second ||
    (!everyone && (participants || (splitMethod ?? 'shares') !== 'shares'))
  ) {
    refuseCost(
      second ?? rule,
      phrase(
        'twoWaysToShare',
        'Choose one way to split it: among people, for everyone, by room or by the items',
      ),
    );
  }
  if (splitMethod === 'exact') {
    refuseCost(
      'splitMethod',
      phrase(
        'everyoneNotExact',
        'What is for everyone who lives here is split equally or by shares',
      ),
    );
  }
}

export function refuseNegativeShares(userIds: string[], books: Books): void {
  if (userIds.length === 0) return;
  refuseCost(
    'items',
    phrase(
      'shareBelowZero',
      'The vouchers take the share of {people} below zero',
      { people: shownPeople(userIds, books) },
    ),
  );
}

export function requireRooms({ rooms }: Books): void {
  if (!rooms?.length) {
    refuseCost(
      'byRoom',
      phrase(
        'noRoomsListed',
        'This flat has no rooms yet. The admin can list them',
      ),
    );
  }
}

/** Each with just what the method reads. */
function participantsFrom(
  { splitMethod, participants }: SplitInput,
  naming: Naming,
): Participant[] {
  const checked = checkedPeople(participants, 'participants', naming);
  if (splitMethod === 'equal') return checked.map(({ userId }) => ({ userId }));
  if (splitMethod === 'exact') {
    return checked.map(({ userId, shareMinor }) => ({
      userId,
      shareMinor:
        shareMinor ??
        refuseCost(
          'participants',
          phrase(
            'exactAmountMissing',
            'An exact split needs an amount for everyone',
          ),
        ),
    }));
  }
  const unweighed = checked
    .filter(({ weight }) => !weight)
    .map(({ userId }) => userId);
  if (unweighed.length > 0) {
    refuseCost(
      'participants',
      phrase('weightMissing', 'A split by shares needs a weight for {people}', {
        people: shownPeople(unweighed, naming),
      }),
    );
  }
  return checked.map(({ userId, weight }) => ({ userId, weight }));
}

/** Checks a way of splitting that has no amount yet. */
export function splitFrom(
  input: SplitInput,
  books: Books,
  allowedLeavers: string[] = [],
): SplitInput {
  const { splitMethod, weightDecimals } = input;
  return withoutUnused({
    splitMethod,
    participants: participantsFrom(input, { ...books, allowedLeavers }),
    weightDecimals: (splitMethod === 'shares' && weightDecimals) || undefined,
  });
}

function overPeriod(
  split: SplitInput,
  period: CostPeriod | undefined,
  { people }: Books,
): Sharing {
  if (!period) return split;
  const participants = split.participants.map((participant) => ({
    ...participant,
    days: countedDays(findPerson(people, participant.userId), period),
  }));
  if (participants.every(({ days }) => days.length === 0)) {
    refuseCost(
      'period',
      period.count === 'home'
        ? phrase(
            'nobodyAtHome',
            'Nobody who shares this was at home on any day of the period',
          )
        : phrase(
            'nobodyLivedHere',
            'Nobody who shares this lived here on any day of the period',
          ),
    );
  }
  return { ...split, participants, period };
}

function amongNamed(
  { splitMethod, participants, weightDecimals }: SharingInput,
  naming: Naming,
): SplitInput {
  if (!splitMethod) {
    refuseCost(
      'splitMethod',
      phrase('badSplitMethod', 'Choose equal, exact or shares'),
    );
  }
  if (!participants?.length) {
    refuseCost(
      'participants',
      phrase('noParticipants', 'Choose who shares this'),
    );
  }
  return splitFrom(
    { splitMethod, participants, weightDecimals },
    naming,
    naming.allowedLeavers,
  );
}

function amongResidents(
  {
    splitMethod = 'equal',
    participants: weights,
    weightDecimals,
  }: SharingInput,
  residentIds: string[],
  books: Books,
): SplitInput {
  if (residentIds.length === 0) {
    refuseCost(
      'everyone',
      phrase('noResidents', 'Nobody lives here on the days that this is for'),
    );
  }
  const participants = residentIds.map(
    (userId) => weights?.find((known) => known.userId === userId) ?? { userId },
  );
  return splitFrom(
    { splitMethod, participants, weightDecimals },
    books,
    residentIds,
  );
}

function amongRooms(period: CostPeriod | undefined, books: Books): Sharing {
  if (!period) {
    refuseCost(
      'period',
      phrase('byRoomNeedsPeriod', 'A split by room needs a period'),
    );
  }
  requireRooms(books);
  const participants = sharersByRoom(books, period);
  if (participants.length === 0) {
    refuseCost(
      'byRoom',
      phrase('nobodyInRooms', 'Nobody has a room on any day of the period'),
    );
  }
  return {
    byRoom: true,
    splitMethod: 'shares',
    participants,
    period: { ...period, count: 'lived' },
    rooms: books.rooms?.slice(),
  };
}

function amongItems(
  items: CostItem[],
  period: CostPeriod | undefined,
  books: Books,
): Sharing {
  if (period) {
    refuseCost(
      'period',
      phrase(
        'byItemsWithPeriod',
        'A split in proportion to the items takes no period',
      ),
    );
  }
  const participants = inJoinOrder(
    [...itemTotalsOf(items)].map(([userId, weight]) => ({ userId, weight })),
    everybodyIn(books),
  );
  refuseNegativeShares(
    participants.filter(({ weight }) => weight < 0).map(({ userId }) => userId),
    books,
  );
  if (participants.every(({ weight }) => weight === 0)) {
    refuseCost(
      'items',
      phrase(
        'byItemsNeedsItems',
        'A split in proportion to the items needs items that cost something',
      ),
    );
  }
  return {
    byItems: true,
    splitMethod: 'shares',
    participants,
    weightDecimals: books.format.decimals || undefined,
  };
}

/** Who shares a cost, and by what. Given neither a date nor a period, a cost for everyone keeps the people that it has. */
export function sharingFrom(
  input: SharingInput & Pick<Cost, 'items' | 'period'> & { date?: Day },
  naming: Naming,
): Sharing {
  const { period, date = period?.from, everyone } = input;
  if (input.byRoom) return amongRooms(period, naming);
  if (input.byItems) return amongItems(input.items ?? [], period, naming);
  const split =
    everyone && date
      ? amongResidents(
          input,
          residentsOf({ date, period }, naming.people),
          naming,
        )
      : amongNamed(input, naming);
  return {
    ...overPeriod(split, period, naming),
    everyone: everyone || undefined,
  };
}
