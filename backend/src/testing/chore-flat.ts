import { weeklyChore } from './samples.ts';
import type { TestServer } from './test-server.ts';

/** A flat with a weekly chore that rotates through all its members, due on the test clock's first day. */
export async function createChoreFlat(server: TestServer, names?, details?) {
  const { flat, members } = await server.createFlat(names, details);
  const [ana, ben, cleo] = members;
  const input = weeklyChore(members);
  const add = (changes = {}) => ana.post('/chores', { ...input, ...changes });
  const chore = await add();
  const path = `/chores/${chore.id}`;
  const xp = async () => (await ana.sync()).members.map((member) => member.xp);
  return { flat, members, ana, ben, cleo, input, add, chore, path, xp };
}
