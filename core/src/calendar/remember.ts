import type { Day } from './day.ts';

const MAX_REMEMBERED = 20_000;

/** Zone lookups go through Intl and are slow, and a flat asks about the same few days all the time. */
export function rememberByDay<Value>(
  lookUp: (day: Day, timeZone: string) => Value,
): (day: Day, timeZone: string) => Value {
  const known = new Map<string, Value>();
  return (day, timeZone) => {
    const key = day + timeZone;
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= MAX_REMEMBERED) known.clear();
      value = lookUp(day, timeZone);
      known.set(key, value);
    }
    return value;
  };
}
