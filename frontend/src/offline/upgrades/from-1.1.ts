// The shapes that 1.1 cached, as far as they are read here. They must not follow today's contract.

interface Sections {
  flat: object;
  members: object[];
  chores: object[];
  ledger: object;
  bills: object[];
  shopping: object[];
  notices: object[];
}

/** Gives 1.1's sections the shapes of 1.2. */
export function upgradeFrom11(cached: Sections): object {
  return {
    pots: [],
    clearedPurchases: [],
    ...cached,
    flat: { rooms: [], ...cached.flat },
    members: cached.members.map((member) => ({ rooms: [], ...member })),
  };
}
