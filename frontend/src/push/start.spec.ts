import { reminderTimingFrom, SECTION_NAMES } from '@flatmate/core';
import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { beginSession, endSession, updateUser } from '../session/session';
import { ApiError } from '../offline/transport';
import { phone } from '../testing/phone-notifications';
import { startNotifications } from './start';

const mockSend = jest.fn();
jest.mock('../offline/http', () => ({ createSend: () => mockSend }));
jest.mock('../session/live-channel', () => ({
  onLivePush: jest.fn(),
  openLiveChannel: () => () => {},
}));

const fireAt = '2027-02-01T09:00:00.000Z';
const now = new Date('2027-01-04T10:00:00Z');
const rent = {
  id: 'rent',
  title: 'Rent',
  status: 'pending',
  lastSentAt: null,
  ...reminderTimingFrom({ fireAt, repeat: 'none' }, { now, timeZone: 'UTC' }),
};
const sync = {
  ...Object.fromEntries(SECTION_NAMES.map((name) => [name, []])),
  revision: 1,
  flat: { id: 'elm', timeZone: 'UTC' },
  ledger: {},
  reminders: [rent],
};
const runTask = () => (defineTask as any).mock.calls[0][1]();

beforeAll(() => {
  jest.useFakeTimers({ now });
  startNotifications();
});

beforeEach(async () => {
  phone.reset();
  mockSend.mockImplementation(async ({ path }) =>
    path === '/health'
      ? { version: require('../../app.json').expo.version }
      : sync,
  );
  await beginSession('https://flat.example', {
    token: 'token',
    user: { id: 'ana', flatId: 'elm' },
  } as any);
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
});
afterEach(() => endSession());

it('schedules from a background refresh, with no screen drawn', () => {
  expect(registerTaskAsync).toHaveBeenCalledWith(
    (defineTask as any).mock.calls[0][0],
    { minimumInterval: 30 },
  );
  expect(phone.scheduled()).toEqual([['Rent', fireAt]]);
});

it('keeps the schedule when a refresh finds no network', async () => {
  mockSend.mockRejectedValue(
    new ApiError('unreachable', { message: 'Offline' }),
  );
  await runTask();
  expect(phone.scheduled()).toEqual([['Rent', fireAt]]);
});

it.each([
  ['signing out', () => endSession()],
  ['leaving', () => updateUser({ flatId: null })],
  [
    'a removal that a background refresh discovers',
    () => {
      mockSend.mockRejectedValue(
        new ApiError(404, { message: 'Not a member' }),
      );
      return runTask();
    },
  ],
])('cancels everything on %s', async (_, end) => {
  expect(phone.scheduled()).toHaveLength(1);
  await end();
  await waitFor(() => expect(phone.scheduled()).toEqual([]));
});
