import { describe, expect, it } from 'vitest';
import { suggestMatches } from './matching.ts';

const suggest = (names, memberNames, earlier = []) =>
  suggestMatches(
    names,
    memberNames.map((displayName, place) => ({
      userId: `u${place}`,
      displayName,
      status: 'active',
    })),
    earlier,
  );

describe('matching names to members', () => {
  it('ignores capitals and accents', () => {
    expect(suggest(['ZOE', 'Dan', 'ana'], ['Ana', 'Zoë'])).toEqual([
      'u1',
      null,
      'u0',
    ]);
  });

  it('matches a first name only when nobody else could be meant', () => {
    expect(suggest(['Ana Ruiz', 'Ben'], ['Ben Okri', 'Ana'])).toEqual([
      'u1',
      'u0',
    ]);
    expect(suggest(['Sam Lee', 'Sam Roy'], ['Sam'])).toEqual([null, null]);
    expect(suggest(['Sam'], ['Sam Lee', 'Sam Roy'])).toEqual([null]);
    expect(suggest(['Sam Lee', 'Sam'], ['Sam'])).toEqual([null, 'u0']);
    expect(suggest(['Anabel'], ['Ana'])).toEqual([null]);
  });

  it('gives equal names to different members, in order', () => {
    expect(suggest(['Sam', 'Sam', 'Sam'], ['Sam', 'Ana', 'Sam'])).toEqual([
      'u0',
      'u2',
      null,
    ]);
  });

  it('prefers the choice of the latest import that had the name', () => {
    const earlier = [
      [{ name: 'Ana', userId: 'u1' }],
      [{ name: 'Ana', userId: 'u0' }],
    ];
    expect(suggest(['Ana'], ['Ana', 'Annie'], earlier)).toEqual(['u1']);
  });
});
