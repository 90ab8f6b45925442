import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { describe, expect, test } from 'vitest';
import {
  addCatalogue,
  inLanguage,
  t,
  withoutHint,
} from '../../core/src/index.ts';
import { readCatalogue, TRANSLATIONS } from './catalogue-files.ts';
import { everyMessage } from './find.ts';

const found = everyMessage();
const texts = [...new Set(found.map(({ text }) => text))];

/** Each value that a message names, at any depth. */
function valuesIn(tokens) {
  return [tokens].flat().flatMap((token) => {
    if (!Array.isArray(token)) return [];
    const [name, type, format] = token;
    const { offset, ...cases } = typeof format === 'object' ? format : {};
    return [
      { name, type, cases: Object.keys(cases) },
      ...Object.values(cases).flatMap(valuesIn),
    ];
  });
}

function faultOf(language, english, message) {
  if (!message) return 'missing';
  let values;
  try {
    values = valuesIn(compileMessageOrThrow(message));
  } catch {
    return 'not ICU';
  }
  const given = valuesIn(compileMessageOrThrow(english));
  const namesOf = (some) =>
    `${[...new Set(some.map(({ name }) => name))].sort()}`;
  if (namesOf(values) !== namesOf(given)) return 'other values';
  const rules = new Intl.PluralRules(language);
  // From two up: some messages are never shown for one, or have a case of their own for it.
  const plural = Array.from({ length: 200 }, (_, at) => rules.select(at + 2));
  for (const { name, type, cases } of values) {
    const select = given.find((each) => each.name === name).cases;
    const needed = { plural: [...plural, 'other'], select }[type] ?? [];
    const lacking = needed.find((each) => !cases.includes(each));
    if (lacking) return `no case "${lacking}"`;
  }
}

test.each([
  ['{name} paid', '', 'missing'],
  ['{name} paid', '{name zahlt', 'not ICU'],
  ['{name} paid', '{imie} płaci', 'other values'],
  [
    '{count, plural, one {# day} other {# days}}',
    '{count, plural, one {# dzień} other {# dni}}',
    'no case "few"',
  ],
])('%s as "%s" is refused', (english, message, fault) => {
  expect(faultOf('pl', english, message)).toBe(fault);
});

describe.each(['en', ...TRANSLATIONS])('the catalogue %s', (language) => {
  const messages = readCatalogue(language);

  test('has every message, with its values (see `npm run messages`)', () => {
    const faults = texts.flatMap((text) => {
      const fault = faultOf(language, withoutHint(text), messages[text]);
      return fault ? [`${fault}: ${text}`] : [];
    });
    expect(faults).toEqual([]);
  });

  test('has no message that the source has lost', () => {
    expect(
      Object.keys(messages).filter((text) => !texts.includes(text)),
    ).toEqual([]);
  });
});

test('a code stands for one message', () => {
  const coded = found.filter(({ code }) => code);
  const textOf = new Map(coded.map(({ code, text }) => [code, text]));
  expect(coded.filter(({ code, text }) => textOf.get(code) !== text)).toEqual(
    [],
  );
});

test.each([
  [1, 'Co tydzień'],
  [2, 'Co 2 tygodnie'],
  [5, 'Co 5 tygodni'],
  [22, 'Co 22 tygodnie'],
])('Polish counts %i', (count, words) => {
  const messages = readCatalogue('pl');
  addCatalogue('pl', (text) => messages[text]);
  expect(
    inLanguage('pl', () =>
      t('{count, plural, one {Every week} other {Every # weeks}}', { count }),
    ),
  ).toBe(words);
});
