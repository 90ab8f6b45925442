import { expect, it, vi } from 'vitest';
import { ApiClient } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();

it.each([undefined, '', 'nonsense', 7, { sid: 1 }])(
  'refuses the token %j and carries on',
  async (token) => {
    await expect(new ApiClient(server.url, token).listen()).rejects.toThrow(
      'Sign in again',
    );
    expect((await server.stranger.send('GET', '/health')).status).toBe(200);
  },
);

it("tells a flat's changes and reminders to its active members only", async () => {
  const {
    flat,
    members: [admin, member, leaver],
  } = await server.createFlat();
  const {
    members: [neighbour],
  } = await server.createFlat(['Next door']);
  const flatless = await server.signUp();
  const leaverBefore = await leaver.listen();
  await leaver.leave();
  await vi.waitFor(
    () => expect(leaverBefore.socket.connected).toBe(false),
    10_000,
  );
  const insiders = await Promise.all(
    [admin, member].map((user) => user.listen()),
  );
  const outsiders = await Promise.all(
    [leaver, neighbour, flatless].map((user) => user.listen()),
  );
  for (const { socket } of outsiders) socket.emit('join', flat.id);

  await admin.post('/reminders', {
    title: 'Rent',
    fireAt: '2027-01-04T10:05:00Z',
    repeat: 'none',
  });
  await server.advance(5 * 60_000);

  await vi.waitFor(
    () =>
      expect(insiders).toMatchObject(
        Array(2).fill({ changes: [{}, {}], pushes: [{ title: 'Rent' }] }),
      ),
    10_000,
  );
  expect(
    outsiders.flatMap(({ changes, pushes }) => [...changes, ...pushes]),
  ).toEqual([]);
});

it('moves a connection into the flat that its user joins', async () => {
  const {
    flat,
    members: [admin],
  } = await server.createFlat(['Ana']);
  const newcomer = await server.signUp();
  const { changes } = await newcomer.listen();
  await newcomer.join(flat);
  await vi.waitFor(async () => {
    await admin.post('/shopping', { name: 'Milk' });
    expect(changes).not.toEqual([]);
  }, 10_000);
});

it('keeps fifty connections for one account, and names the limit to the rest', async () => {
  const [greedy, other] = [await server.signUp(), await server.signUp()];
  const tries = await Promise.allSettled(
    Array.from({ length: 60 }, () => greedy.listen()),
  );
  const open = tries.filter((one) => one.status === 'fulfilled');
  expect(open).toHaveLength(50);
  expect(
    tries.find((one) => one.status === 'rejected').reason.message,
  ).toContain('the limit is 50');
  await other.listen();
  open[0].value.socket.close();
  await vi.waitFor(() => greedy.listen(), 10_000);
});
