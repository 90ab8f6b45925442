import { expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../settings.ts';
import { openInbox, smtpRefusal } from '../testing/inbox.ts';
import { findMailProblems } from './relay-check.ts';

const refusing = (code, message) => (_what, _session, done) =>
  done(smtpRefusal(code, message));

async function problemsWith({
  password = 'se%2Fcret',
  query = 'tls.rejectUnauthorized=false',
  mailFrom = 'Elm St <home@example.com>',
  ...relay
}) {
  const inbox = await openInbox({
    disabledCommands: [],
    onAuth: (login, _session, done) =>
      login.password === 'se/cret'
        ? done(null, { user: 'home' })
        : done(smtpRefusal(535, 'Authentication failed')),
    ...relay,
  });
  onTestFinished(inbox.close);
  const smtpUrl = `${inbox.smtpUrl.replace('//', `//home:${password}@`)}?${query}`;
  const problems = await findMailProblems({ smtpUrl, mailFrom });
  expect(inbox.mailsTo({ email: 'home@example.com' })).toEqual([]);
  return problems;
}

it.each([
  ['a sound relay', {}],
  [
    'a sender that has no mailbox',
    { onRcptTo: refusing(550, '5.1.1 User unknown') },
  ],
])('finds nothing wrong with %s, and delivers nothing', async (_, setUp) => {
  expect(await problemsWith(setUp)).toEqual([]);
});

it.each([
  ['a wrong password', { password: 'wrong' }, /password in SMTP_URL.*535/],
  ['a bad certificate', { query: '' }, /SMTP_URL.*certificate/],
  [
    'the default sender',
    { mailFrom: 'Flatmate <flatmate@localhost>' },
    /set MAIL_FROM/,
  ],
  [
    'a refused sender',
    { onMailFrom: refusing(553, 'Not yours') },
    /MAIL_FROM.*553/,
  ],
  [
    'a sender refused late, as by Postfix',
    { onRcptTo: refusing(553, 'Sender address rejected') },
    /MAIL_FROM.*553/,
  ],
])('reports %s', async (_, setUp, problem) => {
  expect(await problemsWith(setUp)).toEqual([expect.stringMatching(problem)]);
});

it.each([
  ['SMTP_URL', 'smtps://home:se/cret@mail.example.com'],
  ['SMTP_URL', 'smtps://home:123/cret@mail.example.com'],
  ['SMTP_URL', 'smtp://home@example.com:587#cret@mail.example.com'],
  ['SMTP_URL', 'smtp://home:?cret@mail.example.com'],
  ['SMTP_URL', 'smtp://'],
  ['DATABASE_URL', 'postgres://home:se/cret@db/flatmate'],
  ['DATABASE_URL', 'postgres://home:se?cret@db/flatmate'],
])('does not start with %s=%s, and prints no password', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(
    new RegExp(`^${name}: (?!.*cret).*%2F`),
  );
});
