import {
  reminderMessageOf,
  reminderTimingFrom,
  rolledForward,
  wordNotice,
} from '@flatmate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as system from 'expo-notifications';
import { Platform } from 'react-native';
import { phone } from '../testing/phone-notifications';
import { Notifier } from './notifier';
import { pushChannel } from './push-channel';
import { tapped } from './tapped';

const NOW = '2027-01-04T10:00:00.000Z';
const SOON = '2027-01-04T10:02:00.000Z';
const timeZone = 'Europe/London';
const announce = jest.fn();
const newNotifier = () =>
  new Notifier({ channel: pushChannel, storage: AsyncStorage, announce });
let notifier;

const reminder = (title, fireAt = SOON, repeat: any = 'none'): any => ({
  id: title,
  title,
  status: 'pending',
  lastSentAt: null,
  ...reminderTimingFrom({ fireAt, repeat }, { now: new Date(NOW), timeZone }),
});
const chore = (title, details = {}) => ({
  id: title,
  title,
  status: 'pending',
  turn: 0,
  dueDay: '2027-07-01',
  assigneeId: 'ana',
  ...details,
});
const follow = ({ reminders = [], chores = [], away = null, wanted = {} }) =>
  notifier.follow({
    snapshot: {
      flat: { timeZone },
      members: [
        {
          userId: 'ana',
          status: 'active',
          away,
          stays: [{ from: null, to: null }],
          absences: away ? [away] : [],
        },
      ],
      reminders,
      chores,
    },
    userId: 'ana',
    wanted: { reminder: true, chore: true, ...wanted },
  });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW), advanceTimers: true });
  jest.clearAllMocks();
  phone.reset();
  await AsyncStorage.clear();
  notifier = newNotifier();
});
afterEach(() => jest.useRealTimers());

