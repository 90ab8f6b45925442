import { t } from '@flatmate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Linking, Platform, Share } from 'react-native';
import {
  find,
  launch,
  press,
  type,
  withLivedInFlat,
} from './testing/phone-app';
import { signIn } from './session/auth';
import { followSession, openFlat } from './session/open-flat';
import { currentSession } from './session/session';
import { FLAT_ROUTES } from './navigation/routes';
import { changePreferences } from './push/preferences';
import { disk } from './testing/phone-files';
import { phone } from './testing/phone-notifications';

const flat = withLivedInFlat();
const backHandlers = [];

beforeEach(() => {
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_event, handler) => {
      backHandlers.push(handler);
      return {
        remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1),
      };
    });
});

const pressBack = () =>
  act(async () => void backHandlers.findLast((handler) => handler()));

async function pick(field, moment) {
  const openOnAndroid = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(() => {});
  await press('button', field);
  const picker =
    Platform.OS === 'android'
      ? openOnAndroid.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => picker.onValueChange({}, moment));
  if (Platform.OS === 'ios') await press('button', 'Done');
}

describe('before there is a flat', () => {
  test('an invite link leads through sign-up to its flat, with the token in the keychain', async () => {
    launch(`join/${flat.inviteCode.toLowerCase()}`);
    await find(/You have been invited/);
    await type('Your name', 'Dev');
    await type('E-mail', 'dev@example.com');
    await type('Password', flat.password);
    await type('Server address', flat.serverUrl);
    await press('button', 'Create account');

    await find('Join Elm St');
    const { token } = currentSession();
    expect(await SecureStore.getItemAsync('session-token')).toBe(token);
    expect(
      JSON.stringify(
        await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
      ),
    ).not.toContain(token);
  });
});

describe('in a flat', () => {
  beforeAll(async () => {
    const { serverUrl, email, password } = flat;
    await signIn({ serverUrl, email, password });
    await followSession();
    await openFlat.get().client.syncer.sync();
  });

  test.each([
    ['home', ['Elm St', 'Bins', /6\.66/, 'Bin night', 'New sofa?']],
    ['chores', ['Bins']],
    ['expenses', ['Pizza', /6\.66/]],
    ['shopping', ['Milk']],
    ['polls', ['New sofa?']],
    ['profile', [/Level 1/, 'Ben']],
    ['settings', ['3 members', 'Ana (you)']],
  ])('%s shows the flat', async (path, contents) => {
    launch(path);
    for (const content of contents) await find(content);
  });

  test.each(Object.entries(FLAT_ROUTES))(
    '%s opens from its link',
    async (_name, { path, title }) => {
      launch(
        path
          .replace(/\/:\w+\?/g, '')
          .replace(/:(\w+)/g, (_match, param) => flat.ids[param]),
      );
      await screen.findByRole('button', { name: 'Back' });
      if (typeof title === 'string') await find(t(title));
      await waitFor(() =>
        expect(screen.queryAllByLabelText('Loading').length).toBe(0),
      );
      expect(screen.queryAllByText('Try again').length).toBe(0);
    },
  );

  test('tabs count what needs me', async () => {
    launch();
    await screen.findByRole('tab', { name: 'Chores, 1 due' });
    await screen.findByRole('tab', { name: 'Polls, 1 awaiting your vote' });
  });

  test('the back button closes a sheet, then asks before a draft is lost', async () => {
    launch('expenses/new');
    await type('Description', 'Soap');
    await press('button', /^Paid by/);
    await screen.findByRole('button', { name: 'Close' });
    await pressBack();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();

    await pressBack();
    await press('button', 'Keep editing');
    expect(screen.getByLabelText('Description').props.value).toBe('Soap');
    await pressBack();
    await press('button', 'Discard');
    await screen.findByRole('tab', { name: 'Home' });
  });

  test('the system’s pickers set the day and time that they show', async () => {
    launch('reminders/edit');
    await pick(/^Date/, new Date(2041, 7, 1, 23, 30));
    await screen.findByRole('button', { name: 'Date: Thu 1 Aug 2041' });
    await pick(/^Time/, new Date(2000, 0, 1, 7, 5));
    await screen.findByRole('button', { name: /^Time: 0?7:05/ });
  });

  test('a flatmate:// link opens its screen in an app that is running', async () => {
    Linking.addEventListener.mockClear();
    launch();
    await find('Bin night');
    await act(async () => {
      for (const [, listener] of Linking.addEventListener.mock.calls) {
        listener({ url: `flatmate://polls/${flat.ids.pollId}` });
      }
    });
    await screen.findByRole('radio', { name: 'Yes' });
  });

  test('the share sheet gets the invite link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    launch('settings');
    await press('button', 'Share link');
    const { inviteCode } = openFlat.get().client.view.get().flat;
    expect(share.mock.calls[0][0].message).toContain(
      `${flat.serverUrl}/app/join/${inviteCode}`,
    );
  });

  test('an export goes to the share sheet, and comes back through the file picker', async () => {
    launch(FLAT_ROUTES.ImportExport.path);
    await press('button', 'Export CSV');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const csv = disk.get(shareAsync.mock.calls[0][0]);
    expect(csv).toContain('Pizza');

    const uri = 'content://downloads/7';
    disk.set(uri, await new Blob([csv]).arrayBuffer());
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri, name: 'elm-st.csv' }],
    });
    await press('button', 'Choose file');
    await find(/elm-st\.csv/);
    await find(/Cleo/);
    expect(disk.has(uri)).toBe(true);
  });

  test('notifications are asked for once, and a refusal leaves a way to the settings', async () => {
    phone.isAllowed = false;
    await changePreferences({ hasAsked: false });
    Notifications.requestPermissionsAsync.mockClear();
    launch();
    await waitFor(() =>
      expect(Notifications.requestPermissionsAsync).toHaveBeenCalled(),
    );

    screen.unmount();
    launch('settings');
    await screen.findByRole('button', { name: /notifications/i });
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    phone.reset();
  });

  test('a new token for the same user keeps unsent changes', async () => {
    const { client } = openFlat.get();
    const action = { id: 'unsent', kind: 'deleteItem', payload: { id: 'x' } };
    await client.storage.saveAction({ ...action, place: 1, stage: 'waiting' });
    await signIn({
      serverUrl: flat.serverUrl,
      email: flat.email,
      password: flat.password,
    });
    await followSession();
    expect(openFlat.get().client).not.toBe(client);
    expect(openFlat.get().client.queue.actions.get()).toMatchObject([action]);
  });
});
