import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addCatalogue, LANGUAGES } from '@flatmate/core';
import { LOCALES_DIR } from '../paths.ts';

export function loadCatalogues(): void {
  for (const language of LANGUAGES.filter((each) => each !== 'en')) {
    const messages: Record<string, string> = JSON.parse(
      readFileSync(join(LOCALES_DIR, `${language}.json`), 'utf8'),
    );
    addCatalogue(language, (text) => messages[text]);
  }
}
