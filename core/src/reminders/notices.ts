import type { Notice } from '../contract/notices.ts';
import type { FlatSnapshot } from '../contract/sync.ts';

type Surroundings = Pick<FlatSnapshot, 'chores' | 'bills' | 'ledger'>;

function stillMatters(
  { subject }: Notice,
  { chores, bills, ledger }: Surroundings,
  userId: string,
): boolean {
  switch (subject?.type) {
    case 'chore':
      return chores.some(
        ({ id, turn, status, assigneeId }) =>
          id === subject.id &&
          turn === subject.turn &&
          status === 'pending' &&
          (assigneeId ?? userId) === userId,
      );
    case 'bill':
      return bills.some(({ id }) => id === subject.id);
    case 'debt':
      return ledger.plan.some(({ fromId }) => fromId === userId);
    default:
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
