import { describe, expect, it } from 'vitest';
import { namesInLines, sortOutRepeats, suggestItems } from './adding.ts';
import {
  clearingsOf,
  describeShop,
  itemFrom,
  unloggedShops,
} from './purchases.ts';

const item = (name, boughtBy = null, time = '10:00', expenseId = null) => ({
  ...itemFrom({ name }, { id: name, flatId: 'flat', addedBy: 'ana' }),
  boughtBy,
  boughtAt: boughtBy && `2027-01-04T${time}:00.000Z`,
  expenseId,
});
const namesOf = (items) => items.map(({ name }) => name);

describe('adding', () => {
  it('reads a pasted list without its marks, and keeps amounts', () => {
    expect(
      namesInLines('- [ ] Milk\r\n\n •Eggs \n- \n3. Soap\n1.5 l cola\n7up\n'),
    ).toEqual(['Milk', 'Eggs', 'Soap', '1.5 l cola', '7up']);
  });

  it('finds repeats in any letter case, but not among what is bought', () => {
    const { fresh, repeated } = sortOutRepeats(
      ['OAT  MILK', 'Eggs', 'eggs', 'Pâté'].map((name) => ({ name })),
      [item('Oat milk'), item('Eggs', 'ben'), item('Pâte')],
    );
    expect(namesOf(fresh)).toEqual(['Eggs', 'Pâté']);
    expect(namesOf(repeated)).toEqual(['OAT  MILK', 'eggs']);
  });

  it('suggests earlier items by the start of a word, each once', () => {
    const flat = {
      earlierItems: ['Milk', 'Oat milk', 'Camomile', 'Mince'],
      shopping: [item('mince'), item('MILK', 'ben'), item('Míso', 'ben')],
    };
    expect(suggestItems('mi', flat)).toEqual(['Milk', 'Oat milk', 'Míso']);
    expect(suggestItems(' ', flat)).toEqual([]);
  });
});

it('clears each buyer’s items by a request of their own', () => {
  expect(
    clearingsOf([item('a', 'ana'), item('b', 'ben'), item('c', 'ana')]),
  ).toEqual([
    { boughtBy: 'ana', itemIds: ['a', 'c'] },
    { boughtBy: 'ben', itemIds: ['b'] },
  ]);
});

describe('a shop', () => {
  const list = [
    item('Soap', 'ana', '18:20'),
    item('Bread', 'ana', '08:00'),
    item('Milk', 'ana', '18:00'),
    item('Wine', 'ana', '18:05', 'an expense'),
    item('Eggs', 'ben', '18:10'),
    item('Rice'),
  ];

  const flat = { shopping: list.slice(1), clearedPurchases: list.slice(0, 1) };
  const shopsAt = (instant, userId = 'ana') =>
    unloggedShops(flat, userId, new Date(instant)).map(namesOf);

  it('is one trip of mine, listed or cleared, without what is already logged', () => {
    expect(shopsAt('2027-01-04T19:00Z')).toEqual([['Milk', 'Soap'], ['Bread']]);
    expect(shopsAt('2027-01-04T19:00Z', 'cleo')).toEqual([]);
  });

  it('is offered for seven days', () => {
    expect(shopsAt('2027-01-11T07:59Z')).toHaveLength(2);
    expect(shopsAt('2027-01-11T08:00Z')).toEqual([['Milk', 'Soap']]);
  });

  it('is described in whole names that fit', () => {
    expect(describeShop(list.slice(0, 2), 120)).toBe('Soap, Bread');
    expect(describeShop(list, 25)).toBe('Soap, Bread and 4 more');
    expect(describeShop(list, 8)).toBe('Shopping');
  });
});
