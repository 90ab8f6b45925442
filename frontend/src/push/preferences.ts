import type { PushMessage } from '@flatmate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type Store } from '../offline/store';

const PREFERENCES_KEY = 'notification-preferences';

export interface Preferences extends Record<PushMessage['kind'], boolean> {
  /** The app prompts by itself once; after that, only from Settings. */
  hasAsked: boolean;
}

/** This device's own, like the permission that they go with. */
export const preferences: Store<Preferences> = createStore<Preferences>({
  reminder: true,
  chore: true,
  nudge: true,
  bill: true,
  money: true,
  hasAsked: false,
});

let loading: Promise<void> | undefined;

export async function loadPreferences(): Promise<Preferences> {
  loading ??= AsyncStorage.getItem(PREFERENCES_KEY).then((stored) =>
    preferences.set({ ...preferences.get(), ...JSON.parse(stored ?? '{}') }),
  );
  await loading;
  return preferences.get();
}

export async function changePreferences(
  changes: Partial<Preferences>,
): Promise<void> {
  await loadPreferences();
  preferences.set({ ...preferences.get(), ...changes });
  await AsyncStorage.setItem(
    PREFERENCES_KEY,
    JSON.stringify(preferences.get()),
  );
}
