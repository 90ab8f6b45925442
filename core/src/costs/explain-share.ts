import { formatWeight } from '../amounts/weights.ts';
import type { Day } from '../calendar/day.ts';
import { listInWords } from '../calendar/wording.ts';
import type { Cost, DaySpan, Sharer } from '../contract/costs.ts';
import type { Room } from '../contract/rooms.ts';
import { t } from '../language/index.ts';
import { required } from '../rule-error.ts';
import { sumOf } from '../sum.ts';
import { describeWeight, type CostWords } from './cost-words.ts';
import { dayCountOf, stretchesOf, weightOf, type Stretch } from './period.ts';
import {
  chargedItemsOf,
  divisionOf,
  evenPartOf,
  partsOfRest,
  restOf,
} from './split.ts';

/** Beyond these, a sentence gives the items' sum. */
const MOST_ITEMS_NAMED = 4;

/** For one participant: what their part rests on, and the steps from the amount to it. */
type Workings = (sharer: Sharer) => { basis?: string; steps: string };

export function describeDayCount(spans: DaySpan[]): string {
  return t('{count, plural, one {# day} other {# days}}', {
    count: dayCountOf(spans),
  });
}

function describeHeadCount({ length: count }: Sharer[]): string {
  return t('{count, plural, one {# person} other {# people}}', { count });
}

function spellWeight(
  weight: number,
  { weightDecimals = 0 }: Cost,
  { decimalSeparator = '.' }: CostWords,
): string {
  return formatWeight(weight, weightDecimals, { decimalSeparator });
}

function workingsWithoutDays(cost: Cost, words: CostWords): Workings {
  const whole = weightOf(divisionOf(cost).participants);
  return ({ weight = 1 }) => {
    if (cost.splitMethod === 'equal') return { steps: `÷ ${whole}` };
    const ofAmounts = `× ${words.money(weight)} ÷ ${words.money(whole)}`;
    if (cost.byItems) {
      return { basis: t('In proportion to the items'), steps: ofAmounts };
    }
    if ('refundOf' in cost) {
      return { basis: t('In proportion to the expense'), steps: ofAmounts };
    }
    return {
      steps: `× ${spellWeight(weight, cost, words)} ÷ ${describeWeight(whole, cost.weightDecimals, words)}`,
    };
  };
}

function workingsByDaysAtHome(
  cost: Cost,
  all: number,
  words: CostWords,
): Workings {
  const weighted = divisionOf(cost).participants.map(
    ({ days = [], weight = 1 }) => dayCountOf(days) * weight,
  );
  const whole = spellWeight(sumOf(weighted), cost, words);
  return ({ days = [], weight = 1 }) => {
    const count = dayCountOf(days);
    return {
      basis: t('At home {count} of {all, plural, one {# day} other {# days}}', {
        count,
        all,
      }),
      steps:
        cost.splitMethod === 'shares'
          ? t('× {count} × {weight} ÷ {whole} (everyone’s days × shares)', {
              count,
              weight: spellWeight(weight, cost, words),
              whole,
            })
          : t('× {count} ÷ {whole} (everyone’s days)', { count, whole }),
    };
  };
}

function roomOf({ days = [] }: Sharer, day: Day, rooms: Room[]): Room {
  const roomId = days.find(({ from, to }) => from <= day && day <= to)?.roomId;
  return required(rooms.find(({ id }) => id === roomId));
}

/** Someone's part of each day of a stretch. */
function partOfDay(
  cost: Cost,
  sharer: Sharer,
  { from, sharers }: Stretch,
  words: CostWords,
): string {
  const { rooms } = cost;
  if (rooms) {
    const own = roomOf(sharer, from, rooms);
    const livedIn = [
      ...new Set(sharers.map((one) => roomOf(one, from, rooms))),
    ];
    const roommates = sharers.filter((one) => roomOf(one, from, rooms) === own);
    const ofRents = `× ${words.money(own.rentMinor)} ÷ ${words.money(sumOf(livedIn.map(({ rentMinor }) => rentMinor)))}`;
    return roommates.length > 1
      ? `${ofRents} ÷ ${describeHeadCount(roommates)}`
      : ofRents;
  }
  return cost.splitMethod === 'shares'
    ? `× ${spellWeight(sharer.weight ?? 1, cost, words)} ÷ ${describeWeight(weightOf(sharers), cost.weightDecimals, words)}`
    : `÷ ${describeHeadCount(sharers)}`;
}

