import { expenseBody } from '../../ledger/testing/ledger-calls.ts';
import { paymentBody } from '../../testing/samples.ts';

export const startPot = (admin, name, members = [], amounts = []) =>
  admin.post('/pots', {
    name,
    paidIn: members.map(({ id }, place) => ({
      userId: id,
      amountMinor: amounts[place],
    })),
  });

export const potPayment = (pot, from, to, amountMinor) => ({
  ...paymentBody(from, to, amountMinor),
  potId: pot.id,
});

export const potExpense = (pot, payer, people, amountMinor) =>
  expenseBody(payer, people, { potId: pot.id, amountMinor });

/** What is in the first pot, then its stakes. */
export async function potFigures(member) {
  const [{ balanceMinor, stakes }] = (await member.sync()).pots;
  return [balanceMinor, stakes.map(({ stakeMinor }) => stakeMinor)];
}
