import { Logger } from '@nestjs/common';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { findDueMail } from '../db/queries/notice-mails.ts';
import {
  openInbox,
  openTestDatabase,
  smtpRefusal,
  startTestServer,
} from '../testing/index.ts';

const EVENING = '2027-01-04T19:00:00Z';
const soon = (check) => vi.waitFor(check, 20_000);

let opened;
beforeAll(async () => void (opened = await openTestDatabase()));
afterAll(() => opened.dispose());

const nothingWaits = () =>
  soon(async () =>
    expect(
      await findDueMail(opened.database.db, { now: '2030-01-01T00:00:00Z' }),
    ).toBeUndefined(),
  );

/** Flatmates who all get mail. The relay answers recipients with `refusals` first. */
async function scene(names, relay = {}) {
  const refusals = [];
  const inbox = await openInbox({
    onRcptTo: (_to, _session, done) => done(refusals.shift()),
    ...relay,
  });
  const start = (now?) =>
    startTestServer({
      now,
      database: opened.database,
      settings: { smtpUrl: inbox.smtpUrl },
    });
  const failures = vi
    .spyOn(Logger.prototype, 'error')
    .mockImplementation(() => {});
  let server = await start();
  onTestFinished(async () => {
    await server.close();
    await inbox.close();
    failures.mockRestore();
  });
  const { members } = await server.createFlat(names);
  for (const member of members) {
    await member.put('/me/mail', { isOn: true });
    const code = await soon(
      () => inbox.mailsTo(member)[0].match(/code is (\d+)/)[1],
    );
    await member.put('/me/mail', { isOn: true, code });
  }
  return {
    ...{ server, members, inbox, refusals },
    async remind() {
      await members[0].post('/reminders', {
        title: 'Bins out',
        fireAt: EVENING,
      });
      await server.setTime(EVENING);
    },
    failed: (times) =>
      soon(() => expect(failures).toHaveBeenCalledTimes(times)),
    async restartAt(now) {
      await server.close();
      server = await start(now);
    },
  };
}

const remindersIn = (inbox, member) =>
  inbox.mailsTo(member).filter((mail) => mail.includes('Bins out')).length;

it('reaches six flatmates through a relay that takes one connection', async () => {
  const { remind, members, inbox } = await scene([...'ABCDEF'], {
    maxClients: 1,
  });
  await remind();
  await nothingWaits();
  expect(members.map((member) => remindersIn(inbox, member))).toEqual([
    1, 1, 1, 1, 1, 1,
  ]);
});

it('sends a reset code again within a minute of a 451', async () => {
  const {
    server,
    members: [ana],
    inbox,
    refusals,
    failed,
  } = await scene(['Ana']);
  refusals.push(smtpRefusal(451, 'Try again later'));
  await server.stranger.post('/auth/reset', { email: ana.email });
  await failed(1);
  await server.advance(59_000);
  const code = await soon(
    () => inbox.mailsTo(ana)[1].match(/code is (\w+)/)[1],
  );
  await server.stranger.post('/auth/reset', {
    email: ana.email,
    code,
    password: 'another horse',
  });
  expect(inbox.mailsTo(ana)).toHaveLength(2);
});

it('retries a notice after a 451 but not after a 550, and holds up no other', async () => {
  const { server, remind, members, inbox, refusals, failed } = await scene([
    ...'ABC',
  ]);
  const arrived = () =>
    members.map((member) => remindersIn(inbox, member)).sort();
  refusals.push(
    smtpRefusal(451, 'Greylisted'),
    smtpRefusal(550, 'No such mailbox'),
  );
  await remind();
  await failed(2);
  await soon(() => expect(arrived()).toEqual([0, 0, 1]));
  await server.advance(59_000);
  await nothingWaits();
  expect(arrived()).toEqual([0, 1, 1]);
});

it.each([
  ['sends it once after a restart', '2027-01-04T19:00:59Z', true, 1],
  ['drops it after a day', '2027-01-05T19:01:00Z', true, 0],
  [
    'drops it for someone who has stopped the mails',
    '2027-01-04T19:00:59Z',
    false,
    0,
  ],
])(
  'when the relay was down for a notice, %s',
  async (_, later, isOn, count) => {
    const {
      remind,
      members: [ana],
      inbox,
      failed,
      restartAt,
    } = await scene(['Ana']);
    await inbox.close();
    await remind();
    await failed(1);
    await ana.put('/me/mail', { isOn });
    const reopened = await openInbox({}, Number(new URL(inbox.smtpUrl).port));
    onTestFinished(reopened.close);
    await restartAt(later);
    await nothingWaits();
    expect(remindersIn(reopened, ana)).toBe(count);
  },
);
