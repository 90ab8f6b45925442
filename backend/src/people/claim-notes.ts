import { claimOpenUntil, type Claim } from '@flatmate/core';
import type { FlatChange } from '../write/flat-change.ts';

/** Keeps what a name would get back, if this member's claim can still be taken back. */
export async function noteOnClaim(
  change: FlatChange,
  userId: string,
  notes: () => Partial<Claim>,
): Promise<void> {
  const { claim } = change.member(userId);
  if (!claim || !claimOpenUntil({ claim }, change.flat, change.today)) return;
  await change.updateMember(userId, { claim: { ...claim, ...notes() } });
}
