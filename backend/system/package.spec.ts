import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import {
  createFlat,
  equalExpense,
  runFlatmate,
  weeklyChore,
} from '../src/testing/index.ts';
import { scratchFolder, serve } from './workload.ts';

const root = fileURLToPath(new URL('../..', import.meta.url));
const { version } = JSON.parse(
  readFileSync(join(root, 'package.json'), 'utf8'),
);
// What `npm run` adds to the environment would point the nested npm back at this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_|NODE_ENV$|VITEST)/.test(name),
  ),
);
const npm = (cwd, ...args) =>
  promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 });

const SOURCES = {
  async tarball(folder) {
    await npm(root, 'pack', '--pack-destination', folder);
    return join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.tgz')),
    );
  },
  git: async () => `git+${pathToFileURL(root)}`,
};

it.each(Object.keys(SOURCES))(
  'installs from %s, and serves the app, a chore and an expense',
  { timeout: 1_200_000 },
  async (source) => {
    const folder = scratchFolder();
    writeFileSync(join(folder, 'package.json'), '{}');
    await npm(folder, 'install', '--no-audit', await SOURCES[source](folder));
    const command = join(folder, 'node_modules/.bin/flatmate');
    const settings = { DATA_DIR: join(folder, 'data') };
    expect(await runFlatmate(['--version'], settings, command)).toEqual({
      code: 0,
      output: `${version}\n`,
    });
    expect((await runFlatmate(['--help'], settings, command)).output).toContain(
      'restore [options] <file>',
    );

    const server = await serve(settings, command);
    const { members } = await createFlat(server.url);
    const [ana, ben] = members;
    const chore = await ana.post('/chores', weeklyChore(members));
    expect((await ana.post(`/chores/${chore.id}/complete`)).assigneeId).toBe(
      ben.id,
    );
    await ana.post('/expenses', equalExpense(members));
    expect(
      (await ben.sync()).ledger.balances.map(({ netMinor }) => netMinor),
    ).toEqual([666, -333, -333]);

    const page = await ana.send('GET', '/app/chores');
    expect(page.headers.get('content-security-policy')).toContain(
      "script-src 'self'",
    );
    expect(page.headers.get('x-frame-options')).toBe('SAMEORIGIN');
    const scripts = page.body.match(/(?<=<script defer src=")[^"]+/g);
    for (const path of [...scripts, '/app/sw.js']) {
      expect(
        (await ana.send('GET', path)).headers.get('content-type'),
      ).toContain('javascript');
    }
  },
);
