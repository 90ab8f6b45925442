const MAX_REMEMBERED = 20_000;

/** Dates and zones are slow to work out, and a flat asks about the same few days all the time. */
export function remember<Key, Value>(
  workOut: (key: Key) => Value,
): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= MAX_REMEMBERED) known.clear();
      value = workOut(key);
      known.set(key, value);
    }
    return value;
  };
}

export function rememberByDay<Value>(
  lookUp: (day: string, timeZone: string) => Value,
): (day: string, timeZone: string) => Value {
  const lookUpJoined = remember((key: string) =>
    lookUp(key.slice(0, 10), key.slice(10)),
  );
  return (day, timeZone) => lookUpJoined(day + timeZone);
}
