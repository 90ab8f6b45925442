import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  expectSoundLedger,
  historyOf,
  netsOf,
  pay,
  spend,
} from '../ledger/testing/ledger-calls.ts';
import {
  beforeTransaction,
  fileOf,
  importFile,
  longFile,
  netsByName,
  RENT,
  REPAID,
  SOFA,
  TEA,
} from '../splitwise/testing/import-calls.ts';
import { dumpText, equalExpense, weeklyChore } from '../testing/samples.ts';
import { useServer } from '../testing/use-server.ts';
import {
  activeNames,
  addName,
  claim,
  memberOf,
  memberPath,
} from '../people/testing/people-calls.ts';

const server = useServer();

/** Ana, the name Dan, then Ben. Dan is in one record of each kind. */
async function livedIn() {
  const { flat, members } = await server.createFlat(['Ana']);
  const [ana] = members;
  const dan = await addName(ana, 'Dan', '2026-09-01');
  const ben = await server.signUp('Ben');
  await ben.join(flat);
  const everyone = [ana, dan, ben];
  const expense = await spend(ana, everyone, { amountMinor: 1001 });
  await ana.patch(`/expenses/${expense.id}`, { description: 'Big shop' });
  await pay(dan, ana, 100, ana);
  await ana.post('/absences', {
    userId: dan.id,
    from: '2027-03-01',
    to: '2027-03-05',
  });
  await ana.patch(memberPath(ana, dan), { payTo: 'Cash' });
  await ana.post(
    '/bills',
    equalExpense(everyone, { frequency: 'monthly', dueDay: '2027-02-01' }),
  );
  const chore = await ana.post('/chores', weeklyChore([dan, ana, ben]));
  await ana.post(`/chores/${chore.id}/complete`, { doneBy: dan.id });
  return { flat, ana, ben, dan };
}

/** What a claim must keep, with the person's id taken out. */
async function lifeOf(asker, person) {
  const { members, chores, bills, ledger } = await asker.sync();
  const { xp, choresCompleted, stays, absences, payTo } = await memberOf(
    asker,
    person,
  );
  const life = {
    member: { xp, choresCompleted, stays, absences, payTo },
    order: members.map(({ userId }) => userId),
    statement: await asker.get(`/ledger/statements/${person.id}`),
    chores,
    bills,
    ledger,
  };
  return JSON.parse(JSON.stringify(life).replaceAll(person.id, 'them'));
}

/** The tables that still hold the id, but for activity, which is read under today's ids. A turn that can no longer be undone keeps an undo point that nothing reads. */
async function rowsNaming({ id }) {
  return (await dumpText(server.database)).split('\n').flatMap((line) => {
    const [table] = line.split(' ');
    const { undo_point, ...row } = JSON.parse(line.slice(table.length));
    return table !== 'activity' && JSON.stringify(row).includes(id)
      ? [table]
      : [];
  });
}

async function withImported(file) {
  const { flat, members } = await server.createFlat(['Ana', 'Ben']);
  const [ana, ben] = members;
  const { importId } = await importFile(ana, file);
  const dan = { id: (await ana.sync()).members[2].userId };
  return { flat, ana, ben, dan, importId };
}

const merge = (admin, name, into) =>
  admin.send('POST', `${memberPath(admin, name)}/merge`, {
    toUserId: into.id,
  });

describe('an invite', () => {
  it('shows the flat and its unclaimed names, told apart', async () => {
    const { flat, members } = await server.createFlat(['Ana']);
    const [ana] = members;
    const sams = [await addName(ana, 'Sam'), await addName(ana, 'sam')];
    await ana.delete(memberPath(ana, await addName(ana, 'Gone')));
    const user = await server.signUp();
    expect(await user.get(`/invites/${flat.inviteCode.toLowerCase()}`)).toEqual(
      {
        flatName: 'Elm St',
        unclaimed: [
          { userId: sams[0].id, displayName: 'Sam (1)' },
          { userId: sams[1].id, displayName: 'sam (2)' },
        ],
      },
    );
  });

  it('counts a miss as a wrong code', async () => {
    const { flat } = await server.createFlat(['Ana']);
    const user = await server.signUp();
    for (let count = 0; count < 10; count++) {
      expect((await user.send('GET', `/invites/NO${count}`)).status).toBe(404);
    }
    await expect(user.join(flat)).rejects.toThrow('429');
  });

  it('is read from a whole link, with a first day', async () => {
    const { flat, members } = await server.createFlat(['Ana']);
    const user = await server.signUp();
    await user.post('/flats/join', {
      code: `Join us: https://flat.example/app/join/${flat.inviteCode}`,
      movedIn: '2027-01-15',
    });
    expect((await memberOf(members[0], user)).stays).toEqual([
      { from: '2027-01-15', to: null },
    ]);
  });
});

