import {
  netOf,
  type Day,
  type LedgerState,
  type SectionName,
} from '@flatmate/core';
import type { MemberDetails, Resident } from '../db/queries/memberships.ts';

interface Standing {
  members: Resident[];
  flat: { ledger: LedgerState };
}

type MemberUpdate = [userId: string, changes: Partial<MemberDetails>];

/** What any write may mean for its flat's members, whichever feature it belongs to. */
export class MembersUpkeep {
  readonly #ledgerBefore: LedgerState;
  readonly #claimerId: string | undefined;

  constructor({ members, flat }: Standing, actorId: string | null) {
    this.#ledgerBefore = flat.ledger;
    this.#claimerId = members.find(
      ({ userId, claimedName }) => userId === actorId && claimedName !== null,
    )?.userId;
  }

  /** A claim is final once its claimer changes something, and a leaver's 30 days start when their balance reaches zero. */
  updatesAfter(
    after: Standing & { today: Day },
    touched: ReadonlySet<SectionName>,
  ): MemberUpdate[] {
    const hasOnlyRead = touched.size === 1 && touched.has('notices');
    return after.members.flatMap(
      ({ userId, status, hasAccount }): MemberUpdate[] => {
        if (userId === this.#claimerId && !hasOnlyRead) {
          return [[userId, { claimedName: null }]];
        }
        const hasJustSettled =
          status === 'left' &&
          hasAccount &&
          netOf(this.#ledgerBefore, userId) !== 0 &&
          netOf(after.flat.ledger, userId) === 0;
        return hasJustSettled ? [[userId, { settledOn: after.today }]] : [];
      },
    );
  }
}
