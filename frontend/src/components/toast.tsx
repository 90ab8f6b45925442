import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, toast, type ToastContent } from '../feedback/toast';
import { useStore } from '../offline/use-store';
import { Box } from '../drawing/elements';
import { makeStyles, RADIUS, raised, SIZE, SPACE } from '../theme';
import { Icon } from './icon';
import { useIsOverlayOpen } from './overlay';
import { Text } from './text';
import { Touchable } from './touchable';

export { hideToast, showError, showToast } from '../feedback/toast';

const CLEAR_OF_CONTROLS = SIZE.tabBar + SIZE.dock + SPACE.page;

const useStyles = makeStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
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
  const { top, bottom } = useSafeAreaInsets();
  // Sheets lie at the bottom.
  const place = useIsOverlayOpen()
    ? { top: top + SIZE.appBar }
    : { bottom: bottom + CLEAR_OF_CONTROLS };
  return (
    <Box role="alert" testID="toast" style={[styles.toast, place]}>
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
    </Box>
  );
}

export function ToastHost(): ReactNode {
  const content = useStore(toast);
  return content && <ToastBody {...content} />;
}
