import { t, type MessageValues } from './translate.ts';

/** A day, an amount or a list: data for programs, and words for each reader. */
interface Shown {
  data: unknown;
  show: () => string;
}

/** A `msg` inside another message. */
interface Label {
  text: string;
}

type Plain = MessageValues[string];

/** An error, a warning or a problem, before anyone knows who will read it. */
export interface Phrase {
  code: string;
  text: string;
  params?: Record<string, Plain | Shown | Label>;
}

/** A phrase as the API sends it. */
export interface SaidPhrase {
  code: string;
  params?: Record<string, unknown>;
  message: string;
}

export function phrase(
  code: string,
  text: string,
  params?: Phrase['params'],
): Phrase {
  return { code, text, params };
}

export function shown<Data>(data: Data, format: (data: Data) => string): Shown {
  return { data, show: () => format(data) };
}

export function say({ text, params = {} }: Phrase): string {
  const values = Object.entries(params).map(([name, value]) => {
    if (typeof value !== 'object') return [name, value];
    return [name, 'show' in value ? value.show() : t(value.text)];
  });
  return t(text, Object.fromEntries(values));
}

export function answerOf(said: Phrase): SaidPhrase {
  const params = Object.entries(said.params ?? {}).flatMap(([name, value]) => {
    if (typeof value !== 'object') return [[name, value]];
    return 'data' in value ? [[name, value.data]] : [];
  });
  return {
    code: said.code,
    ...(params.length > 0 && { params: Object.fromEntries(params) }),
    message: say(said),
  };
}

/** A phrase as a schema's message, which zod wants as a string long before anyone reads it. */
export function flaw(
  code: string,
  text: string,
  params?: Record<string, Plain | Label>,
): string {
  return JSON.stringify({ code, text, params });
}

/** Any other message is a library's own, which does not say what field it is about. */
export function phraseOfFlaw(message = '', field?: string): Phrase {
  if (message.startsWith('{"code":')) return JSON.parse(message);
  const isStock =
    field !== undefined && /^(Invalid|Too (big|small))/.test(message);
  return isStock
    ? phrase(
        'invalidField',
        '{field}: {reason}|a field of an API request, and in English why it is not valid',
        { field, reason: message },
      )
    : phrase('invalid', '{reason}', { reason: message });
}

export function sayFlaw(message?: string): string {
  return say(phraseOfFlaw(message));
}
