import { setTimeout as pause } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { createFlat, runFlatmate } from '../src/testing/index.ts';
import { ExpenseWriter, pointAt, scratchFolder, serve } from './workload.ts';

const KILLS = Number(process.env.KILLS ?? 3);

async function busyFlat() {
  const settings = { DATA_DIR: scratchFolder() };
  const server = await serve(settings);
  const { members } = await createFlat(server.url);
  return { settings, server, members, writer: new ExpenseWriter(members) };
}

async function stopUnderLoad(server, writer, signal, afterMs) {
  const writing = writer.writeUntilFailure();
  const { length } = writer.acknowledged;
  await vi.waitFor(
    () => expect(writer.acknowledged.length).toBeGreaterThan(length),
    30_000,
  );
  await pause(afterMs);
  const code = await server.stop(signal);
  await writing;
  return code;
}

it(
  `loses and doubles nothing over ${KILLS} kills under write load`,
  { timeout: 60_000 + KILLS * 30_000 },
  async () => {
    const { settings, members, writer, server: first } = await busyFlat();
    let server = first;
    for (let kill = 0; kill < KILLS; kill++) {
      await stopUnderLoad(server, writer, 'SIGKILL', (kill * 137) % 400);
      server = await serve(settings);
      pointAt(server, members);
    }
    await writer.repeatUnanswered();

    expect(await writer.stored()).toEqual(writer.acknowledged.sort());
    await server.stop();
    expect(await runFlatmate(['check'], settings)).toMatchObject({
      code: 0,
      output: expect.stringContaining('Checked 1 flat'),
    });
  },
);

it('answers every write that it stored before stopping on SIGTERM', async () => {
  const { settings, server, members, writer } = await busyFlat();
  await members[1].listen();
  expect(await stopUnderLoad(server, writer, 'SIGTERM', 200)).toBe(0);
  pointAt(await serve(settings), members);
  expect(await writer.stored()).toEqual(writer.acknowledged.sort());
});

it('refuses a second server on the same folder', async () => {
  const { settings, writer } = await busyFlat();
  expect(await runFlatmate([], settings)).toEqual({
    code: 1,
    output: expect.stringMatching(/^Another Flatmate is using .*\n$/),
  });
  expect(await writer.writeOne()).toBe(true);
});
