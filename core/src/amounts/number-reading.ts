// Where 0 lies in the Arabic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];
const PUNCTUATION: Record<string, string> = {
  '٫': '.',
  '．': '.',
  '，': ',',
  '٬': "'",
  '’': "'",
  '×': '*',
  '÷': '/',
  '−': '-',
  '–': '-',
  '—': '-',
};
const DIRECTION_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
/** Threes, or India's twos before a last three. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])(\d{2,3}\1)*\d{3}$/;

function toPlainCharacter(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined
    ? (PUNCTUATION[character] ?? character)
    : String(code - zero);
}

/** With the digits, separators and signs of any keyboard turned into ASCII. */
export function toPlainText(text: string): string {
  return [...text.replace(DIRECTION_MARKS, '')]
    .map(toPlainCharacter)
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The digits before and after the decimal point. */
export interface Digits {
  whole: string;
  fraction: string;
}

/** Null unless this plain text is a number. The phone's habit decides only "1,234", which can be read both ways. */
export function readDigits(
  number: string,
  groupSeparator: string,
): Digits | null {
  const point = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  const mark = number.charAt(point);
  const isWhole =
    point === -1 ||
    number.indexOf(mark) !== point ||
    (mark === groupSeparator && GROUPED.test(number));
  const whole = isWhole ? number : number.slice(0, point);
  const fraction = isWhole ? '' : number.slice(point + 1);
  const isNumber =
    whole + fraction !== '' &&
    /^\d*$/.test(fraction) &&
    (/^\d*$/.test(whole) || GROUPED.test(whole));
  return isNumber ? { whole: whole.replace(/\D/g, ''), fraction } : null;
}
