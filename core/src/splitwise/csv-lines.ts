import Papa from 'papaparse';
import { RuleError } from '../rule-error.ts';

export interface Line {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

/** Parsed in one go. No real row comes near it. */
const STRETCH_LENGTH = 50_000;

export function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true })
      .decode(bytes)
      .replace(/\r\n?/g, '\n');
  } catch {
    throw new RuleError(
      'invalid',
      'This file is not UTF-8 text. Export it from Splitwise again, or save it as “CSV UTF-8”',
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
