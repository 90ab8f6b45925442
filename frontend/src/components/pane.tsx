import {
  startTransition,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FlatChangesContext, useFlatChanges } from '../api/flat';
import { createStore, type Store } from '../offline/store';

const TURN_MS = 150;
const CATCH_UP_MS = 400;

const styles = StyleSheet.create({
  pane: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  // Unlike `display: none`, these keep the layout and the scroll position.
  hidden:
    Platform.OS === 'web'
      ? ({ visibility: 'hidden' } as object)
      : { opacity: 0, pointerEvents: 'none' },
});

/** Passes on the flat's changes: at once while shown, and otherwise when they pause. */
function useChangesWhile(isShown: boolean): Store<unknown>['subscribe'] {
  const subscribe = useFlatChanges();
  const [changes] = useState(() => createStore(0));
  useLayoutEffect(() => {
    const passOn = (): void => changes.set(changes.get() + 1);
    if (isShown) {
      passOn();
      return subscribe(passOn);
    }
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(passOn, CATCH_UP_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isShown, subscribe, changes]);
  return changes.subscribe;
}

interface PaneProps {
  isShown: boolean;
  /** Its place among the panes that are drawn ahead, one after another. */
  turn: number;
  children: ReactNode;
}

/**
 * One of several views that fill the same space. A hidden one is drawn ahead, in work that
 * gives way to taps, so that switching to it only has to reveal it.
 */
export function Pane({ isShown, turn, children }: PaneProps): ReactNode {
  const [isDrawn, setDrawn] = useState(isShown);
  if (isShown && !isDrawn) setDrawn(true);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setDrawn(true)),
      turn * TURN_MS,
    );
    return () => clearTimeout(timer);
  }, [turn]);
  return (
    <View
      aria-hidden={!isShown}
      collapsable={false}
      style={[styles.pane, !isShown && styles.hidden]}
    >
      <FlatChangesContext value={useChangesWhile(isShown)}>
        {isDrawn && children}
      </FlatChangesContext>
    </View>
  );
}
