// The shapes that 1.0 cached, as far as they are read here. They must not follow today's contract.

interface Member {
  userId: string;
  displayName: string;
  imported: boolean;
  status: string;
  away: { from: string; to: string } | null;
}

interface Chore {
  swap: { giverId: string; takerId: string; stage?: string } | null;
  assignment: string;
  assigneeId: string | null;
  rotation: string[];
  rotationIndex: number;
  status: string;
}

interface Sections {
  members: Member[];
  chores: Chore[];
  bills: { status: string }[];
  reminders: object[];
}

function upgradeMember(member: Member): object {
  const { userId, displayName, imported, status, away } = member;
  return {
    hasAccount: !imported && displayName !== 'Former flatmate',
    nameOnly: imported,
    payTo: null,
    claimedName: null,
    stays: status === 'active' ? [{ from: null, to: null }] : [],
    absences: away ? [{ id: userId, ...away }] : [],
    ...member,
  };
}

/** 1.0 kept a swap until it had been returned; a turn that is owed is now a balance. */
function upgradeChore(chore: Chore): object {
  const { swap, assignment, assigneeId, rotation, rotationIndex, status } =
    chore;
  const isOwed = swap?.stage !== undefined && swap.stage !== 'given';
  return {
    weeksOfMonth: [],
    notes: '',
    checklist: [],
    checkedSteps: [],
    repeatFrom: 'due',
    passesOn: 'turn',
    inheritedOn: {},
    ownerId: rotation[rotationIndex] ?? assigneeId,
    isTaken:
      assignment === 'anyone' && assigneeId !== null && status === 'pending',
    turnBalances: isOwed ? { [swap.takerId]: 1, [swap.giverId]: -1 } : {},
    ...chore,
    swap: isOwed ? null : swap,
  };
}

/** Gives 1.0's sections the shapes of 1.1. */
export function upgradeFrom10(cached: Sections): object {
  return {
    earlierItems: [],
    notices: [],
    ...cached,
    members: cached.members.map(upgradeMember),
    chores: cached.chores.map(upgradeChore),
    bills: cached.bills.map((bill) => ({
      weeksOfMonth: [],
      everyone: false,
      covers: null,
      endDay: null,
      review:
        bill.status === 'review' ? { reason: 'left', wasPaused: null } : null,
      ...bill,
    })),
    reminders: cached.reminders.map((reminder) => ({
      interval: 1,
      weekdays: [],
      weeksOfMonth: [],
      firstDay: null,
      ...reminder,
    })),
  };
}
