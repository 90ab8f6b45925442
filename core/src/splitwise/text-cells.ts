// A spreadsheet that expects semicolons starts a new cell at each one, so those are guarded too.
const FORMULA_START = /(^|;)(?=['"\s]*[=+\-@＝＋－＠])/g;
const GUARDED_FORMULA_START = /(^|;)'(?=['"\s]*[=+\-@＝＋－＠])/g;
// eslint-disable-next-line no-control-regex
const GAPS = /[\s\u0000-\u001f\u007f]+/g;

/** Longer than any text that is kept, with room for its guards. */
const LONGEST_READ = 1_000;

/** A leading apostrophe makes a spreadsheet show text that it would otherwise run. */
export function guardFormula(text: string): string {
  return text.replace(FORMULA_START, "$1'");
}

/** One line that the database can store, cut to `maxLength` characters. */
export function tidyText(text: string, maxLength: number): string {
  const line = text
    .slice(0, LONGEST_READ)
    .replace(/\p{Surrogate}/gu, '')
    .replace(GAPS, ' ')
    .trim()
    .normalize();
  return line.length <= maxLength
    ? line
    : [...line].slice(0, maxLength).join('').trimEnd();
}

export function readTextCell(cell: string, maxLength: number): string {
  return tidyText(
    cell.slice(0, LONGEST_READ).replace(GUARDED_FORMULA_START, '$1'),
    maxLength,
  );
}

/** A cell as a message quotes it. */
export function excerptOf(cell: string): string {
  return tidyText(cell, 30);
}
