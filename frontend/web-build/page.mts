import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Plugin } from 'vite';

/** Adds the scripts to the page that Metro serves too. Lazy ones are fetched at once, and run later. */
export function page(): Plugin {
  return {
    name: 'page',
    generateBundle(_options, bundle) {
      const { base, publicDir } = this.environment.config;
      const tags = Object.values(bundle)
        .filter((file) => file.type === 'chunk')
        .sort((a, b) => Number(b.isEntry) - Number(a.isEntry))
        .map(({ fileName, isEntry }) =>
          isEntry
            ? `<script type="module" src="${base}${fileName}"></script>`
            : `<link rel="modulepreload" href="${base}${fileName}" />`,
        );
      const template = readFileSync(join(publicDir, 'index.html'), 'utf8');
      this.emitFile({
        type: 'asset',
        fileName: 'index.html',
        source: template.replace('</head>', `${tags.join('')}</head>`),
      });
    },
  };
}
