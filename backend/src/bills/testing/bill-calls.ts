import { expenseBody, historyOf } from '../../expenses/testing/ledger-calls.ts';

export const rentBody = (payer, people, changes = {}) =>
  expenseBody(payer, people, {
    description: 'Rent',
    amountMinor: 90_000,
    frequency: 'monthly',
    dueDay: '2027-02-01',
    ...changes,
  });

export const postedDays = async (member) =>
  (await historyOf(member)).map(({ date }) => date).reverse();

export const billOf = async (member) => (await member.sync()).bills[0];

/** Ana pays, Ben added it, and Cleo shares it with them. */
export const rentFlatsOn =
  (server) =>
  async (changes = {}) => {
    const { flat, members } = await server.createFlat();
    const bill = await members[1].post(
      '/bills',
      rentBody(members[0], members, changes),
    );
    return { flat, members, bill, path: `/bills/${bill.id}` };
  };
