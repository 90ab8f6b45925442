import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { makeStyles, RADIUS, raised, SIZE, SPACE } from '../theme';
import { Icon } from './icon';
import { isOverlayOpen } from './overlay';
import { Text } from './text';
import { Touchable } from './touchable';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastContent {
  message: string;
  isError?: boolean;
  action?: ToastAction;
}

function show(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'plain',
    // Sheets lie at the bottom.
    position: isOverlayOpen() ? 'top' : 'bottom',
    visibilityTime: content.action || content.isError ? 7_000 : 3_500,
    props: content,
  });
}

/** Replaces any toast that is showing. */
export function showToast(message: string, action?: ToastAction): void {
  show({ message, action });
}

export function showError(message: string): void {
  show({ message, isError: true });
}

export function hideToast(): void {
  Toast.hide();
}

const useStyles = makeStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.page,
    maxWidth: '94%',
    minHeight: 48,
    paddingHorizontal: SPACE.inset,
    borderRadius: RADIUS.button,
    backgroundColor: colors.toast,
    ...raised(colors),
  },
  message: { paddingVertical: SPACE.page, color: colors.onToast },
  action: { color: colors.toastAction },
}));

function ToastBody({ message, isError, action }: ToastContent): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" testID="toast" style={styles.toast}>
      {isError && <Icon name="alert-circle-outline" size={20} tone="onToast" />}
      <Text style={styles.message}>{message}</Text>
      {action && (
        <Touchable
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text bold centered style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const CONFIG: ToastConfig = {
  plain: ({ isVisible, props }) => isVisible && <ToastBody {...props} />,
};
const CLEAR_OF_CONTROLS =
  SIZE.tabBar + SIZE.addButton + SPACE.inset + SPACE.page;

export function ToastHost(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      type="plain"
      topOffset={top + SIZE.appBar}
      bottomOffset={bottom + CLEAR_OF_CONTROLS}
      // The whole app already makes room for the keyboard.
      avoidKeyboard={false}
      animationConfig={{ type: 'timing', duration: 150 }}
    />
  );
}
