const pending = new Map();
/** Listed, but without an alarm. */
const dead = new Set();
const textOf = ({ title, body }) => body ?? title;
const tapListeners = new Set<any>();
const requests = new Map();
let lastResponse = null;
const soonestFirst = () =>
  [...pending.values()].sort((a, b) => a.trigger.date - b.trigger.date);

/** Stands in for the system's notification centre. */
export const phone = {
  isAllowed: true,
  /** What the user answers to the system's prompt. */
  grantsWhenAsked: false,
  canAskAgain: true,
  shown: [],
  mostPending: 0,
  scheduled: () =>
    soonestFirst().map(({ content, trigger }) => [
      textOf(content),
      trigger.date.toISOString(),
    ]),
  passTimeTo(instant) {
    jest.setSystemTime(new Date(instant));
    for (const { identifier, content, trigger } of soonestFirst()) {
      if (trigger.date > new Date(instant)) break;
      if (dead.has(identifier)) continue;
      pending.delete(identifier);
      phone.shown.push(textOf(content));
    }
  },
  /** As on Android 14 and older. */
  forceStop() {
    for (const identifier of pending.keys()) dead.add(identifier);
  },
  tap(title) {
    lastResponse = { notification: { request: requests.get(title) } };
    for (const listener of tapListeners) listener(lastResponse);
  },
  reset() {
    pending.clear();
    dead.clear();
    lastResponse = null;
    Object.assign(phone, {
      isAllowed: true,
      grantsWhenAsked: false,
      canAskAgain: true,
      shown: [],
      mostPending: 0,
    });
  },
};

const permission = async () => ({
  granted: phone.isAllowed,
  canAskAgain: phone.canAskAgain,
});

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: permission,
  requestPermissionsAsync: jest.fn(() => {
    phone.isAllowed ||= phone.grantsWhenAsked;
    return permission();
  }),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
  getAllScheduledNotificationsAsync: async () => [...pending.values()],
  cancelScheduledNotificationAsync: jest.fn(
    async (identifier) => void pending.delete(identifier),
  ),
  scheduleNotificationAsync: jest.fn(async (request) => {
    requests.set(textOf(request.content), request);
    if (request.trigger?.type === 'date') {
      pending.set(request.identifier, request);
      dead.delete(request.identifier);
    } else phone.shown.push(textOf(request.content));
    phone.mostPending = Math.max(phone.mostPending, pending.size);
    return request.identifier;
  }),
};
