import { setupI18n, type I18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { remember } from '../calendar/remember.ts';
import type { Language } from './languages.ts';

export type MessageValues = Record<string, string | number | boolean>;

/** Gives the translation of what the code passes to `t`. */
export type Catalogue = (text: string) => string | undefined;

const english = remember(withoutHint);
const catalogues: Partial<Record<Language, (text: string) => string>> = {};
let current: Language = 'en';

const compile = remember((message: string) => compileMessage(message));
const formatterOf = remember((locale: Language): I18n =>
  setupI18n({ locale, messages: { [locale]: {} } }).setMessagesCompiler(
    compile,
  ),
);

export function addCatalogue(language: Language, catalogue: Catalogue): void {
  catalogues[language] = remember((text) => catalogue(text) || english(text));
}

export function currentLanguage(): Language {
  return current;
}

/** For an app, which has one reader. */
export function setLanguage(language: Language): void {
  current = language;
}

/** For a server, which has many. `putIntoWords` must not wait for anything. */
export function inLanguage<Words>(
  language: Language,
  putIntoWords: () => Words,
): Words {
  const outer = current;
  current = language;
  try {
    return putIntoWords();
  } finally {
    current = outer;
  }
}

/** What follows a bar is a hint for translators: "Left|has moved out". */
export function withoutHint(text: string): string {
  return text.replace(/\|.*/s, '');
}

// Lingui decodes \x41 and \u0041 in the finished sentence, which holds what users typed.
function keepBackslashes(values: MessageValues): MessageValues {
  const kept = { ...values };
  for (const [name, value] of Object.entries(values)) {
    if (typeof value === 'string') kept[name] = value.replaceAll('\\', '\\x5c');
  }
  return kept;
}

/** A whole ICU message in the reader's language. Call it when the text is shown, never as a module loads. */
export function t(text: string, values?: MessageValues): string {
  const message = (catalogues[current] ?? english)(text);
  return values
    ? formatterOf(current)._(message, keepBackslashes(values))
    : message;
}

/** Marks a message that is kept in a table, and goes through `t` later. */
export function msg(text: string): string {
  return text;
}
