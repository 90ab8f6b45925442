import { phrase } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';
import type { Line } from './csv-lines.ts';

const FIELDS = ['date', 'description', 'category', 'cost', 'currency'] as const;
type Field = (typeof FIELDS)[number];

/** Where each column is. */
export type Layout = Record<Field, number> & {
  heading: Line;
  people: number[];
};

const KNOWN_HEADINGS: Record<Field, RegExp> = {
  date: /^(date|datum|fecha|data)$/i,
  description:
    /^(description|beschreibung|descripción|descrizione|descrição|beschrijving|omschrijving|beskrivning)$/i,
  category: /^(category|kategorie?|categor[ií]a|cat[eé]gorie)$/i,
  cost: /^(cost[eo]?|kosten|coût|custo|kostnad)$/i,
  currency: /^(currency|währung|moneda|moeda|devise|valuta)$/i,
};

export const CURRENCY_CODE = /^[a-z]{3}$/i;

/** Its first headings are Splitwise's too, but its columns mean other things. */
export function refuseSpliit({ cells }: Line): void {
  if (cells.some((cell) => /^(is reimbursement|split mode)$/i.test(cell))) {
    throw new RuleError(
      'invalid',
      phrase(
        'importFromSpliit',
        'This file is in Spliit’s format, which cannot be imported. Only an export from Splitwise or Flatmate can',
      ),
    );
  }
}

function layoutAt(heading: Line, places: number[]): Layout | undefined {
  const people = heading.cells.flatMap((cell, place) =>
    cell === '' || places.includes(place) ? [] : [place],
  );
  if (people.length === 0) return undefined;
  const fields = FIELDS.map((field, index) => [field, places[index]]);
  return {
    ...(Object.fromEntries(fields) as Record<Field, number>),
    heading,
    people,
  };
}

/** Known headings may stand in any order. */
function layoutByName(line: Line): Layout | undefined {
  const places = FIELDS.map((field) =>
    line.cells.findIndex((cell) =>
      KNOWN_HEADINGS[field].test(cell.normalize()),
    ),
  );
  return places.includes(-1) ? undefined : layoutAt(line, places);
}

/** In any other language: five words in Splitwise's order, above a row with a date and a currency. */
function layoutByShape(line: Line, below?: Line): Layout | undefined {
  const first = line.cells.findIndex(Boolean);
  const places = FIELDS.map((_, index) => first + index);
  const isHeading =
    places.every((place) => /^\D+$/.test(line.cells[place] ?? '')) &&
    /\d/.test(below?.cells[first] ?? '') &&
    CURRENCY_CODE.test(below?.cells[first + 4] ?? '');
  return isHeading ? layoutAt(line, places) : undefined;
}

/** Reads `line` as the headings, if it can be. */
export function layoutOf(line: Line, below?: Line): Layout | undefined {
  return layoutByName(line) ?? layoutByShape(line, below);
}
