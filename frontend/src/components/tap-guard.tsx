import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';
import { createStore } from '../offline/store';
import { useStore } from '../offline/use-store';

/** Longer than the pause within a double tap. */
const GUARD_MS = 400;
/** A change that comes later than this is not the tap's doing. */
const RECENT_MS = 1_000;
const REACH = 32;

let lastTap: { left: number; top: number; at: number } | undefined;
let lifting: ReturnType<typeof setTimeout> | undefined;
const guarded = createStore<ViewStyle | null>(null);

function noteTap({ nativeEvent }: GestureResponderEvent): boolean {
  const { pageX, pageY } = nativeEvent;
  lastTap = { left: pageX - REACH, top: pageY - REACH, at: performance.now() };
  return false;
}

/** Call it when something else comes to lie under the finger: the second half of a double tap then hits nothing. */
export function guardLastTap({ below = -Infinity } = {}): void {
  if (!lastTap || lastTap.top < below) return;
  if (performance.now() - lastTap.at > RECENT_MS) return;
  guarded.set({ left: lastTap.left, top: lastTap.top });
  clearTimeout(lifting);
  lifting = setTimeout(() => guarded.set(null), GUARD_MS);
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  cover: {
    // In a desktop window the app does not begin at the page's corner.
    position: Platform.OS === 'web' ? ('fixed' as 'absolute') : 'absolute',
    width: 2 * REACH,
    height: 2 * REACH,
  },
});

// A browser would move the focus to the page.
const KEEPS_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };

function Cover(): ReactNode {
  const place = useStore(guarded);
  return (
    place && (
      <View
        {...KEEPS_FOCUS}
        aria-hidden
        testID="tap-guard"
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.cover, place]}
      />
    )
  );
}

export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  return (
    <View onStartShouldSetResponderCapture={noteTap} style={styles.app}>
      {children}
      <Cover />
    </View>
  );
}
