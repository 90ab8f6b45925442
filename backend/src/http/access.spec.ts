import { expect, it } from 'vitest';
import {
  addName,
  claim,
  documentedRoutes,
  dumpText,
  equalExpense,
  memberOf,
  memberPath,
  ROUTES,
  sampleRequest,
} from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
const LAST_DAY = '2027-03-31';
const LEAVING = 'DELETE /flats/{id}/members/{userId}';
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const idsIn = ({ path, body }) =>
  JSON.stringify([path, body]).match(UUID) ?? [];
const send = (user, { method, path, body }) => user.send(method, path, body);
const outcome = ({ status }) => (status < 400 ? 'done' : status);

/** These ids are only compared with the caller's own record, so a foreign one is refused like any that differs. */
const COMPARED_IDS = {
  'POST /chores/even-out': { 1: 409 },
  'PUT /polls/{id}/vote': { 1: 400 },
};

async function scene() {
  const { flat, members } = await server.createFlat([
    'Admin',
    'Member',
    'Third',
    'Leaver',
    'Debtor',
    'Going',
  ]);
  const [leaver, debtor, going] = members.splice(3);
  await members[0].post('/expenses', equalExpense([members[0], debtor]));
  await leaver.leave();
  await debtor.leave();
  return { url: server.url, flat, members, leaver, debtor, going };
}

/** Adds someone whose claim was taken back, and makes a removal of Going's last day. */
async function homeScene() {
  const home = await scene();
  const [admin] = home.members;
  const disowned = await claim(
    await server.signUp('Disowned'),
    home.flat,
    await addName(admin, 'Name'),
  );
  await admin.delete(`${memberPath(admin, disowned)}/claim`);
  await admin.delete(`${memberPath(admin, home.going)}?movedOut=${LAST_DAY}`);
  return { ...home, disowned };
}

async function rowsOf({ flat }) {
  return (await dumpText(server.database))
    .split('\n')
    .filter((row) => row.includes(flat.id));
}

/** `request` with its `index`th id replaced. */
function withId(request, index, id) {
  let seen = 0;
  const [path, body] = JSON.parse(
    JSON.stringify([request.path, request.body]).replace(UUID, (own) =>
      seen++ === index ? id : own,
    ),
  );
  return { ...request, path, body: body ?? undefined };
}

async function expectOutcome(who, answering, expected) {
  const answer = await answering;
  expect(outcome(answer), `${who}: ${JSON.stringify(answer.body)}`).toBe(
    expected,
  );
  return answer;
}

it('has an expectation for every documented route, and no other', async () => {
  expect(Object.keys(await documentedRoutes(server.stranger)).sort()).toEqual(
    Object.keys(ROUTES).sort(),
  );
});

it.each(Object.entries(ROUTES))('%s', async (route, [audience]) => {
  const home = await homeScene();
  const request = await sampleRequest(route, home);
  const [admin, member] = home.members;
  if (audience === 'anyone') {
    return void (await expectOutcome(
      'stranger',
      send(server.stranger, request),
      'done',
    ));
  }

  await expectOutcome('stranger', send(server.stranger, request), 401);
  if (audience === 'account') {
    // One that names a record is for that record's person alone.
    for (const other of request.path.match(UUID)
      ? [admin, home.debtor, home.going, home.disowned]
      : []) {
      await expectOutcome(other.name, send(other, request), 404);
    }
    return void (await expectOutcome(
      'its user',
      send(request.as ?? home.leaver, request),
      'done',
    ));
  }

  const nextDoor = await scene();
  const neighbour = nextDoor.members[0];
  const neighboursOwn = await sampleRequest(route, nextDoor);
  const before = await rowsOf(home);

  await expectOutcome('leaver', send(home.leaver, request), 404);
  await expectOutcome('leaver with a balance', send(home.debtor, request), 404);
  await expectOutcome('disowned claimer', send(home.disowned, request), 404);
  const { body } = await expectOutcome(
    'neighbour',
    send(neighbour, request),
    idsIn(request).length > 0 ? 404 : 'done',
  );
  expect(JSON.stringify(body)).not.toMatch(
    new RegExp(`${home.flat.id}|${admin.id}`),
  );
  for (const [index, id] of idsIn(request).entries()) {
    await expectOutcome(
      `neighbour, with id ${index} of theirs swapped`,
      send(neighbour, withId(neighboursOwn, index, id)),
      COMPARED_IDS[route]?.[index] ?? 404,
    );
  }
  if (audience === 'admin') {
    await expectOutcome('member', send(member, request), 403);
    await expectOutcome('member being removed', send(home.going, request), 403);
  }
  expect(await rowsOf(home)).toEqual(before);

  await expectOutcome('admin', send(admin, request), 'done');
  for (const each of audience === 'member' ? [member, home.going] : []) {
    await expectOutcome(
      each.name,
      send(each, await sampleRequest(route, home)),
      'done',
    );
  }

  // Whatever they send about themselves, short of leaving, their removal stands.
  if (route.includes('{userId}') && route !== LEAVING) {
    const aboutThem = withId(request, 1, home.going.id);
    await send(home.going, {
      ...aboutThem,
      body: aboutThem.body && { ...aboutThem.body, movedOut: '2027-12-31' },
    });
  }
  expect(await memberOf(admin, home.going)).toMatchObject({
    removalPending: true,
    stays: [{ to: LAST_DAY }],
  });
});
