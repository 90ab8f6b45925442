import Papa from 'papaparse';
import { LIMITS } from '../contract/limits.ts';
import { phrase } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';

export interface Line {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

/** Parsed in one go. No real row comes near it. */
const STRETCH_LENGTH = 50_000;

/** Leaves room for a blank line after every row. */
const MOST_LINES = 2.5 * LIMITS.importRows;
const LINE_ENDS = [0x0a, 0x0d];
const IS_BLANK = Array.from({ length: 256 }, (_, byte) =>
  /[\r\n\t ,;|]/.test(String.fromCharCode(byte)),
);

/** A spreadsheet may save a million empty rows below the last. */
function withoutBlankEnd(bytes: Uint8Array): Uint8Array {
  let end = bytes.length;
  while (IS_BLANK[bytes[end - 1] ?? 0]) end -= 1;
  return bytes.subarray(0, end);
}

/** Blank lines are no rows, yet each takes time to read. */
function refuseEndlessLines(bytes: Uint8Array): void {
  for (const lineEnd of LINE_ENDS) {
    let count = 0;
    for (
      let at = bytes.indexOf(lineEnd);
      at !== -1;
      at = bytes.indexOf(lineEnd, at + 1)
    ) {
      if ((count += 1) < MOST_LINES) continue;
      throw new RuleError(
        'tooLarge',
        phrase(
          'importTooManyLines',
          'A file can have at most {rows, number} rows, and {lines, number} lines with the blank ones',
          { rows: LIMITS.importRows, lines: MOST_LINES },
        ),
      );
    }
  }
}

export function textOf(file: Uint8Array): string {
  const bytes = withoutBlankEnd(file);
  refuseEndlessLines(bytes);
  try {
    return new TextDecoder('utf-8', { fatal: true })
      .decode(bytes)
      .replace(/\r\n?/g, '\n');
  } catch {
    throw new RuleError(
      'invalid',
      phrase(
        'importNotUtf8',
        'This file is not UTF-8 text. Export it from Splitwise again, or save it as “CSV UTF-8”',
      ),
    );
  }
}

/** The lines that hold something, a stretch of the text at a time. */
export function* stretchesOf(
  text: string,
  delimiter: string,
): Generator<Line[], void> {
  let number = 0;
  for (let start = 0; start < text.length;) {
    const parsed: Papa.ParseStepResult<string[]>[] = [];
    // The line break keeps the parser from dropping a byte-order mark, which would shift its cursor.
    Papa.parse<string[]>(`\n${text.slice(start, start + STRETCH_LENGTH)}`, {
      delimiter,
      newline: '\n',
      step: (result) => void parsed.push(result),
    });
    parsed.shift();
    const isCut = start + STRETCH_LENGTH < text.length;
    if (isCut && parsed.length > 1) parsed.pop();
    else if (isCut) {
      yield [{ number: number + 1, cells: [], hasBrokenQuotes: true }];
      return;
    }
    start = isCut ? start + (parsed.at(-1)?.meta.cursor ?? 0) - 1 : text.length;

    const lines: Line[] = [];
    for (const { data, errors } of parsed) {
      number += 1;
      const cells = data.map((cell) => cell.trim());
      const hasBrokenQuotes = errors.length > 0;
      if (hasBrokenQuotes || cells.some(Boolean)) {
        lines.push({ number, cells, hasBrokenQuotes });
      }
    }
    yield lines;
  }
}
