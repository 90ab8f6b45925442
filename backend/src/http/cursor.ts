import { phrase, RuleError } from '@flatmate/core';
import { z } from 'zod';

export const numberPart = z
  .string()
  .regex(/^-?\d{1,15}$/)
  .transform(Number);

/** Where the next page begins, and any figures that it continues from. */
export function writeCursor(...parts: (string | number)[]): string {
  return parts.join('_');
}

/** Null for the first page. */
export function readCursor<Start>(
  cursor: string | undefined,
  parts: z.ZodType<Start>,
): Start | null {
  if (!cursor) return null;
  const { data } = parts.safeParse(cursor.split('_'));
  if (data === undefined) {
    throw new RuleError(
      'invalid',
      phrase('badCursor', 'Pass the nextCursor of the previous page'),
      {
        field: 'cursor',
      },
    );
  }
  return data;
}
