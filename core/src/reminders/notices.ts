import type { Notice } from '../contract/notices.ts';
import type { FlatSnapshot } from '../contract/sync.ts';

type Surroundings = Pick<FlatSnapshot, 'chores' | 'ledger'>;

function stillMatters(
  { subject }: Notice,
  { chores, ledger }: Surroundings,
  userId: string,
): boolean {
  switch (subject.type) {
    case 'chore':
      return chores.some(
        ({ id, turn, status, assigneeId }) =>
          id === subject.id &&
          turn === subject.turn &&
          status === 'pending' &&
          (assigneeId ?? userId) === userId,
      );
    case 'bill':
      // It has a card of its own, which stays until it is answered.
      return false;
    case 'debt':
      return ledger.plan.some(({ fromId }) => fromId === userId);
    case 'reminder':
      return true;
  }
}

/** The member's unseen notices, without those about a turn that is over or a debt that is paid. */
export function waitingNotices(
  snapshot: Surroundings & { notices: Notice[] },
  userId: string,
): Notice[] {
  return snapshot.notices.filter((notice) =>
    stillMatters(notice, snapshot, userId),
  );
}
