import { execFileSync, spawnSync } from 'node:child_process';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createFlat } from '../src/testing/index.ts';
import { ExpenseWriter, scratchFolder, serve } from './workload.ts';

// Mounting a small disk takes root, and some containers refuse even that.
it('answers 503 while the disk is full, and recovers by itself', async ({
  skip,
}) => {
  const disk = scratchFolder();
  skip(
    spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=200m', 'tmpfs', disk])
      .status !== 0,
    'cannot mount a tmpfs',
  );
  onTestFinished(() => void execFileSync('umount', [disk]));
  const server = await serve({ DATA_DIR: disk });
  const { members } = await createFlat(server.url);
  const writer = new ExpenseWriter(members);
  await writer.writeOne();

  const writing = writer.writeUntilFailure();
  const filler = join(disk, 'filler');
  expect(() => writeFileSync(filler, Buffer.alloc(200 * 2 ** 20))).toThrow(
    'ENOSPC',
  );
  expect(statfsSync(disk).bavail).toBe(0);
  await writing;
  expect(writer.statuses).toEqual(new Set([201, 503]));
  expect((await members[1].sync()).flat.name).toBe('Elm St');
  expect(await members[1].send('GET', '/health')).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('under 48 MB of disk') },
  });

  rmSync(filler);
  await members[1].get('/health');
  await writer.repeatUnanswered();
  expect(await writer.stored()).toEqual(writer.acknowledged.sort());
});
