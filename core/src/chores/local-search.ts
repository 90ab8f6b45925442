import { required } from '../rule-error.ts';

/** Load by cell. A cell is one person's one week. */
export type Loads = Int32Array;

export interface Unevenness {
  peak: number;
  /** Sum of squares: it breaks ties between equal peaks, and leads the search off them. */
  spread: number;
}

// Counted in options tried, not in time, so that every phone proposes the same.
const RESTART_BUDGET = 12_000;
const MAX_RESTARTS = 200;
const KICK_SIZE = 3;

function unevennessOf(loads: Loads, extra?: Loads): Unevenness {
  let peak = 0;
  let spread = 0;
  for (let cell = 0; cell < loads.length; cell += 1) {
    const load = (loads[cell] ?? 0) + (extra?.[cell] ?? 0);
    if (load > peak) peak = load;
    spread += load * load;
  }
  return { peak, spread };
}

function isMoreEven(a: Unevenness, b: Unevenness): boolean {
  return a.peak < b.peak || (a.peak === b.peak && a.spread < b.spread);
}

export function addLoads(loads: Loads, extra: Loads, sign: 1 | -1 = 1): void {
  for (let cell = 0; cell < loads.length; cell += 1) {
    loads[cell] = (loads[cell] ?? 0) + sign * (extra[cell] ?? 0);
  }
}

/** The option that leaves `loads` most even; `preferred` wins a tie. */
export function mostEvenOption(
  loads: Loads,
  options: readonly Loads[],
  preferred: number,
): number {
  let best = preferred;
  let bestScore = unevennessOf(loads, options[preferred]);
  options.forEach((option, index) => {
    const score = unevennessOf(loads, option);
    if (isMoreEven(score, bestScore)) [best, bestScore] = [index, score];
  });
  return best;
}

/**
 * Picks one option for each item so that the total is even. Option 0 is how things stand, and the
 * result is never less even than that. Changes one item at a time, then shakes a few and repeats.
 */
export function searchEvenPicks(
  fixed: Loads,
  items: readonly (readonly Loads[])[],
): { picks: number[]; before: Unevenness; after: Unevenness } {
  const loads = fixed.slice();
  const picks = items.map(() => 0);
  for (const options of items) addLoads(loads, required(options[0]));
  let tried = 0;

  /** Takes the item out, lets `choose` see the rest, and says whether the pick changed. */
  const repick = (
    item: number,
    choose: (options: readonly Loads[], current: number) => number,
  ): boolean => {
    const options = required(items[item]);
    const current = required(picks[item]);
    addLoads(loads, required(options[current]), -1);
    const chosen = choose(options, current);
    addLoads(loads, required(options[chosen]));
    picks[item] = chosen;
    tried += options.length;
    return chosen !== current;
  };
  const descend = (choose: Parameters<typeof repick>[1]): void => {
    while (items.map((_, item) => repick(item, choose)).includes(true));
  };
  const improve = (): void =>
    descend((options, current) => mostEvenOption(loads, options, current));

  const before = unevennessOf(loads);
  improve();
  let best = { picks: [...picks], score: unevennessOf(loads) };

  let seed = 1;
  const randomBelow = (limit: number): number =>
    (seed = (seed * 48_271) % 2_147_483_647) % limit;
  const restarts = items.length > 1 ? MAX_RESTARTS : 0;
  for (let run = 0; run < restarts && tried < RESTART_BUDGET; run += 1) {
    for (let kick = 0; kick < KICK_SIZE; kick += 1) {
      repick(randomBelow(items.length), ({ length }) => randomBelow(length));
    }
    improve();
    const score = unevennessOf(loads);
    if (isMoreEven(score, best.score)) best = { picks: [...picks], score };
  }

  best.picks.forEach((pick, item) => repick(item, () => pick));
  // Nobody's turn should move for nothing.
  descend((options, current) =>
    isMoreEven(
      unevennessOf(loads, options[current]),
      unevennessOf(loads, options[0]),
    )
      ? current
      : 0,
  );
  return { picks, before, after: unevennessOf(loads) };
}
