import { upgradeNotice, type CachedNotice } from './notices-from-1.1';

// The shapes that 1.1 cached, as far as they are read here. They must not follow today's contract.

interface Sections {
  flat: object;
  members: { hasAccount?: boolean; nameOnly?: boolean }[];
  chores: object[];
  ledger: object;
  bills: object[];
  shopping: object[];
  notices: CachedNotice[];
}

const NEW_IN_CHORES = {
  starter: null,
  movedFrom: null,
  pause: null,
  wheelId: null,
  dealtFrom: null,
  keptOwnerId: null,
  ownedUntil: {},
  handedOn: {},
  missed: null,
};

/** Gives 1.1's sections the shapes of 1.2. */
export function upgradeFrom11(cached: Sections): object {
  return {
    pots: [],
    clearedPurchases: [],
    ...cached,
    notices: cached.notices.map(upgradeNotice),
    bills: cached.bills.map((bill) => ({ kind: 'expense', ...bill })),
    flat: { rooms: [], wheels: [], ...cached.flat },
    chores: cached.chores.map((chore) => ({ ...NEW_IN_CHORES, ...chore })),
    members: cached.members.map((member) => ({
      rooms: [],
      ...(!member.hasAccount && !member.nameOnly && { accountDeleted: true }),
      ...member,
    })),
  };
}
