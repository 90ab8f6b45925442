import { netOf, type LedgerState } from '@flatmate/core';
import type { MemberDetails, Resident } from '../db/queries/memberships.ts';

interface Standing {
  members: Resident[];
  ledger: LedgerState;
}

type MemberUpdate = [userId: string, changes: Partial<MemberDetails>];

/** What any write may mean for its flat's members, whichever feature it belongs to. */
export class MembersUpkeep {
  readonly #ledgerBefore: LedgerState;
  readonly #claimerId: string | undefined;

  constructor({ members, ledger }: Standing, actorId: string | null) {
    this.#ledgerBefore = ledger;
    this.#claimerId = members.find(
      ({ userId, claimedName }) => userId === actorId && claimedName !== null,
    )?.userId;
  }

  /** A claim is final once its claimer changes something, and a leaver's 30 days start when their balance reaches zero. */
  updatesAfter({ members, ledger }: Standing, today: string): MemberUpdate[] {
    return members.flatMap(({ userId, status, hasAccount }): MemberUpdate[] => {
      if (userId === this.#claimerId) return [[userId, { claimedName: null }]];
      const hasJustSettled =
        status === 'left' &&
        hasAccount &&
        netOf(this.#ledgerBefore, userId) !== 0 &&
        netOf(ledger, userId) === 0;
      return hasJustSettled ? [[userId, { settledOn: today }]] : [];
    });
  }
}
