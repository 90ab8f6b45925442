import { encode } from 'uqr';
import { transferCodeOf } from './transfer-code';

const codeFor = (payTo, changes = {}) =>
  transferCodeOf({
    payTo,
    name: 'Zoë',
    currency: 'EUR',
    amountMinor: 108_159,
    reference: 'Elm St, Ben',
    ...changes,
  });

it('has the standard’s elements in its order, with nothing after the last', () => {
  expect(codeFor('DE89 3704 0044 0532 0130 00')).toBe(
    'BCD\n002\n1\nSCT\n\nZoë\nDE89370400440532013000\nEUR1081.59\n\n\nElm St, Ben',
  );
});

it.each([
  'IBAN: de89 3704 0044 0532 0130 00 (Sparkasse)',
  'paypal.me/zo12 or DE89-3704-0044-0532-0130-00 please',
  'DE89\u00a03704\u00a00044\u00a00532\u00a00130\u00a000',
])('finds the account in “%s”', (payTo) => {
  expect(codeFor(payTo).split('\n')[6]).toBe('DE89370400440532013000');
});

it('takes a BIC that is called one, and no surname', () => {
  const bicOf = (words) =>
    codeFor(`GB29NWBK60161331926819 ${words}`).split('\n')[4];
  expect(bicOf('BIC/SWIFT: NWBKGB2L')).toBe('NWBKGB2L');
  expect(bicOf('Saunders')).toBe('');
});

it.each([
  ['a wrong digit', 'DE89 3704 0044 0532 0130 01', {}],
  ['no account', 'paypal.me/zoe', {}],
  ['two accounts', 'DE89370400440532013000, NL91ABNA0417164300', {}],
  ['an account outside SEPA', 'SA0380000000608010167519', {}],
  ['a flat in pounds', 'DE89370400440532013000', { currency: 'GBP' }],
])('gives no code for %s', (_, payTo, changes) => {
  expect(codeFor(payTo, changes)).toBeNull();
});

it('fits version 13 with the longest names', () => {
  const code = codeFor('DE89370400440532013000', {
    name: '🏠'.repeat(40),
    reference: '🏠'.repeat(82),
    amountMinor: 100_000_000,
  });
  expect(code.split('\n')[7]).toBe('EUR1000000.00');
  expect(encode(code, { ecc: 'M' }).version).toBe(13);
});
