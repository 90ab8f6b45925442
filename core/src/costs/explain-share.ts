import { countOf } from '../calendar/wording.ts';
import type { Cost, Sharer } from '../contract/costs.ts';
import { required } from '../rule-error.ts';
import { sumOf } from '../sum.ts';
import type { CostWords } from './cost-words.ts';
import { dayCountOf, stretchesOf, weightOf } from './period.ts';
import { divisionOf, evenPartOf, partsOfRest, restOf } from './split.ts';
import { formatWeight } from '../amounts/weights.ts';

/** Beyond these, a sentence gives the items' sum. */
const MOST_ITEMS_NAMED = 4;

/** For each participant, what their part rests on, and the steps from the amount to it. */
function workingsOf(
  cost: Cost,
  { decimalSeparator = '.' }: CostWords,
): (sharer: Sharer) => { basis?: string; steps: string } {
  const { participants, period } = divisionOf(cost);
  const isWeighted = cost.splitMethod === 'shares';
  const weight = (value = 1): string =>
    formatWeight(value, cost.weightDecimals ?? 0, { decimalSeparator });
  const daysOf = ({ days = [] }: Sharer): number => dayCountOf(days);

  if (!period) {
    const whole = weight(weightOf(participants));
    return (sharer) => ({
      steps: isWeighted
        ? `× ${weight(sharer.weight)} ÷ ${whole} shares`
        : `÷ ${whole}`,
    });
  }

  const ofAll = (sharer: Sharer): string =>
    `${daysOf(sharer)} of ${countOf(dayCountOf([period]), 'day')}`;
  if (period.count === 'home') {
    const whole = weight(
      sumOf(participants.map((one) => daysOf(one) * (one.weight ?? 1))),
    );
    return (sharer) => ({
      basis: `At home ${ofAll(sharer)}`,
      steps: isWeighted
        ? `× ${daysOf(sharer)} × ${weight(sharer.weight)} ÷ ${whole} (everyone’s days × shares)`
        : `× ${daysOf(sharer)} ÷ ${whole} (everyone’s days)`,
    });
  }

  const stretches = stretchesOf(participants);
  const livedInDays = countOf(dayCountOf(stretches), 'day');
  const divisions = stretches.map((stretch) => {
    const { sharers } = stretch;
    const people = `${sharers.length} ${sharers.length === 1 ? 'person' : 'people'}`;
    return {
      sharers,
      days: countOf(dayCountOf([stretch]), 'day'),
      among: isWeighted ? `${weight(weightOf(sharers))} shares` : people,
    };
  });
  return (sharer) => {
    const times = isWeighted ? ` × ${weight(sharer.weight)}` : '';
    const terms = divisions
      .filter(({ sharers }) => sharers.includes(sharer))
      .map(({ days, among }) => `${days}${times} ÷ ${among}`);
    return {
      basis: `Lived here ${ofAll(sharer)}`,
      steps: `÷ ${livedInDays} × (${terms.join(' + ')})`,
    };
  };
}

function itemPhrases(
  cost: Cost,
  userId: string,
  { money }: CostWords,
): string[] {
  const own = (cost.items ?? [])
    .map((item, place) => ({ item, place, flooredMinor: evenPartOf(item) }))
    .filter(({ item }) => item.userIds.includes(userId));
  if (own.length > MOST_ITEMS_NAMED) {
    const totalMinor = sumOf(own.map(({ flooredMinor }) => flooredMinor));
    return [`${money(totalMinor)} for ${own.length} items`];
  }
  return own.map(
    ({ item: { amountMinor, userIds, description }, place, flooredMinor }) => {
      const steps =
        userIds.length > 1
          ? `${money(amountMinor)} ÷ ${userIds.length} = `
          : '';
      return `${steps}${money(flooredMinor)} for ${description ?? `item ${place + 1}`}`;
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

  function restPhrases(userId: string): string[] {
    const place = parts.findIndex((part) => part.userId === userId);
    const sharer = division.participants[place];
    if (!sharer || restMinor === 0) return [];
    const { basis, steps } = workings(sharer);
    if (sharer.days?.length === 0) return [`${basis}: ${money(0)}`];
    const sum = `${money(restMinor)} ${steps} = ${money(required(parts[place]).flooredMinor)}`;
    return [basis ? `${basis}: ${sum}` : sum];
  }

  return cost.shares.map(
    ({ userId }) =>
      [...restPhrases(userId), ...itemPhrases(cost, userId, words)].join(
        ', plus ',
      ) || 'Has no part in any item',
  );
}
