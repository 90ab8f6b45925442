import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

// Browsers ask for Brotli only over HTTPS.
const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Compresses the scripts once, so that a small server need not for each visitor. */
export function precompress(): Plugin {
  return {
    name: 'precompress',
    async writeBundle({ dir = '' }, bundle) {
      const scripts = Object.keys(bundle)
        .filter((name) => /\.js(on)?$/.test(name))
        .map((name) => join(dir, name));
      await Promise.all(
        scripts.flatMap((path) =>
          Object.entries(ENCODERS).map(async ([ending, encode]) =>
            writeFile(`${path}.${ending}`, await encode(await readFile(path))),
          ),
        ),
      );
    },
  };
}
