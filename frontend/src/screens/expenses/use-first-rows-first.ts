import { useDeferredValue } from 'react';

const ROWS_IN_VIEW = 5;

/** The rows in view at once and the rest a moment later, so that the screen of a full flat opens quickly. */
export function useFirstRowsFirst<Row>(rows: Row[]): Row[] {
  return rows.slice(0, useDeferredValue(Infinity, ROWS_IN_VIEW));
}
