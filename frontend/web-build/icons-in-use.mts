import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as everyIcon from '@mdi/js';
import svgPath from 'svgpath';
import type { Plugin } from 'vite';

const SOURCE = join(import.meta.dirname, '../src');
const QUOTED_NAME = /(?<=['"`])[a-z][a-z\d-]*(?=['"`])/g;

function quotedNames(): Set<string> {
  return new Set(
    readdirSync(SOURCE, { recursive: true, encoding: 'utf8' })
      .filter((file) => /(?<!\.spec)\.tsx?$/.test(file))
      .flatMap(
        (file) =>
          readFileSync(join(SOURCE, file), 'utf8').match(QUOTED_NAME) ?? [],
      ),
  );
}

/** Relative steps repeat from icon to icon, and so compress better than positions. */
function shortened(path: string): string {
  return svgPath(path).rel().round(2).toString().replace(/\b0\./g, '.');
}

/** Of 7,000 icons, keeps those whose name stands in quotes somewhere in the source. */
export function iconsInUse(): Plugin {
  return {
    name: 'icons-in-use',
    load: {
      filter: { id: /@mdi\/js\/mdi\.js$/ },
      handler() {
        const wanted = new Set(
          [...quotedNames()].map((name) => `mdi${name.replaceAll('-', '')}`),
        );
        return Object.entries(everyIcon)
          .filter(([name]) => wanted.has(name.toLowerCase()))
          .map(
            ([name, path]) =>
              `export const ${name} = "${shortened(path as string)}";`,
          )
          .join('\n');
      },
    },
  };
}
