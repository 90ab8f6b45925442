import {
  FORMER_FLATMATE,
  type Chore,
  type Member,
  type RecurringBill,
  type Sections,
} from '@flatmate/core';

export const FIRST_RELEASE = '1.0.0';

/** What 1.0 lacked. Fields that a row already has are kept, so upgrading twice changes nothing. */
function withFields<Row extends object>(
  rows: Row[],
  lacking: (row: Row) => Partial<Row>,
): Row[] {
  return rows.map((row) => ({ ...lacking(row), ...row }));
}

function memberFields({
  userId,
  displayName,
  imported,
  status,
  away,
}: Member): Partial<Member> {
  return {
    hasAccount: !imported && displayName !== FORMER_FLATMATE,
    nameOnly: imported,
    payTo: null,
    claimedName: null,
    stays: status === 'active' ? [{ from: null, to: null }] : [],
    absences: away ? [{ id: userId, ...away }] : [],
  };
}

/** 1.0 kept a swap until it had been returned; a turn that is owed is now a balance. */
function upgradeChore(chore: Chore): Chore {
  const { swap, assignment, assigneeId, rotation, rotationIndex, status } =
    chore;
  const isOwed = swap !== null && swap.stage !== 'given';
  const lacking: Partial<Chore> = {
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
  };
  return { ...lacking, ...chore, swap: isOwed ? null : swap };
}

function billFields({ status }: RecurringBill): Partial<RecurringBill> {
  return {
    weeksOfMonth: [],
    everyone: false,
    covers: null,
    endDay: null,
    review: status === 'review' ? { reason: 'left', wasPaused: null } : null,
  };
}

const REMINDER_FIELDS = {
  interval: 1,
  weekdays: [],
  weeksOfMonth: [],
  firstDay: null,
};

/**
 * Gives what a 1.0 server sent, now or into the cache, today's shapes.
 * It stands in until an updated server sends every section afresh.
 */
export function upgradeSections<Sent extends Partial<Sections>>(
  sent: Sent,
  serverVersion: string,
): Sent {
  if (!serverVersion.startsWith('1.0.')) return sent;
  const { flat, members, chores, bills, reminders } = sent;
  return {
    ...(flat && { earlierItems: [], notices: [] }),
    ...sent,
    ...(members && { members: withFields(members, memberFields) }),
    ...(chores && { chores: chores.map(upgradeChore) }),
    ...(bills && { bills: withFields(bills, billFields) }),
    ...(reminders && {
      reminders: withFields(reminders, () => REMINDER_FIELDS),
    }),
  };
}