describe('claiming a name', () => {
  it("keeps everything of the name, under the account's id", async () => {
    const { flat, ana, dan } = await livedIn();
    const before = await lifeOf(ana, dan);
    expect(before.member.xp).toBe(10);
    const danny = await claim(await server.signUp('Danny'), flat, dan);
    expect(await lifeOf(ana, danny)).toEqual(before);
    expect(await activeNames(danny)).toEqual(['Ana', 'Danny', 'Ben']);
    // Only the claim itself remembers the name's id.
    expect(await rowsNaming(dan)).toEqual(['memberships']);
    await expectSoundLedger(server, flat.id);
  });

  it('keeps a plan that is partly paid, also when the history takes several batches', async () => {
    const { flat, ana, ben, dan } = await withImported(longFile(2_000));
    await ana.post(`${memberPath(ana, dan)}/move-back`);
    const eve = await addName(ana, 'Eve');
    await spend(ana, [ben], { payerId: eve.id, amountMinor: 70_000 });
    await spend(ana, [ben], { payerId: dan.id, amountMinor: 60_000 });
    await pay(ana, dan, 50_000);
    const { plan } = (await ana.sync()).ledger;
    const danny = await claim(await server.signUp('Danny'), flat, dan);
    expect(JSON.stringify((await ana.sync()).ledger.plan)).toBe(
      JSON.stringify(plan).replaceAll(dan.id, danny.id),
    );
    await expectSoundLedger(server, flat.id);
  });

  it('gives a repeated request the first answer', async () => {
    const { flat, dan } = await livedIn();
    const [user, key] = [
      await server.signUp(),
      { 'idempotency-key': randomUUID() },
    ];
    const send = () =>
      user.send(
        'POST',
        '/flats/join',
        { code: flat.inviteCode, as: dan.id },
        key,
      );
    const answers = [await send(), await send()];
    expect(answers).toMatchObject(
      Array(2).fill({ status: 200, body: { id: flat.id } }),
    );
  });

  it('moves payers, items and periods without changing a share', async () => {
    const { flat, ana, ben, dan } = await livedIn();
    await spend(ana, [ana, ben], {
      payerId: undefined,
      payers: [
        { userId: ana.id, paidMinor: 900 },
        { userId: dan.id, paidMinor: 100 },
      ],
    });
    await spend(ana, [ana, ben], {
      items: [{ amountMinor: 5, userIds: [dan.id, ben.id] }],
    });
    await spend(ana, [ana, dan, ben], {
      period: { from: '2026-08-01', to: '2026-09-30', count: 'lived' },
    });
    const before = await lifeOf(ana, dan);
    const danny = await claim(await server.signUp('Danny'), flat, dan);
    expect(await lifeOf(ana, danny)).toEqual(before);
    expect(await rowsNaming(dan)).toEqual(['memberships']);
    await expectSoundLedger(server, flat.id);
  });

  it('works in a full flat, and only one of two at once wins', async () => {
    const { flat, members } = await server.createFlat(['Ana']);
    let name;
    for (let count = 1; count < 12; count++) {
      name = await addName(members[0], `No. ${count}`);
    }
    const rivals = [await server.signUp(), await server.signUp()];
    const answers = await Promise.all(
      rivals.map((user) =>
        user.send('POST', '/flats/join', {
          code: flat.inviteCode,
          as: name.id,
        }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await members[0].sync()).members).toHaveLength(12);
  });

  it("never takes an account, a leaver or another flat's name", async () => {
    const { flat, ana, ben, dan } = await livedIn();
    await ana.delete(`${memberPath(ana, dan)}?confirm=true`);
    const user = await server.signUp();
    const statusAs = async ({ id }) =>
      (
        await user.send('POST', '/flats/join', {
          code: flat.inviteCode,
          as: id,
        })
      ).status;
    expect([
      await statusAs(ben),
      await statusAs(dan),
      await statusAs((await livedIn()).dan),
    ]).toEqual([409, 409, 404]);
    expect((await user.get('/me')).flatId).toBeNull();
  });

  it('is taken back exactly, and the name can be claimed again', async () => {
    const { flat, ana, dan } = await livedIn();
    const before = await lifeOf(ana, dan);
    const eve = await claim(await server.signUp('Eve'), flat, dan);
    expect((await memberOf(ana, eve)).claimedName).toBe('Dan');
    await ana.delete(`${memberPath(ana, eve)}/claim`);

    expect(await lifeOf(ana, dan)).toEqual(before);
    expect(await activeNames(ana)).toEqual(['Ana', 'Dan', 'Ben']);
    await expect(eve.sync()).rejects.toThrow('404');
    expect(await eve.get('/me/former-flats')).toEqual([]);
    await claim(await server.signUp('Danny'), flat, dan);
    await eve.join(flat);
    expect(await activeNames(ana)).toEqual(['Ana', 'Danny', 'Ben', 'Eve']);
    await expectSoundLedger(server, flat.id);
  });
});

describe('deleting an account', () => {
  it.each([
    ['claimed', (flat, ana, name, user) => claim(user, flat, name)],
    [
      'was merged with',
      async (flat, ana, name, user) => {
        await user.join(flat);
        await merge(ana, name, user);
      },
    ],
  ])('erases the name that it %s', async (_, become) => {
    const { flat, members } = await server.createFlat(['Ana']);
    const [ana] = members;
    const name = await addName(ana, 'Wendeline');
    await ana.send(
      'PATCH',
      memberPath(ana, name),
      { payTo: 'NL91 ABNA' },
      { 'idempotency-key': randomUUID() },
    );
    const user = await server.signUp('Wendy');
    await become(flat, ana, name, user);
    await user.delete('/me');
    expect(await dumpText(server.database)).not.toMatch(/Wendeline|NL91/);
  });
});

describe('merging a name into a member', () => {
  it('gives its way to pay to another name, never to an account', async () => {
    const { ana, ben, dan } = await livedIn();
    const daniel = await addName(ana, 'Daniel');
    await merge(ana, dan, daniel);
    expect((await memberOf(ana, daniel)).payTo).toBe('Cash');
    await merge(ana, daniel, ben);
    expect((await memberOf(ana, ben)).payTo).toBeNull();
  });

  it('adds up shares, keeps the earlier place, unites stays and voids their payments', async () => {
    const { flat, ana, ben, dan } = await livedIn();
    await ben.patch(memberPath(ben, ben), { movedIn: '2027-01-01' });
    const between = await pay(ben, dan, 50);
    expect((await merge(ana, dan, ben)).status).toBe(204);

    const { members, chores, ledger } = await ana.sync();
    expect(members).toMatchObject([
      { userId: ana.id },
      { userId: ben.id, xp: 10, stays: [{ from: '2026-09-01', to: null }] },
    ]);
    expect(chores[0].rotation).toEqual([ben.id, ana.id]);
    expect(await netsOf(ana)).toEqual([567, -567]);
    expect(
      ledger.entries.find(({ id }) => id === between.id).deletedAt,
    ).not.toBeNull();
    expect(await rowsNaming(dan)).toEqual(['memberships']);
    await expectSoundLedger(server, flat.id);
  });

  it('lets a later export add only new rows', async () => {
    const { flat, ana, dan } = await withImported(fileOf(RENT, SOFA, REPAID));
    const danny = await server.signUp('Danny');
    await danny.join(flat);
    expect((await merge(ana, dan, danny)).status).toBe(204);
    expect(JSON.stringify(await historyOf(ana))).not.toContain(dan.id);

    const later = await importFile(ana, fileOf(RENT, SOFA, REPAID, TEA));
    expect(later.rows).toMatchObject({ new: 1, known: 3 });
    expect(await netsByName(ana)).toEqual({
      Ana: 57900,
      Ben: -44799,
      Danny: -13101,
    });
    await expectSoundLedger(server, flat.id);
  });

  it('leaves an import that can still be undone', async () => {
    const { flat, ana, dan, importId } = await withImported(
      fileOf(RENT, SOFA, REPAID),
    );
    await merge(ana, dan, ana);
    expect(await netsByName(ana)).toEqual({ Ana: 45000, Ben: -45000 });
    await ana.delete(`/flats/${flat.id}/imports/${importId}?confirm=true`);
    expect(await netsByName(ana)).toEqual({ Ana: 0, Ben: 0 });
    await expectSoundLedger(server, flat.id);
  });

  it('gives books that match the records, whoever shared what', async () => {
    const people = fc.subarray([0, 1, 2, 3], { minLength: 1 });
    const spending = fc.array(
      fc.tuple(fc.nat(3), fc.nat(3), people, fc.integer({ min: 10, max: 999 })),
      { minLength: 6, maxLength: 10 },
    );
    for (const [index, expenses] of fc
      .sample(spending, { seed: 13, numRuns: 6 })
      .entries()) {
      const { flat, ana, ben, dan } = await livedIn();
      const all = [ana, dan, ben, await addName(ana, 'Eve')];
      for (const [first, second, sharers, amountMinor] of expenses) {
        const payers = [
          { userId: all[first].id, paidMinor: amountMinor - 7 },
          { userId: all[second].id, paidMinor: 7 },
        ];
        await spend(
          ana,
          sharers.map((at) => all[at]),
          {
            amountMinor,
            ...(first === second
              ? { payerId: all[first].id }
              : { payerId: undefined, payers }),
          },
        );
      }
      // Into an earlier member, and into a later one.
      const into = index % 2 === 0 ? ana : ben;
      const { Dan, ...nets } = await netsByName(ana);
      await merge(ana, dan, into);
      expect(await netsByName(ana)).toEqual({
        ...nets,
        [into.name]: nets[into.name] + Dan,
      });
      await expectSoundLedger(server, flat.id);
    }
  });

  it('keeps the books right between batches, and takes along what is recorded meanwhile', async () => {
    const { flat, ana, ben, dan } = await withImported(longFile(2_000));
    beforeTransaction(server, 2, async () => {
      await expectSoundLedger(server, flat.id);
      await pay(dan, ana, 200, ana);
    });
    await merge(ana, dan, ben);
    expect(await netsByName(ana)).toEqual({ Ana: -200200, Ben: 200200 });
    await expectSoundLedger(server, flat.id);
  });

  it('is finished by the server after an interruption', async () => {
    const { flat, ana, ben, dan } = await withImported(longFile(2_000));
    // As a merge stands when the server stops after its first write.
    await server.database.driver.run({
      text: `with stamped as (update flats set revision = revision + 1 where id = $1)
             update memberships set merging_into = $2 where user_id = $3`,
      parameters: [flat.id, ben.id, dan.id],
    });
    await server.runDueWork();
    await expectSoundLedger(server, flat.id);
    expect(await netsByName(ana)).toEqual({ Ana: -200000, Ben: 200000 });
    expect(await memberOf(ana, dan)).toBeUndefined();
  });

  it("never moves an account's history, or a resident's to a leaver", async () => {
    const { ana, ben, dan } = await livedIn();
    expect((await merge(ana, ben, ana)).status).toBe(400);
    expect((await merge(ana, dan, dan)).status).toBe(400);
    await ben.leave();
    expect((await merge(ana, dan, ben)).body).toMatchObject({
      field: 'toUserId',
      message: 'Dan lives here, and Ben has left the flat',
    });
  });
});
