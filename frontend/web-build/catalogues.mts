import { join } from 'node:path';
import hash from '@emotion/hash';
import type { Plugin } from 'vite';
import {
  readCatalogue,
  TRANSLATIONS,
} from '../../scripts/messages/catalogue-files.ts';
import { messagesIn } from '../../scripts/messages/find.ts';

const OWN_SOURCE = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;

/** Writes each language as a file of its own, with only the messages that the app can show. */
export function catalogues(): Plugin {
  const translations = TRANSLATIONS.map((language) => ({
    language,
    messages: readCatalogue(language),
  }));
  const folder = `catalogues/${hash(JSON.stringify(translations))}`;
  return {
    name: 'catalogues',
    config: ({ base }) => ({
      define: { CATALOGUES_FOLDER: JSON.stringify(base + folder) },
      resolve: {
        alias: {
          '../platform/catalogues': join(
            import.meta.dirname,
            '../src/platform/fetched-catalogues.ts',
          ),
        },
      },
    }),
    generateBundle(_options, bundle) {
      const texts = new Set(
        Object.values(bundle)
          .flatMap((file) => (file.type === 'chunk' ? file.moduleIds : []))
          .filter((file) => OWN_SOURCE.test(file))
          .flatMap(messagesIn)
          .map(({ text }) => text),
      );
      const byHash = new Map([...texts].map((text) => [hash(text), text]));
      if (byHash.size < texts.size) {
        this.error('Two messages have the same hash. Give the new one a hint.');
      }
      for (const { language, messages } of translations) {
        const entries = [...byHash].map(([key, text]) => [key, messages[text]]);
        this.emitFile({
          type: 'asset',
          fileName: `${folder}/${language}.json`,
          source: JSON.stringify(Object.fromEntries(entries)),
        });
      }
    },
  };
}
