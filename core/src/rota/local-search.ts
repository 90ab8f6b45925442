import { required } from '../rule-error.ts';

/** A cell is one person's one week. */
export interface Load {
  cell: number;
  xp: number;
}

/** What decides between equally even answers, in this order. Both add up over items, and less is better. */
export interface Drawbacks {
  /** Chores that would go to whoever did them last. */
  repeats: number;
  /** How much of the load falls on people who are already ahead. */
  lean: number;
}

export interface Option extends Drawbacks {
  loads: Load[];
}

/** Options added up. */
export interface Total extends Drawbacks {
  xpByCell: Int32Array;
}

export interface Score extends Drawbacks {
  peak: number;
  /** Sum of squares: it breaks ties between equal peaks, and leads the search off them. */
  spread: number;
}

export type Outcome = Score & Pick<Total, 'xpByCell'>;

// Counted in options tried, not in time, so that every phone proposes the same.
const RESTART_BUDGET = 12_000;
const MAX_RESTARTS = 200;
const KICK_SIZE = 3;

function scoreOf({ xpByCell, repeats, lean }: Total): Score {
  let peak = 0;
  let spread = 0;
  for (let cell = 0; cell < xpByCell.length; cell += 1) {
    const xp = xpByCell[cell] ?? 0;
    if (xp > peak) peak = xp;
    spread += xp * xp;
  }
  return { peak, spread, repeats, lean };
}

function isBetter(a: Score, b: Score): boolean {
  return (
    (a.peak - b.peak ||
      a.spread - b.spread ||
      a.repeats - b.repeats ||
      a.lean - b.lean) < 0
  );
}

function addOption(total: Total, option: Option, sign: 1 | -1 = 1): void {
  const { xpByCell } = total;
  for (const { cell, xp } of option.loads) {
    xpByCell[cell] = (xpByCell[cell] ?? 0) + sign * xp;
  }
  total.repeats += sign * option.repeats;
  total.lean += sign * option.lean;
}

export function totalOf(cellCount: number, options: readonly Option[]): Total {
  const total = { xpByCell: new Int32Array(cellCount), repeats: 0, lean: 0 };
  for (const option of options) addOption(total, option);
  return total;
}

/** What `total`, whose score is `base`, would score with this option. It visits only the option's cells. */
function scoreWith(total: Total, base: Score, option: Option): Score {
  const { xpByCell } = total;
  const { loads } = option;
  let { peak, spread } = base;
  // Counted loops: an interpreter, which is all that phones have, makes an iterator for `of`.
  for (let at = 0; at < loads.length; at += 1) {
    const { cell, xp } = loads[at] as Load;
    const was = xpByCell[cell] ?? 0;
    const now = (xpByCell[cell] = was + xp);
    if (now > peak) peak = now;
    spread += now * now - was * was;
  }
  for (let at = 0; at < loads.length; at += 1) {
    const { cell, xp } = loads[at] as Load;
    xpByCell[cell] = (xpByCell[cell] ?? 0) - xp;
  }
  const repeats = base.repeats + option.repeats;
  return { peak, spread, repeats, lean: base.lean + option.lean };
}

/** The option that is best on top of `total`; `preferred` wins a tie. */
export function bestOption(
  total: Total,
  options: readonly Option[],
  preferred: number,
): number {
  const base = scoreOf(total);
  let best = preferred;
  let bestScore = scoreWith(total, base, required(options[preferred]));
  options.forEach((option, index) => {
    const score = scoreWith(total, base, option);
    if (isBetter(score, bestScore)) {
      best = index;
      bestScore = score;
    }
  });
  return best;
}

/**
 * Picks one option for each item so that the total is even. Option 0 is how things stand, and the
 * result is never less even than that. Changes one item at a time, then shakes a few and repeats.
 */
export function searchEvenPicks(
  fixed: Total,
  items: readonly (readonly Option[])[],
): { picks: number[]; before: Outcome; after: Outcome } {
  const total = { ...fixed, xpByCell: fixed.xpByCell.slice() };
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
  const outcome = (): Outcome => ({
    ...scoreOf(total),
    xpByCell: total.xpByCell.slice(),
  });

  const before = outcome();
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
  descend((options, current) => {
    const choice = [required(options[0]), required(options[current])];
    return bestOption(total, choice, 0) === 0 ? 0 : current;
  });
  return { picks, before, after: outcome() };
}
