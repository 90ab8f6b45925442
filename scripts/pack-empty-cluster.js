// Part of the build: the empty PostgreSQL cluster that a first start unpacks.
import { mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { argv } from 'node:process';
import { PGlite } from '@electric-sql/pglite';
import { create } from 'tar';

const [, , file] = argv;
mkdirSync(dirname(file), { recursive: true });
const drafts = mkdtempSync(`${file}.`);
const [cluster, packed] = [join(drafts, 'cluster'), join(drafts, 'packed')];

await (await PGlite.create(cluster)).close();
await create({ file: packed, cwd: cluster, gzip: true, portable: true }, ['.']);
renameSync(packed, file);
rmSync(drafts, { recursive: true });
