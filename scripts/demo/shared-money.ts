import {
  plainMoneyFormat,
  required,
  suggestStandingOrder,
  type Day,
  type FlatSnapshot,
  type Pot,
} from '../../core/src/index.ts';
import type { ApiClient } from '../../backend/src/testing/index.ts';

const KITTY_MINOR = 3000;
const DEPOSIT_MINOR = 80_000;

/** A kitty, the deposit, and everyone's standing order for the rent, which must exist. */
export async function poolMoney(admin: ApiClient): Promise<void> {
  const { flat, members, bills }: FlatSnapshot = await admin.sync();
  const startPot = (name: string, amountMinor: number): Promise<Pot> =>
    admin.post('/pots', {
      name,
      paidIn: members.map(({ userId }) => ({ userId, amountMinor })),
    });
  await startPot('Kitty', KITTY_MINOR);
  await startPot('Deposit', DEPOSIT_MINOR);

  const books = {
    people: members,
    rooms: flat.rooms,
    format: plainMoneyFormat(flat),
  };
  for (const { userId: fromId } of members) {
    const order = suggestStandingOrder(fromId, { bills, books });
    if (!order) continue;
    await admin.post('/bills', {
      ...order,
      kind: 'settlement',
      description: 'Rent transfer',
      frequency: 'monthly',
      fromId,
    });
  }
}

export async function shopFromKitty(
  shopper: ApiClient,
  date: Day,
): Promise<void> {
  const { pots }: FlatSnapshot = await shopper.sync();
  const { id } = required(pots[0]);
  await shopper.post('/expenses', {
    description: 'Milk and toilet roll',
    category: 'household',
    amountMinor: 1140,
    potId: id,
    payerId: id,
    everyone: true,
    date,
  });
}
