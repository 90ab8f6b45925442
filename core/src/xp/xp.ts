export const XP_REASONS = ['chore', 'expense', 'shopping', 'poll'] as const;
export type XpReason = (typeof XP_REASONS)[number];

/** A chore gives its own value instead. */
export const XP_AWARDS = { expense: 5, shopping: 2, poll: 1 } as const;

/** These share one daily cap, because they are easy to repeat. */
export const CAPPED_XP_REASONS: readonly XpReason[] = ['expense', 'shopping'];
export const DAILY_XP_CAP = 20;

const XP_PER_LEVEL_SQUARED = 50;

export function fitUnderDailyCap(amount: number, earnedToday: number): number {
  return Math.max(0, Math.min(amount, DAILY_XP_CAP - earnedToday));
}

export function levelOf(xp: number): number {
  return Math.floor(Math.sqrt(xp / XP_PER_LEVEL_SQUARED)) + 1;
}

export function xpAtLevel(level: number): number {
  return XP_PER_LEVEL_SQUARED * (level - 1) ** 2;
}
