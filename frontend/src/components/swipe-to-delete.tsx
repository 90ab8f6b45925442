import { useEffect, useRef, useState, type ReactNode } from 'react';
import { PanResponder, Platform, View } from 'react-native';
import { Box } from '../drawing/elements';
import { makeStyles, RADIUS, SPACE } from '../theme';
import { Icon } from './icon';
import { IsSwipedContext } from './touchable';

interface SwipeToDeleteProps {
  /** Asks for confirmation, then deletes. Offer the same in a visible menu. */
  onDelete: () => unknown;
  children: ReactNode;
}

const START_DISTANCE = 10;
const DELETE_DISTANCE = 60;
const OPEN_WIDTH = 74;

const useStyles = makeStyles((colors) => ({
  // Without this a browser takes a sideways touch for its own scrolling.
  row: Platform.OS === 'web' ? ({ touchAction: 'pan-y' } as object) : {},
  behind: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: OPEN_WIDTH - SPACE.page,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerFill,
  },
}));

/** Built on PanResponder: gesture-handler's Swipeable is too slow to mount for each row of a long list. */
export function SwipeToDelete({
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const [offset, setOffset] = useState(0);
  const isSwiped = useRef(false);
  const latestOnDelete = useRef(onDelete);
  useEffect(() => void (latestOnDelete.current = onDelete));

  const [{ panHandlers }] = useState(() => {
    async function release(distance: number): Promise<void> {
      if (distance >= DELETE_DISTANCE) await latestOnDelete.current();
      setOffset(0);
      setTimeout(() => (isSwiped.current = false));
    }
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_, { dx, dy }) =>
        -dx > Math.max(START_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderGrant: () => void (isSwiped.current = true),
      onPanResponderMove: (_, { dx }) =>
        setOffset(Math.max(-OPEN_WIDTH, Math.min(dx, 0))),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_, { dx }) => void release(-dx),
      onPanResponderTerminate: () => void release(0),
    });
  });

  return (
    <View {...panHandlers} style={styles.row}>
      {offset < 0 && (
        <Box style={styles.behind}>
          <Icon name="trash-can-outline" tone="onFill" />
        </Box>
      )}
      <Box
        style={offset < 0 ? { position: 'relative', left: offset } : undefined}
      >
        <IsSwipedContext value={isSwiped}>{children}</IsSwipedContext>
      </Box>
    </View>
  );
}
