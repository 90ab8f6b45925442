import { dayField, RuleError } from '@flatmate/core';
import { z } from 'zod';
import type { Place } from '../db/queries/history.ts';

const wholeNumber = z
  .string()
  .regex(/^-?\d{1,15}$/)
  .transform(Number);
const partsSchema = z.tuple([dayField, wholeNumber], wholeNumber);

/** A place in the history, with any figures that the next page continues from. */
export function writeCursor(
  place: Place | null,
  ...figures: number[]
): string | null {
  return place && [place.date, place.position, ...figures].join('_');
}

export function readCursor(cursor: string): Place & { figures: number[] } {
  const { data } = partsSchema.safeParse(cursor.split('_'));
  if (!data) {
    throw new RuleError('invalid', 'Pass the nextCursor of the previous page', {
      field: 'cursor',
    });
  }
  const [date, position, ...figures] = data;
  return { date, position, figures };
}
