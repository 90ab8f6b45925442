import { expenseBody, historyOf } from '../../ledger/testing/ledger-calls.ts';
import { useServer } from '../../testing/use-server.ts';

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

export const latestOf = async (member) => (await historyOf(member))[0];

export const billOf = async (member) => (await member.sync()).bills[0];

/** A spec's server, and flats on it with a bill that Ana pays, Ben added, and Cleo shares with them. */
export function useRentFlats() {
  const server = useServer();
  async function flatWithRent(changes = {}) {
    const { flat, members } = await server.createFlat();
    const [ana, ben, cleo] = members;
    const bill = await ben.post('/bills', rentBody(ana, members, changes));
    return { flat, members, ana, ben, cleo, bill, path: `/bills/${bill.id}` };
  }
  return { server, flatWithRent };
}
