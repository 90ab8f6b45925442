import { addDays, type Day } from '../calendar/day.ts';
import { dayField } from '../contract/fields.ts';
import { DATE_ORDERS, type DateOrder } from '../contract/imports.ts';
import { phrase } from '../language/index.ts';
import { RuleError } from '../rule-error.ts';
import { forEachPaced, type Pause } from './pacing.ts';
import { excerptOf } from './text-cells.ts';

const LONGEST_DATE = 60;
const TIME_OF_DAY = /(T|,? (at )?)\d{1,2}:\d\d.*$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt', 'sv'];

const MONTH_NAMES = LANGUAGES.flatMap((language) => {
  const format = new Intl.DateTimeFormat(language, {
    month: 'long',
    timeZone: 'UTC',
  });
  return Array.from({ length: 12 }, (_, month) =>
    format.format(Date.UTC(2000, month)).toLowerCase(),
  );
});

/** The last month name counts, because a weekday comes first and may look like one ("mar" is a Tuesday). */
function monthNamedIn(text: string): string | undefined {
  for (const word of (
    text.toLowerCase().match(/\p{L}{3,}/gu) ?? []
  ).reverse()) {
    const months = new Set(
      MONTH_NAMES.flatMap((name, place) =>
        name.startsWith(word) ? [String((place % 12) + 1)] : [],
      ),
    );
    if (months.size === 1) return [...months][0];
  }
  return undefined;
}

function dayOf(year = '', month = '', day = ''): Day | undefined {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return dayField.safeParse(
    `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  ).data;
}

/** `order` decides only between numbers that could each be the day. */
export function readDate(cell: string, order: DateOrder): Day | undefined {
  if (cell.length > LONGEST_DATE) return undefined;
  const text = cell.replace(/\s+/g, ' ').replace(TIME_OF_DAY, '');
  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  const isYearFirst = first.length === 4;

  if (/^\d{8}$/.test(text)) {
    return dayOf(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  }
  if (/^[3-6]\d{4}$/.test(text)) {
    return addDays(SPREADSHEET_DAY_ZERO, Number(text));
  }
  if (numbers.length === 2) {
    const month = monthNamedIn(text);
    return isYearFirst
      ? dayOf(first, month, second)
      : dayOf(second, month, first);
  }
  if (numbers.length !== 3) return undefined;
  if (isYearFirst || order === 'ymd') return dayOf(first, second, third);
  return order === 'dmy'
    ? dayOf(third, second, first)
    : dayOf(third, first, second);
}

/**
 * The one order that fits all the dates of a file, which come with the first row that has each.
 * A file that fits several orders, or needs more than one, is refused.
 */
export async function findDateOrder(
  rowByDate: Map<string, number>,
  today: Day,
  pause: Pause,
): Promise<DateOrder> {
  let fitting: DateOrder[] = [...DATE_ORDERS];
  const doubtful: { cell: string; row: number }[] = [];

  await forEachPaced([...rowByDate], pause, ([cell, row]) => {
    const days = DATE_ORDERS.map((order) => readDate(cell, order));
    if (new Set(days).size === 1) return;
    // 28/01/26 could be in 2028, but an export holds the past.
    const possible = DATE_ORDERS.filter((order, place) => {
      const day = days[place];
      return day !== undefined && (order !== 'ymd' || day <= today);
    });
    if (possible.length === 0) return;
    fitting = fitting.filter((order) => possible.includes(order));
    if (fitting.length === 0) {
      throw new RuleError(
        'invalid',
        phrase(
          'importMixedDates',
          'Row {row}: the date “{cell}” has its day and month in another order than the rows above. Choose the order, or write all dates as YYYY-MM-DD',
          { row, cell: excerptOf(cell) },
        ),
        { field: 'dateOrder' },
      );
    }
    doubtful.push({ cell, row });
  });

  // Where dates are written with full stops, the day comes first.
  if (
    fitting.includes('dmy') &&
    doubtful.every(({ cell }) => /^\d+\./.test(cell))
  ) {
    return 'dmy';
  }
  await forEachPaced(doubtful, pause, ({ cell, row }) => {
    const days = new Set(fitting.map((order) => readDate(cell, order)));
    if (days.size > 1) {
      const [one = '', other = ''] = days;
      throw new RuleError(
        'invalid',
        phrase(
          'importDateUnclear',
          'Row {row}: the date “{cell}” could be {one} or {other}. Choose the order of day and month',
          { row, cell: excerptOf(cell), one, other },
        ),
        { field: 'dateOrder' },
      );
    }
  });
  return fitting[0] ?? 'dmy';
}
