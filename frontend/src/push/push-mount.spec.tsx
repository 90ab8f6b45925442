import { reminderTimingFrom } from '@flatmate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, waitFor } from '@testing-library/react-native';
import * as system from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { OpenFlatContext } from '../api/flat';
import { createStore } from '../offline/store';
import { openFlat } from '../session/open-flat';
import { phone } from '../testing/phone-notifications';
import { permission } from './permission';
import { changePreferences } from './preferences';
import { pushChannel } from './push-channel';
import { PushMount } from './push-mount';
import { allowExactTimes } from './start';

const mockRequest = jest.fn();
jest.mock('../session/request', () => ({
  request: (call) => mockRequest(call),
}));
jest.mock('../session/session', () => ({
  currentSession: () => ({ user: { id: 'ana', flatId: 'elm' } }),
  updateUser: jest.fn(),
}));
jest.mock('../session/open-flat', () => ({
  openFlat: require('../offline/store').createStore(null),
}));
jest.mock('react-native/Libraries/Utilities/Platform', () => {
  const actual = jest.requireActual(
    'react-native/Libraries/Utilities/Platform',
  );
  Object.defineProperty(actual.default, 'Version', { value: 34 });
  return actual;
});

const fireAt = new Date(Date.now() + 3_600_000).toISOString();
const rent = {
  id: 'rent',
  title: 'Rent',
  status: 'pending',
  lastSentAt: null,
  ...reminderTimingFrom(
    { fireAt, repeat: 'none' },
    { now: new Date(), timeZone: 'UTC' },
  ),
};
const snapshotWith = (reminders): any => ({
  flat: { id: 'elm', timeZone: 'UTC' },
  members: [],
  chores: [],
  reminders,
});

const watchers = new Set<any>();
const comeBack = () =>
  act(async () => watchers.forEach((watch) => watch('active')));

function launch(reminders) {
  const view = createStore(snapshotWith(reminders));
  const flat: any = { scope: { userId: 'ana' }, client: { view } };
  openFlat.set(flat);
  const { unmount } = render(
    <OpenFlatContext value={flat}>
      <PushMount />
    </OpenFlatContext>,
  );
  return { view, unmount };
}
const rentIsScheduled = () =>
  waitFor(() => expect(phone.scheduled()).toEqual([['Rent', fireAt]]), {
    timeout: 10_000,
  });

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, watch) => {
    watchers.add(watch);
    return { remove: () => void watchers.delete(watch) };
  });
  await AsyncStorage.clear();
  await changePreferences({ hasAsked: false });
  permission.set(null);
  phone.reset();
  phone.isAllowed = false;
});

it('prompts when there is first something to notify of, then schedules it', async () => {
  phone.grantsWhenAsked = true;
  const { view } = launch([]);
  await waitFor(() => expect(permission.get()).toBe('askable'));
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();

  await act(async () => view.set(snapshotWith([rent])));
  await rentIsScheduled();
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(mockRequest).toHaveBeenCalledWith(
    expect.objectContaining({
      body: { pushToken: expect.stringMatching(/^local-/) },
    }),
  );
});

it('takes no for an answer, and notices a yes given in the system’s settings', async () => {
  const first = launch([rent]);
  await waitFor(() =>
    expect(system.requestPermissionsAsync).toHaveBeenCalled(),
  );
  first.unmount();
  launch([rent]);
  await comeBack();
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(phone.scheduled()).toEqual([]);

  phone.isAllowed = true;
  await comeBack();
  await rentIsScheduled();
});

it('leads to the exact-alarm setting on Android alone, and then sets the alarms again', async () => {
  if (Platform.OS !== 'android') {
    return expect(pushChannel.openExactTimeSettings).toBeUndefined();
  }
  phone.isAllowed = true;
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  launch([rent]);
  await rentIsScheduled();
  const allowing = allowExactTimes();
  await waitFor(() =>
    expect(sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    ),
  );
  await comeBack();
  await allowing;
  expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  await rentIsScheduled();
});
