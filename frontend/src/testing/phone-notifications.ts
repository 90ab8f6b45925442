const pending = new Map();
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
  shown: [],
  mostPending: 0,
  scheduled: () =>
    soonestFirst().map(({ content, trigger }) => [
      content.title,
      trigger.date.toISOString(),
    ]),
  passTimeTo(instant) {
    jest.setSystemTime(new Date(instant));
    for (const { identifier, content, trigger } of soonestFirst()) {
      if (trigger.date > new Date(instant)) break;
      pending.delete(identifier);
      phone.shown.push(content.title);
    }
  },
  tap(title) {
    lastResponse = { notification: { request: requests.get(title) } };
    for (const listener of tapListeners) listener(lastResponse);
  },
  reset() {
    pending.clear();
    lastResponse = null;
    Object.assign(phone, {
      isAllowed: true,
      grantsWhenAsked: false,
      shown: [],
      mostPending: 0,
    });
  },
};

const permission = async () => ({ granted: phone.isAllowed });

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
    requests.set(request.content.title, request);
    if (request.trigger?.type === 'date') {
      pending.set(request.identifier, request);
    } else phone.shown.push(request.content.title);
    phone.mostPending = Math.max(phone.mostPending, pending.size);
    return request.identifier;
  }),
};
