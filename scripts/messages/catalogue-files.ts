import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '../../core/src/language/languages.ts';
import { ROOT } from './find.ts';

export type Messages = Record<string, string>;

export const TRANSLATIONS = LANGUAGES.filter((language) => language !== 'en');

const pathOf = (language: string): string =>
  join(ROOT, 'core/locales', `${language}.json`);

export function readCatalogue(language: string): Messages {
  return JSON.parse(readFileSync(pathOf(language), 'utf8'));
}

export function writeCatalogue(language: string, messages: Messages): void {
  writeFileSync(pathOf(language), `${JSON.stringify(messages, null, 2)}\n`);
}
