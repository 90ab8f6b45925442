import { useEffect, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';
import {
  useFlat,
  useMyAbsence,
  useMyId,
  useSection,
  useToday,
} from '../api/flat';
import { useStore } from '../offline/use-store';
import { askPermission, checkPermission, isAllowed } from './permission';
import { loadPreferences, preferences } from './preferences';
import { reschedule } from './start';

/** Lets a tap finish drawing first, and a burst of syncs count as one. */
const SETTLE_MS = 500;

/** Mounted while a member has their flat open. It keeps the phone's schedule in step with the flat. */
export function PushMount(): ReactNode {
  const reminders = useSection('reminders');
  const chores = useSection('chores');
  const userId = useMyId();
  const away = useMyAbsence();
  const { timeZone } = useFlat();
  const today = useToday();
  const wanted = useStore(preferences);
  const allowed = useStore(isAllowed);

  useEffect(() => {
    const timer = setTimeout(() => void reschedule(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [reminders, chores, away, timeZone, today, wanted, allowed]);

  // The user may be coming back from the system's settings.
  useEffect(() => {
    void checkPermission();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkPermission();
    });
    return () => foreground.remove();
  }, []);

  // Asked when there is first something to notify of. Browsers prompt only after a tap, so there Settings asks.
  const hasCause =
    reminders.length > 0 ||
    chores.some(({ assigneeId }) => assigneeId === userId);
  useEffect(() => {
    if (!hasCause || Platform.OS === 'web') return;
    void loadPreferences().then(({ hasAsked }) =>
      hasAsked ? undefined : askPermission(),
    );
  }, [hasCause]);

  return null;
}
