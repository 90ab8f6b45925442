import { addDays, addMonths } from '@flatmate/core';

/** Whole numbers from `least` to `most`, the same ones for the same seed. */
export function diceOf(seed) {
  let state = seed;
  return (least, most) => {
    state = (state * 48_271) % 2_147_483_647;
    return least + (state % (most - least + 1));
  };
}

/** Undefined for someone who does not live here on that day. */
export function roomOn(person, day, people) {
  const isLet = ({ subLet }) =>
    subLet && subLet.from <= day && day <= subLet.to;
  if (day < person.from || day > person.to || isLet(person)) return undefined;
  const holder =
    people.find((other) => isLet(other) && other.subLet.letTo === person.id) ??
    person;
  return holder.moves.findLast(({ from }) => from <= day)?.room;
}

/** A month's rent counted one day at a time, with none of the product's own rules. */
export function rentOnPaper(amountMinor, firstDay, people) {
  // Every sum of rents, times every number of people in a room, divides this.
  const oneDay = 10_000n * 232_792_560n * 27_720n;
  const owed = people.map(() => 0n);
  for (
    let day = firstDay;
    day < addMonths(firstDay, 1);
    day = addDays(day, 1)
  ) {
    const held = people.map((person) => roomOn(person, day, people));
    const rents = [...new Set<any>(held.filter(Boolean))].reduce(
      (sum, room) => sum + room.rentMinor,
      0,
    );
    for (const [place, room] of held.entries()) {
      if (!room) continue;
      const sharing = held.filter((other) => other === room).length;
      owed[place] +=
        (oneDay * BigInt(room.rentMinor)) / BigInt(rents * sharing);
    }
  }
  return splitOnPaper(amountMinor, owed);
}

/** Rounded down, with what is left going to the first who pay at all. */
export function splitOnPaper(amountMinor, portions) {
  const whole = portions.reduce((sum, part) => sum + part);
  const floors = portions.map((part) =>
    Number((BigInt(amountMinor) * part) / whole),
  );
  let left = amountMinor - floors.reduce((sum, part) => sum + part);
  return floors.map((part, place) =>
    portions[place] > 0n && left-- > 0 ? part + 1 : part,
  );
}
