import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast } from '../feedback/toast';
import { useStore } from '../offline/use-store';
import { createStore } from '../offline/store';
import { onDismissKey } from '../platform/dismiss-key';
import { outOfReach } from '../drawing/out-of-reach';
import { useOverlayFocus } from '../drawing/overlay-focus';
import { makeStyles, RADIUS, raised, SIZE, SPACE } from '../theme';
import { isSecondTap } from './second-tap';

/** Bottom first. Only the last one can be reached. */
const openOverlays = createStore<string[]>([]);

// A browser would take the focus from the sheet's field.
const LEAVES_FOCUS = { onMouseDown: (event: Event) => event.preventDefault() };

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  surface: {
    maxHeight: '100%',
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.overlay,
    ...raised(colors),
  },
  sheet: {
    marginTop: 'auto',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: {
    margin: 'auto',
    width: '88%',
    maxWidth: 400,
    borderRadius: RADIUS.sheet,
  },
  menu: {
    alignSelf: 'flex-end',
    marginRight: SPACE.page,
    minWidth: 200,
    maxWidth: '90%',
    borderRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
}));

/** For a scroll view in an overlay, which on a phone would otherwise stretch it to full height. */
export const AS_TALL_AS_CONTENT = { flexGrow: 0 };

export function useIsOverlayOpen(): boolean {
  return useStore(openOverlays).length > 0;
}

/** Wraps the screens, so that an open overlay takes them out of reach. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isCovered = useIsOverlayOpen();
  return (
    <Portal.Host>
      <View {...outOfReach(isCovered)} style={styles.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}

interface OverlayProps {
  label: string;
  placement: 'sheet' | 'dialog' | 'menu';
  onClose: () => void;
  children: ReactNode;
}

function Layer({
  label,
  placement,
  onClose,
  children,
}: OverlayProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const isOnTop = (useStore(openOverlays).at(-1) ?? id) === id;
  const [arrival] = useState(
    () => new Animated.Value(placement === 'sheet' ? 60 : 0),
  );
  const close = useEffectEvent(onClose);
  const surface = useRef<View>(null);
  useOverlayFocus(surface);

  useLayoutEffect(() => {
    // One that is showing would lie over the sheet.
    hideToast();
    openOverlays.set([...openOverlays.get(), id]);
    Animated.timing(arrival, {
      toValue: 0,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    return () =>
      openOverlays.set(openOverlays.get().filter((open) => open !== id));
  }, [id, arrival]);
  useEffect(
    () => (isOnTop ? onDismissKey(() => close()) : undefined),
    [isOnTop],
  );

  return (
    <View
      {...outOfReach(!isOnTop)}
      style={[
        StyleSheet.absoluteFill,
        { paddingTop: insets.top + SIZE.target, overflow: 'hidden' },
      ]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        {...LEAVES_FOCUS}
        onPress={(event) => isSecondTap(event) || onClose()}
        style={[StyleSheet.absoluteFill, placement !== 'menu' && styles.scrim]}
      />
      <Animated.View
        ref={surface}
        tabIndex={-1}
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[
          styles.surface,
          styles[placement],
          placement === 'sheet' && { paddingBottom: insets.bottom },
          { transform: [{ translateY: arrival }] },
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

/**
 * Open while it is mounted; the back button, Escape and a tap outside close it. It is no native
 * modal, because iOS shows only one of those at a time and toasts would lie under it.
 */
export function Overlay(props: OverlayProps): ReactNode {
  return (
    <Portal>
      <Layer {...props} />
    </Portal>
  );
}
