const pending = new Map();
const soonestFirst = () =>
  [...pending.values()].sort((a, b) => a.trigger.date - b.trigger.date);

/** Stands in for the system's notification centre. */
export const phone = {
  isAllowed: true,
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
  reset() {
    pending.clear();
    Object.assign(phone, { isAllowed: true, shown: [], mostPending: 0 });
  },
};

const permission = async () => ({ granted: phone.isAllowed });

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: permission,
  requestPermissionsAsync: jest.fn(permission),
  getAllScheduledNotificationsAsync: async () => [...pending.values()],
  cancelScheduledNotificationAsync: jest.fn(
    async (identifier) => void pending.delete(identifier),
  ),
  scheduleNotificationAsync: jest.fn(async (request) => {
    if (request.trigger?.type === 'date') {
      pending.set(request.identifier, request);
    } else phone.shown.push(request.content.title);
    phone.mostPending = Math.max(phone.mostPending, pending.size);
    return request.identifier;
  }),
};
