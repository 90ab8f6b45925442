import { required } from '../rule-error.ts';

/** Load by cell. A cell is one person's one week. */
export type Loads = Int32Array;

/** What decides between equally even answers, in this order. Both add up over items, and less is better. */
export interface Drawbacks {
  /** Chores that would go to whoever did them last. */
  repeats: number;
  /** How much of the load falls on people who are already ahead. */
  lean: number;
}

export interface Option extends Drawbacks {
  loads: Loads;
}

export interface Score extends Drawbacks {
  peak: number;
  /** Sum of squares: it breaks ties between equal peaks, and leads the search off them. */
  spread: number;
}

// Counted in options tried, not in time, so that every phone proposes the same.
const RESTART_BUDGET = 12_000;
const MAX_RESTARTS = 200;
const KICK_SIZE = 3;

function scoreOf(total: Option, extra?: Option): Score {
  const { loads } = total;
  const added = extra?.loads;
  let peak = 0;
  let spread = 0;
  for (let cell = 0; cell < loads.length; cell += 1) {
    const load = (loads[cell] ?? 0) + (added?.[cell] ?? 0);
    if (load > peak) peak = load;
    spread += load * load;
  }
  return {
    peak,
    spread,
    repeats: total.repeats + (extra?.repeats ?? 0),
    lean: total.lean + (extra?.lean ?? 0),
  };
}

function isBetter(a: Score, b: Score): boolean {
  return (
    (a.peak - b.peak ||
      a.spread - b.spread ||
      a.repeats - b.repeats ||
      a.lean - b.lean) < 0
  );
}

function addOption(total: Option, extra: Option, sign: 1 | -1 = 1): void {
  const { loads } = total;
  for (let cell = 0; cell < loads.length; cell += 1) {
    loads[cell] = (loads[cell] ?? 0) + sign * (extra.loads[cell] ?? 0);
  }
  total.repeats += sign * extra.repeats;
  total.lean += sign * extra.lean;
}

/** The option that is best on top of `total`; `preferred` wins a tie. */
export function bestOption(
  total: Option,
  options: readonly Option[],
  preferred: number,
): number {
  let best = preferred;
  let bestScore = scoreOf(total, options[preferred]);
  options.forEach((option, index) => {
    const score = scoreOf(total, option);
    if (isBetter(score, bestScore)) [best, bestScore] = [index, score];
  });
  return best;
}

/**
 * Picks one option for each item so that the total is even. Option 0 is how things stand, and the
 * result is never less even than that. Changes one item at a time, then shakes a few and repeats.
 */
export function searchEvenPicks(
  fixed: Option,
  items: readonly (readonly Option[])[],
): { picks: number[]; before: Score; after: Score } {
  const total = { ...fixed, loads: fixed.loads.slice() };
  const picks = items.map(() => 0);
  for (const options of items) addOption(total, required(options[0]));
  let tried = 0;

  /** Takes the item out, lets `choose` see the rest, and says whether the pick changed. */
  const repick = (
    item: number,
    choose: (options: readonly Option[], current: number) => number,
  ): boolean => {
    const options = required(items[item]);
    const current = required(picks[item]);
    addOption(total, required(options[current]), -1);
    const chosen = choose(options, current);
    addOption(total, required(options[chosen]));
    picks[item] = chosen;
    tried += options.length;
    return chosen !== current;
  };
  const descend = (choose: Parameters<typeof repick>[1]): void => {
    while (items.map((_, item) => repick(item, choose)).includes(true));
  };
  const improve = (): void =>
    descend((options, current) => bestOption(total, options, current));

  const before = scoreOf(total);
  improve();
  let best = { picks: [...picks], score: scoreOf(total) };

  let seed = 1;
  const randomBelow = (limit: number): number =>
    (seed = (seed * 48_271) % 2_147_483_647) % limit;
  const restarts = items.length > 1 ? MAX_RESTARTS : 0;
  for (let run = 0; run < restarts && tried < RESTART_BUDGET; run += 1) {
    for (let kick = 0; kick < KICK_SIZE; kick += 1) {
      repick(randomBelow(items.length), ({ length }) => randomBelow(length));
    }
    improve();
    const score = scoreOf(total);
    if (isBetter(score, best.score)) best = { picks: [...picks], score };
  }

  best.picks.forEach((pick, item) => repick(item, () => pick));
  // Nobody's turn should move for nothing.
  descend((options, current) =>
    isBetter(scoreOf(total, options[current]), scoreOf(total, options[0]))
      ? current
      : 0,
  );
  return { picks, before, after: scoreOf(total) };
}
