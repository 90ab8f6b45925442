import { useEffect, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';
import { useMyId, useOpenFlat, useSnapshot, useToday } from '../api/flat';
import { useStore } from '../offline/use-store';
import { askPermission, checkPermission, permission } from './permission';
import { loadPreferences, preferences } from './preferences';
import { reschedule } from './start';

/** Lets a tap finish drawing first, and a burst of syncs count as one. */
const SETTLE_MS = 500;

/** Mounted while a member has their flat open. It keeps the phone's schedule in step with the flat. */
export function PushMount(): ReactNode {
  const { view } = useOpenFlat().client;
  const userId = useMyId();
  const today = useToday();
  const wanted = useStore(preferences);
  const allowed = useStore(permission);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let followed: unknown[] = [];
    function follow(): void {
      const { flat, members, chores, reminders } = view.get() ?? {};
      const sections = [flat, members, chores, reminders];
      if (sections.every((section, at) => section === followed[at])) return;
      followed = sections;
      clearTimeout(timer);
      timer = setTimeout(() => void reschedule(), SETTLE_MS);
    }
    follow();
    const unsubscribe = view.subscribe(follow);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [view, today, wanted, allowed]);

  // The user may be coming back from the system's settings.
  useEffect(() => {
    void checkPermission();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkPermission();
    });
    return () => foreground.remove();
  }, []);

  // Asked when there is first something to notify of. Browsers prompt only after a tap, so there Settings asks.
  const hasCause = useSnapshot(
    ({ reminders, chores }) =>
      reminders.length > 0 ||
      chores.some(({ assigneeId }) => assigneeId === userId),
  );
  useEffect(() => {
    if (!hasCause || Platform.OS === 'web') return;
    void loadPreferences().then(({ hasAsked }) =>
      hasAsked ? undefined : askPermission(),
    );
  }, [hasCause]);

  return null;
}