describe('register', () => {
  it('keeps one made-up token, and gives null when permission is refused', async () => {
    const token = await pushChannel.register();
    expect(token).toMatch(/^local-/);
    expect(await pushChannel.register()).toBe(token);
    expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
    phone.isAllowed = false;
    expect(await pushChannel.register()).toBeNull();
  });

  it('knows whether the system would prompt again', async () => {
    phone.isAllowed = false;
    await pushChannel.register();
    expect(await pushChannel.permission()).toBe('askable');
    phone.canAskAgain = false;
    expect(await pushChannel.permission()).toBe('refused');
  });

  it('creates a channel before asking, on Android alone', async () => {
    phone.isAllowed = false;
    await pushChannel.register();
    expect(system.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });
});

describe('where the channel is rejected, as in Expo Go', () => {
  it('still asks and schedules', async () => {
    const creation = jest.mocked(system.setNotificationChannelAsync);
    creation.mockRejectedValue(new Error('Call has been rejected'));
    Object.assign(phone, { isAllowed: false, grantsWhenAsked: true });
    expect(await pushChannel.register()).toMatch(/^local-/);
    await follow({ reminders: [reminder('Rent')] });
    expect(phone.scheduled()).toEqual([['Rent', SOON]]);
    creation.mockResolvedValue(null);
  });
});

describe('tapping', () => {
  it('passes on the subject, whether or not it launched the app', async () => {
    await follow({ reminders: [reminder('Rent'), reminder('Gas')] });
    phone.tap('Rent');
    pushChannel.listenForTaps();
    expect(tapped.get().subject).toEqual({ type: 'reminder', id: 'Rent' });
    expect(system.getLastNotificationResponse()).toBeNull();
    phone.tap('Gas');
    expect(tapped.get()).toMatchObject({ key: `reminder:Gas:${SOON}` });
  });
});

describe('scheduling', () => {
  it('covers reminders, and my own chores at 09:00 on the flat’s clock', async () => {
    await follow({
      reminders: [reminder('Rent')],
      chores: [
        chore('Bins'),
        chore('Bath', { assigneeId: 'ben' }),
        chore('Oven', { assigneeId: null }),
        chore('Late', { dueDay: '2027-01-04' }),
      ],
    });
    expect(phone.scheduled()).toEqual([
      ['Rent', SOON],
      ['Your turn today: Bins', '2027-07-01T08:00:00.000Z'],
    ]);
  });

  it('keeps the 64 soonest, so that a repeating reminder goes on while the app stays closed', async () => {
    const reminders = [reminder('Bins', SOON, 'weekly')];
    await follow({ reminders });
    expect(phone.scheduled()).toHaveLength(64);
    await follow({
      reminders: [...reminders, reminder('Party', '2027-01-05T20:00:00.000Z')],
    });
    expect(phone.mostPending).toBe(64);
    phone.passTimeTo('2027-01-19T00:00:00Z');
    expect(phone.shown).toEqual(['Bins', 'Party', 'Bins', 'Bins']);
  });

  it('leaves alone what has not changed', async () => {
    await follow({ reminders: [reminder('Rent')] });
    await follow({ reminders: [reminder('Rent')] });
    expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    expect(system.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  });

  it('sets again, once at each start, what a force stop has left listed but dead', async () => {
    const reminders = [reminder('Rent')];
    await follow({ reminders });
    phone.forceStop();
    notifier = newNotifier();
    await follow({ reminders });
    await follow({ reminders });
    expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
    phone.passTimeTo(SOON);
    expect(phone.shown).toEqual(['Rent']);
  });

  it('puts long text in the body, which alone expands', async () => {
    const text = 'The plumber comes between eight and twelve: someone be in';
    await follow({ reminders: [reminder(text)] });
    await follow({ reminders: [reminder(text)] });
    expect(
      jest.mocked(system.scheduleNotificationAsync).mock.calls,
    ).toMatchObject([[{ content: { body: text } }]]);
  });

  it('follows a new title and a new time', async () => {
    await follow({ reminders: [reminder('Rent')] });
    await follow({ reminders: [{ ...reminder('Rent'), title: 'Pay rent' }] });
    expect(phone.scheduled()).toEqual([['Pay rent', SOON]]);
    await follow({ reminders: [reminder('Rent', '2027-02-01T09:00:00.000Z')] });
    expect(phone.scheduled()).toEqual([['Rent', '2027-02-01T09:00:00.000Z']]);
  });

  it.each([
    ['it is archived', {}],
    ['it is done', { chores: [chore('Bins', { status: 'done' })] }],
    [
      'the turn passes on',
      { chores: [chore('Bins', { turn: 1, assigneeId: 'ben' })] },
    ],
    [
      'I am away',
      {
        chores: [chore('Bins')],
        away: { from: '2027-07-01', to: '2027-07-02' },
      },
    ],
    [
      'its toggle is off',
      { chores: [chore('Bins')], wanted: { chore: false } },
    ],
  ])(
    'cancels a chore’s when %s, and restores it when that is undone',
    async (_, change) => {
      await follow({ chores: [chore('Bins')] });
      await follow(change);
      expect(phone.scheduled()).toEqual([]);
      await follow({ chores: [chore('Bins')] });
      expect(phone.scheduled()).toHaveLength(1);
    },
  );

  it('cancels a deleted reminder’s', async () => {
    await follow({
      reminders: [reminder('Rent'), reminder('Bins', SOON, 'weekly')],
    });
    await follow({ reminders: [reminder('Rent')] });
    expect(phone.scheduled()).toEqual([['Rent', SOON]]);
  });
});

describe('an occurrence shows once', () => {
  const bins = reminder('Bins', SOON, 'weekly');
  const receive = () =>
    notifier.receive(wordNotice(reminderMessageOf(bins), null));
  const syncAfterSending = () =>
    follow({
      reminders: [
        {
          ...rolledForward(bins, { now: new Date(SOON), timeZone }),
          lastSentAt: SOON,
        },
      ],
    });
  const fire = () => phone.passTimeTo(SOON);
  const restart = () => void (notifier = newNotifier());
  const holdBack = () => jest.setSystemTime(new Date('2027-01-04T10:10:00Z'));

  it.each([
    ['the phone is first', [fire, syncAfterSending, receive]],
    ['the app restarts in between', [fire, restart, receive]],
    [
      'the server is first',
      [receive, () => follow({ reminders: [bins] }), syncAfterSending],
    ],
    ['the sync overtakes the message', [syncAfterSending, receive]],
    [
      'the live channel is down and the phone’s clock is behind',
      [syncAfterSending],
    ],
    [
      'the system is late with it',
      [holdBack, () => follow({ reminders: [bins] })],
    ],
    ['the system is late and the message arrives', [holdBack, receive]],
  ])('when %s', async (_, steps) => {
    await follow({ reminders: [bins] });
    for (const step of steps) await step();
    phone.passTimeTo('2027-01-04T12:00:00Z');
    expect(phone.shown).toEqual(['Bins']);
    expect(announce).not.toHaveBeenCalled();
  });

  it('inside the app when permission is refused', async () => {
    phone.isAllowed = false;
    await follow({ reminders: [bins] });
    expect(phone.scheduled()).toEqual([]);
    fire();
    await Promise.all([receive(), receive()]);
    expect(announce.mock.calls).toMatchObject([[{ title: 'Bins' }]]);
  });
});
