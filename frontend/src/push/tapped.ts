import type { PushMessage } from '@flatmate/core';
import { createStore, type Store } from '../offline/store';

export type Tap = Partial<Pick<PushMessage, 'key' | 'subject'>>;

/** A tapped notification waits here until there are screens to open it in. */
export const tapped: Store<Tap | null> = createStore<Tap | null>(null);
