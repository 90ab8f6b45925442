import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import { remember } from '../calendar/remember.ts';

export type MessageValues = Record<string, string | number | boolean>;

const i18n = setupI18n({ locale: 'en', messages: { en: {} } });
i18n.setMessagesCompiler(remember((text: string) => compileMessage(text)));

/** A whole ICU message in the reader's language. Call it when the text is shown, never as a module loads. */
export function t(text: string, values?: MessageValues): string {
  return i18n._(text, values);
}

/** Marks a message that is kept in a table, and goes through `t` later. */
export function msg<Text extends string>(text: Text): Text {
  return text;
}
