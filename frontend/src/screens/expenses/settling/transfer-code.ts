import { formatAmount } from '@flatmate/core';
import { countrySpecs, isValidBIC, isValidIBAN } from 'ibantools';

/** What fits the largest code that the standard allows: version 13, at error level M. */
const MOST_BYTES = 331;
const EUROS = {
  currency: 'EUR',
  decimals: 2,
  decimalSeparator: '.',
  groupSeparator: '',
};

export interface Transfer {
  /** The receiver's own words, with or without an IBAN among them. */
  payTo: string;
  name: string;
  currency: string;
  amountMinor?: number;
  reference: string;
}

/** The one account in the text that a SEPA transfer reaches. Of two, nobody can say which is meant. */
function ibanIn(text: string): string | undefined {
  const found = [...text.matchAll(/([A-Z]{2})\s?\d\d/g)].flatMap((match) => {
    const { chars, SEPA } = countrySpecs[match[1] ?? ''] ?? {};
    const iban = text.slice(match.index).replace(/[\s-]/g, '').slice(0, chars);
    return SEPA && isValidIBAN(iban) ? [iban] : [];
  });
  return new Set(found).size === 1 ? found[0] : undefined;
}

/** The text of the QR code that banking apps scan (EPC069-12, version 002, UTF-8), if there can be one. */
export function transferCodeOf({
  payTo,
  name,
  currency,
  amountMinor,
  reference,
}: Transfer): string | null {
  const words = payTo.toUpperCase();
  const iban = currency === EUROS.currency && ibanIn(words);
  if (!iban) return null;
  // Many a surname has the form of a BIC, so only one that is called that counts.
  const [, bic = ''] = /\b(?:BIC|SWIFT)\W+(\w{8,11})\b/.exec(words) ?? [];
  const characters = [
    ...[
      'BCD',
      '002',
      '1',
      'SCT',
      isValidBIC(bic) ? bic : '',
      name,
      iban,
      amountMinor ? `EUR${formatAmount(amountMinor, EUROS)}` : '',
      // No purpose code, and no structured reference.
      '',
      '',
      reference,
    ].join('\n'),
  ];
  while (new TextEncoder().encode(characters.join('')).length > MOST_BYTES) {
    characters.pop();
  }
  return characters.join('');
}
