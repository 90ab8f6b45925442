import { expect, test } from 'vitest';
import { formatSpan } from '../calendar/index.ts';
import {
  addCatalogue,
  answerOf,
  currentLanguage,
  firstSpoken,
  flaw,
  inLanguage,
  phrase,
  phraseOfFlaw,
  shown,
  t,
} from './index.ts';

const GERMAN = {
  '{label} is required': '{label} fehlt',
  Title: 'Titel',
  'Due {day}': 'Fällig {day}',
  today: 'heute',
};
addCatalogue('de', (text) => GERMAN[text]);

test.each(['C:\\x41\\u0041', "{name} '{' #", '$& $1', 'a|b', '\\'])(
  'what a user typed stays as it is: %s',
  (name) => {
    expect(t('Delete “{name}”?', { name })).toBe(`Delete “${name}”?`);
    expect(
      t('{count, plural, one {{name}} other {# × {name}}}', { count: 2, name }),
    ).toBe(`2 × ${name}`);
  },
);

test('a message with no translation is English, without its hint', () => {
  expect(inLanguage('de', () => t('Left|has moved out'))).toBe('Left');
});

test('an error is worded for its reader, and its code and data are not', () => {
  const due = phrase('due', 'Due {day}', {
    day: shown('2027-01-06', () => t('today')),
  });
  expect(inLanguage('de', () => answerOf(due))).toEqual({
    code: 'due',
    params: { day: '2027-01-06' },
    message: 'Fällig heute',
  });
  const blank = phraseOfFlaw(
    flaw('required', '{label} is required', { label: { text: 'Title' } }),
  );
  expect(inLanguage('de', () => answerOf(blank))).toEqual({
    code: 'required',
    message: 'Titel fehlt',
  });
});

test('one reader’s language never outlasts their words', () => {
  expect(() => inLanguage('de', () => JSON.parse(''))).toThrow();
  expect(currentLanguage()).toBe('en');
});

test('a device gets the first of its languages that is spoken', () => {
  expect(firstSpoken(['nl-BE', 'FR-be', 'de'])).toBe('fr');
  expect(firstSpoken(['*', 'constructor', ''])).toBeUndefined();
});

test.each([
  ['2027-03-01', '2027-03-31', '1–31 March'],
  ['2027-03-04', '2027-03-04', '4 March'],
  ['2027-01-20', '2027-02-19', '20 Jan – 19 Feb'],
  ['2026-10-01', '2026-12-31', '1 Oct – 31 Dec 2026'],
  ['2026-12-20', '2027-01-19', '20 Dec 2026 – 19 Jan'],
])('%s to %s reads %s', (from, to, words) => {
  expect(formatSpan({ from, to }, '2027-01-06')).toBe(words);
});
