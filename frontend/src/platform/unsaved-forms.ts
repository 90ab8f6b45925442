import { createStore, type Store } from '../offline/store';

/** How many open forms hold something that is not saved. */
export const unsavedForms: Store<number> = createStore(0);
