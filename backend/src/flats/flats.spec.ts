import { describe, expect, it, vi } from 'vitest';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
const names = (count) =>
  Array.from({ length: count }, (_, index) => `Member ${index}`);
const join = (user, code) => user.send('POST', '/flats/join', { code });

describe('creating and joining', () => {
  it('starts a flat with its creator as admin', async () => {
    const {
      flat,
      members: [ana],
    } = await server.createFlat(['Ana'], { currency: 'jpy' });
    expect(flat).toMatchObject({
      name: 'Elm St',
      currency: 'JPY',
      currencyDecimals: 0,
      adminId: ana.id,
    });
    expect(flat.inviteCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect((await ana.sync()).members).toMatchObject([
      { displayName: 'Ana', role: 'admin', status: 'active', xp: 0, level: 1 },
    ]);
    expect((await ana.get('/me')).flatId).toBe(flat.id);
  });

  it.each([
    ['name', ' '],
    ['name', 'x'.repeat(41)],
    ['currency', 'EURO'],
    ['timeZone', 'Mars/Base'],
  ])('refuses a bad %s at the field', async (field, value) => {
    const user = await server.signUp();
    const answer = await user.send('POST', '/flats', {
      name: 'Elm St',
      currency: 'EUR',
      [field]: value,
    });
    expect(answer).toMatchObject({ status: 400, body: { field } });
  });

  it('reads a code whatever its case and spaces', async () => {
    const { flat } = await server.createFlat(['Ana']);
    const typed =
      ` ${flat.inviteCode.slice(0, 3)} ${flat.inviteCode.slice(3)}`.toLowerCase();
    expect((await join(await server.signUp(), typed)).body.id).toBe(flat.id);
  });

  it('admits twelve, also when more join at once', async () => {
    const { flat, members } = await server.createFlat(names(9));
    const hopefuls = await Promise.all(names(6).map(server.signUp));
    const answers = await Promise.all(
      hopefuls.map((user) => join(user, flat.inviteCode)),
    );
    expect(
      answers
        .filter(({ status }) => status === 409)
        .map(({ body }) => body.message),
    ).toEqual(Array(3).fill('Flat is full'));
    expect((await members[0].sync()).members).toHaveLength(12);
  });

  it('keeps a user in one flat, also when two are tried at once', async () => {
    const [first, second, user] = await Promise.all([
      server.createFlat(['A']),
      server.createFlat(['B']),
      server.signUp(),
    ]);
    const answers = await Promise.all(
      [first, second].map(({ flat }) => join(user, flat.inviteCode)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('allows ten wrong codes in fifteen minutes', async () => {
    const { flat } = await server.createFlat(['Ana']);
    const user = await server.signUp();
    const guesses = await Promise.all(
      names(14).map(() => join(user, '000000')),
    );
    expect(guesses.filter(({ status }) => status === 404)).toHaveLength(10);
    expect(await join(user, flat.inviteCode)).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining('10 in 15 minutes') },
    });
    await server.advance(15 * 60_000);
    expect((await join(user, flat.inviteCode)).status).toBe(200);
  });

  it('stops the old code when a new one is made', async () => {
    const {
      flat,
      members: [ana],
    } = await server.createFlat(['Ana']);
    const { inviteCode } = await ana.post(`/flats/${flat.id}/invite-code`);
    const user = await server.signUp();
    expect((await join(user, flat.inviteCode)).status).toBe(404);
    expect((await join(user, inviteCode)).status).toBe(200);
  });
});

describe('leaving', () => {
  it('makes the admin hand over first', async () => {
    const {
      flat,
      members: [ana, ben],
    } = await server.createFlat();
    await expect(ana.leave()).rejects.toThrow('Make someone else the admin');
    await ana.patch(`/flats/${flat.id}`, { adminId: ben.id });
    await ana.leave();
    expect((await ben.sync()).members).toMatchObject([
      { status: 'left', role: 'member' },
      { role: 'admin' },
      { role: 'member' },
    ]);
  });

  it('gives someone who comes back their old place', async () => {
    const {
      flat,
      members: [ana, ben],
    } = await server.createFlat();
    await ben.leave();
    await ben.join(flat);
    expect(
      (await ana.sync()).members.map(
        ({ displayName, status }) => `${displayName} ${status}`,
      ),
    ).toEqual(['Ana active', 'Ben active', 'Cleo active']);
  });

  it('cuts off a removed member and changes the code', async () => {
    const {
      flat,
      members: [ana, ben],
    } = await server.createFlat();
    const { socket } = await ben.listen();
    await ana.delete(`/flats/${flat.id}/members/${ben.id}`);
    await vi.waitFor(() => expect(socket.connected).toBe(false), 10_000);
    await expect(ben.sync()).rejects.toThrow('404');
    expect((await join(ben, flat.inviteCode)).status).toBe(404);
  });

  it('asks the last member, and lets only a former member back in', async () => {
    const {
      flat,
      members: [ana, ben],
    } = await server.createFlat(['Ana', 'Ben']);
    await ben.leave();
    expect(
      await ana.send('DELETE', `/flats/${flat.id}/members/${ana.id}`),
    ).toMatchObject({ status: 409, body: { needsConfirmation: true } });
    await ana.leave();
    expect((await join(await server.signUp(), flat.inviteCode)).status).toBe(
      404,
    );
    expect((await join(ben, flat.inviteCode)).body.adminId).toBe(ben.id);
  });
});