function workingsByDaysLived(
  cost: Cost,
  all: number,
  words: CostWords,
): Workings {
  const stretches = stretchesOf(divisionOf(cost).participants);
  return (sharer) => {
    const { days = [] } = sharer;
    const count = dayCountOf(days);
    const rooms = cost.rooms?.filter(({ id }) =>
      days.some(({ roomId }) => roomId === id),
    );
    const terms = stretches
      .filter(({ sharers }) => sharers.includes(sharer))
      .map(
        (stretch) =>
          `${describeDayCount([stretch])} ${partOfDay(cost, sharer, stretch, words)}`,
      );
    return {
      basis: rooms
        ? t(
            '{rooms} for {count} of {all, plural, one {# day} other {# days}}',
            { rooms: listInWords(rooms.map(({ name }) => name)), count, all },
          )
        : t('Lived here {count} of {all, plural, one {# day} other {# days}}', {
            count,
            all,
          }),
      steps: `÷ ${describeDayCount(stretches)} × (${terms.join(' + ')})`,
    };
  };
}

function workingsOf(cost: Cost, words: CostWords): Workings {
  const { period } = cost;
  if (!period) return workingsWithoutDays(cost, words);
  const byDays =
    period.count === 'home' ? workingsByDaysAtHome : workingsByDaysLived;
  return byDays(cost, dayCountOf([period]), words);
}

function itemTerms(cost: Cost, userId: string, { money }: CostWords): string[] {
  const own = chargedItemsOf(cost)
    .map((item, place) => ({ item, place, flooredMinor: evenPartOf(item) }))
    .filter(({ item }) => item.userIds.includes(userId));
  if (own.length > MOST_ITEMS_NAMED) {
    const amount = money(sumOf(own.map(({ flooredMinor }) => flooredMinor)));
    return [
      t('{amount} for {count, plural, one {# item} other {# items}}', {
        amount,
        count: own.length,
      }),
    ];
  }
  return own.map(
    ({ item: { amountMinor, userIds, description }, place, flooredMinor }) => {
      const steps =
        userIds.length > 1
          ? `${money(amountMinor)} ÷ ${userIds.length} = `
          : '';
      const amount = steps + money(flooredMinor);
      return description
        ? t('{amount} for {description}|€8.50 for Wine', {
            amount,
            description,
          })
        : t('{amount} for item {number}', { amount, number: place + 1 });
    },
  );
}

/**
 * For each share, a sentence that a flatmate can check by hand. Its results are rounded down, and `remaindersOf`
 * gives what the share carries on top. Exact amounts need no explaining.
 */
export function explainShares(cost: Cost, words: CostWords): string[] {
  if (cost.splitMethod === 'exact') return [];
  const { money } = words;
  const division = divisionOf(cost);
  const restMinor = restOf(cost);
  const parts = partsOfRest(division);
  const workings = workingsOf(cost, words);

  function restTerms(userId: string): string[] {
    const place = parts.findIndex((part) => part.userId === userId);
    const sharer = division.participants[place];
    if (!sharer || restMinor === 0) return [];
    const { basis, steps } = workings(sharer);
    const result = money(required(parts[place]).flooredMinor);
    const sum =
      sharer.days?.length === 0
        ? result
        : `${money(restMinor)} ${steps} = ${result}`;
    return [
      basis
        ? t('{basis}: {sum}|Lived here 3 of 30 days: a calculation', {
            basis,
            sum,
          })
        : sum,
    ];
  }

  return cost.shares.map(({ userId }) => {
    const terms = [...restTerms(userId), ...itemTerms(cost, userId, words)];
    return terms.length > 0
      ? terms.reduce((sum, more) => t('{sum}, plus {more}', { sum, more }))
      : t('Has no part in any item');
  });
}
