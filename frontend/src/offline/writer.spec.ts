import { expect, test, vi } from 'vitest';
import { ApiError } from './transport';
import { createWriter, Declined } from './writer';

const lost = new ApiError('timeout', { message: 'Too slow' });
const alreadySaved = new ApiError(409, {
  message: 'Already saved',
  saved: { id: 'first' },
});
const needsConfirmation = new ApiError(409, {
  message: 'You owe 5.00',
  needsConfirmation: true,
});
const rent = { method: 'POST', path: '/expenses', body: { amountMinor: 100 } };
const changedRent = { ...rent, body: { amountMinor: 200 } };

function writerMeeting(outcomes, { agrees = true } = {}) {
  const sent = [];
  let keyCount = 0;
  const ask = vi.fn(async () => agrees);
  const write = createWriter({
    newId: () => `key ${++keyCount}`,
    askToGoOn: ask,
    askToSaveAnother: ask,
    send: async (request) => {
      const outcome = outcomes[sent.push(request) - 1];
      if (outcome instanceof Error) throw outcome;
      return outcome;
    },
  });
  return {
    write,
    sent,
    ask,
    keys: () => sent.map((request) => request.idempotencyKey),
  };
}

test('a retry reuses its key, and the next write gets a new one', async () => {
  const { write, keys } = writerMeeting([lost, 'saved', 'saved']);
  await expect(write(rent)).rejects.toBe(lost);
  await write(rent);
  await write(rent);
  expect(keys()).toEqual(['key 1', 'key 1', 'key 2']);
});

test('a double tap sends once', async () => {
  const { write, sent } = writerMeeting(['saved']);
  expect(await Promise.all([write(rent), write(rent)])).toEqual([
    'saved',
    'saved',
  ]);
  expect(sent).toHaveLength(1);
});

test('a form changed after a lost answer adds no second record unasked', async () => {
  const { write, sent } = writerMeeting([lost, alreadySaved], {
    agrees: false,
  });
  await write(rent).catch(() => {});
  expect(await write(changedRent)).toEqual({ id: 'first' });
  expect(sent).toHaveLength(2);
});

test('an edit changed after a lost answer replaces the first', async () => {
  const { write, keys, ask } = writerMeeting([lost, alreadySaved, 'edited']);
  await write({ ...rent, method: 'PATCH' }).catch(() => {});
  expect(await write({ ...changedRent, method: 'PATCH' })).toBe('edited');
  expect(keys()).toEqual(['key 1', 'key 1', 'key 2']);
  expect(ask).not.toHaveBeenCalled();
});

test('a confirmation is asked once, and holds for a retry of the same request', async () => {
  const { write, sent, ask } = writerMeeting([needsConfirmation, lost, 'done']);
  await write(rent).catch(() => {});
  expect(await write(rent)).toBe('done');
  expect(sent.map(({ query }) => query?.confirm)).toEqual([
    undefined,
    true,
    true,
  ]);
  expect(ask.mock.calls).toEqual([['You owe 5.00']]);
});

test('declining sends nothing more', async () => {
  const { write, sent } = writerMeeting([needsConfirmation], { agrees: false });
  await expect(write(rent)).rejects.toBeInstanceOf(Declined);
  expect(sent).toHaveLength(1);
});
