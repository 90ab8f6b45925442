import { Keyboard } from 'react-native';
import { createStore, type Store } from '../offline/store';

export interface Question {
  title: string;
  message?: string;
  /** The verb: "Delete", "Leave". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Asked = (Question & { resolve: (isYes: boolean) => void }) | null;

export const asked: Store<Asked> = createStore<Asked>(null);

/** A newer question answers an open one with no. */
export function confirm(question: Question): Promise<boolean> {
  Keyboard.dismiss();
  asked.get()?.resolve(false);
  return new Promise((resolve) => asked.set({ ...question, resolve }));
}

export function answer(isYes: boolean): void {
  asked.get()?.resolve(isYes);
  asked.set(null);
}
