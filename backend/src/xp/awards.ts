import { randomUUID } from 'node:crypto';
import {
  CAPPED_XP_REASONS,
  dayAt,
  fitUnderDailyCap,
  type XpReason,
} from '@flatmate/core';
import { addXpEvent, deleteXpEvent, sumCappedXp } from '../db/queries/xp.ts';
import type { FlatChange } from '../write/flat-change.ts';

interface Award {
  userId: string;
  reason: XpReason;
  amount: number;
  sourceId: string;
  earnedAt?: Date;
}

/** Returns what was awarded, which the daily cap may have cut. A chore's award also counts the chore as completed. */
export async function awardXp(
  change: FlatChange,
  { earnedAt = change.now, ...award }: Award,
): Promise<number> {
  const where = {
    flatId: change.flat.id,
    userId: award.userId,
    day: dayAt(earnedAt, change.flat.timeZone),
  };
  const amount = CAPPED_XP_REASONS.includes(award.reason)
    ? fitUnderDailyCap(award.amount, await sumCappedXp(change.db, where))
    : award.amount;
  if (amount === 0) return 0;
  await addXpEvent(change.db, {
    ...award,
    ...where,
    amount,
    id: randomUUID(),
    createdAt: earnedAt.toISOString(),
  });
  change.touch('members');
  return amount;
}

/** Takes back what `sourceId` earned: at most one award for each member. */
export async function revokeXp(
  change: FlatChange,
  sourceId: string,
): Promise<void> {
  await deleteXpEvent(change.db, { flatId: change.flat.id, sourceId });
  change.touch('members');
}
