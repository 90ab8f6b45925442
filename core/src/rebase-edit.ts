import { dequal } from 'dequal/lite';

/** What a form opened with, what it holds now, and what someone else has saved meanwhile. */
type Versions<Value> = Record<'opened' | 'mine' | 'theirs', Value>;

/** What is left of a list once each of the others has cancelled one like it. */
export function withoutEach<Value>(list: Value[], others: Value[]): Value[] {
  const left = [...list];
  for (const other of others) {
    const place = left.findIndex((value) => dequal(value, other));
    if (place >= 0) left.splice(place, 1);
  }
  return left;
}

function rebaseList({ opened, mine, theirs }: Versions<unknown[]>): unknown[] {
  const [removed, added] = [
    withoutEach(opened, mine),
    withoutEach(mine, opened),
  ];
  const addedByThem = withoutEach(theirs, opened);
  // Where both rewrote one element in its place, mine replaces theirs.
  const rewrittenByBoth = theirs.filter(
    (value, place) =>
      addedByThem.includes(value) &&
      removed.includes(opened[place]) &&
      withoutEach(opened, theirs).includes(opened[place]) &&
      added.includes(mine[place]),
  );
  return [
    ...withoutEach(theirs, [...removed, ...rewrittenByBoth]),
    ...withoutEach(added, withoutEach(addedByThem, rewrittenByBoth)),
  ];
}

/** Their changes with mine on top, field by field and element by element. Where both changed one thing, mine stays. */
export function rebaseEdit<Value>(versions: Versions<Value>): Value {
  const { opened, mine, theirs } = versions;
  if (dequal(mine, opened)) return theirs;
  const all = [opened, mine, theirs];
  if (
    dequal(theirs, opened) ||
    !all.every((value) => value instanceof Object)
  ) {
    return mine;
  }
  if (Array.isArray(mine)) {
    return rebaseList(versions as Versions<unknown[]>) as Value;
  }
  const names = Object.keys({
    ...theirs,
    ...mine,
  } as object) as (keyof Value)[];
  return Object.fromEntries(
    names.map((name) => [
      name,
      rebaseEdit({
        opened: opened[name],
        mine: mine[name],
        theirs: theirs[name],
      }),
    ]),
  ) as Value;
}
