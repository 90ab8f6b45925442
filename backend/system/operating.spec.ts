import { once } from 'node:events';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  watch,
  writeFileSync,
} from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { backupFolder, listBackups } from '../src/backups/backup-folder.ts';
import {
  createFlat,
  launchFlatmate,
  openInbox,
  runFlatmate,
} from '../src/testing/index.ts';
import { pointAt, scratchFolder, serve } from './workload.ts';

/** A new install that was used and stopped. */
async function usedInstall() {
  const settings = { DATA_DIR: scratchFolder() };
  const server = await serve(settings);
  const { members } = await createFlat(server.url, ['Ana']);
  await server.stop();
  const [backup] = listBackups(settings.DATA_DIR);
  return {
    settings,
    members,
    backup,
    folder: join(settings.DATA_DIR, 'database'),
  };
}

const oneLineEndingIn = (text) => ({
  code: 1,
  output: expect.toSatisfy(
    (output) => output.endsWith(`${text}\n`) && output.split('\n').length === 2,
  ),
});

it('says who can sign up, whether mail is sent, and when the last backup was made', async () => {
  const DATA_DIR = scratchFolder();
  const first = await serve({ DATA_DIR });
  await first.stop();
  expect(first.output()).toMatch(
    /Sign-up: anyone.*\nMail: not sent.*\nLast backup: none yet\n$/,
  );

  const second = await serve({
    DATA_DIR,
    SIGN_UP: 'invited',
    SMTP_URL: 'smtp://user:secret@127.0.0.1:1',
  });
  await second.stop();
  expect(second.output()).toMatch(
    /Sign-up: only people with an invite code.*\nMail: FAILING.*ECONNREFUSED.*set MAIL_FROM.*\nLast backup: \d{4}-\d\d-\d\d \d\d:\d\d UTC\n$/,
  );
  expect(second.output()).not.toContain('secret');

  const inbox = await openInbox();
  const mailing = {
    DATA_DIR,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'home@example.com',
  };
  expect((await runFlatmate(['check'], mailing)).code).toBe(0);
  await inbox.close();
  expect(await runFlatmate(['check'], mailing)).toEqual({
    code: 1,
    output: expect.stringContaining('SMTP_URL cannot be used'),
  });
});

it("refuses to start empty beside backups, and the command that it prints brings the first day's data back", async () => {
  const { settings, members, backup, folder } = await usedInstall();
  expect(gunzipSync(readFileSync(backup.file)).toString()).toContain('Elm St');
  const refusal = oneLineEndingIn(`flatmate restore ${backup.file}`);

  rmSync(folder, { recursive: true });
  expect(await runFlatmate([], settings)).toEqual(refusal);
  expect(existsSync(folder)).toBe(false);

  // This leaves a database with nothing in it.
  expect((await runFlatmate(['restore', 'no such file'], settings)).code).toBe(
    1,
  );
  expect(await runFlatmate([], settings)).toEqual(refusal);
  expect(await runFlatmate(['migrate'], settings)).toEqual(refusal);

  expect((await runFlatmate(['restore', backup.file], settings)).code).toBe(0);
  pointAt(await serve(settings), members);
  expect((await members[0].sync()).flat.name).toBe('Elm St');
});

it('says in one line what to do about a damaged database', async () => {
  const { settings, backup, folder } = await usedInstall();
  const advice = oneLineEndingIn(
    `is damaged. Move that folder away, then run: flatmate restore ${backup.file}`,
  );
  writeFileSync(join(folder, 'global/pg_control'), Buffer.alloc(8192, 7));
  expect(await runFlatmate([], settings)).toEqual(advice);
  expect(await runFlatmate(['restore', backup.file], settings)).toEqual(advice);
  rmSync(join(folder, 'PG_VERSION'));
  expect(await runFlatmate([], settings)).toEqual(advice);
});

it.each(['SIGKILL', 'SIGTERM'])(
  'keeps the data and no half-written file when a restore gets %s',
  async (signal) => {
    const { settings, members, backup } = await usedInstall();
    const drafts = () =>
      readdirSync(backupFolder(settings.DATA_DIR)).filter((name) =>
        name.endsWith('.partial'),
      );
    const restore = launchFlatmate(['restore', backup.file], settings);
    const watcher = watch(backupFolder(settings.DATA_DIR), () =>
      restore.kill(signal),
    );
    await once(restore, 'exit');
    watcher.close();

    const server = await serve(settings);
    pointAt(server, members);
    expect((await members[0].sync()).flat.name).toBe('Elm St');
    await server.stop();
    expect(drafts()).toEqual([]);
  },
);

it('stops on SIGTERM although a request and a live connection have stalled', async () => {
  const settings = { DATA_DIR: scratchFolder() };
  const server = await serve(settings);
  for (const request of [
    'POST /auth/login HTTP/1.1\r\nContent-Length: 100\r\nExpect: 100-continue',
    'GET /socket.io/?EIO=4&transport=websocket HTTP/1.1\r\nConnection: Upgrade\r\nUpgrade: websocket\r\nSec-WebSocket-Version: 13\r\nSec-WebSocket-Key: AAAAAAAAAAAAAAAAAAAAAA==',
  ]) {
    const socket = connect({
      port: Number(new URL(server.url).port),
      host: '127.0.0.1',
      allowHalfOpen: true,
    });
    onTestFinished(() => void socket.destroy());
    socket.on('error', () => {}).write(`${request}\r\nHost: localhost\r\n\r\n`);
    await once(socket, 'data');
  }

  expect(await server.stop()).toBe(0);
  // Said only by the last resort, which ends the process after nine seconds.
  expect(server.output()).not.toContain('without waiting');
  expect((await runFlatmate(['check'], settings)).code).toBe(0);
});
