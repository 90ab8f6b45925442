import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { makeStyles, RADIUS, SPACE } from '../theme';
import { Icon } from './icon';
import { IsSwipedContext } from './touchable';

interface SwipeToDeleteProps {
  /** Asks for confirmation, then deletes. Offer the same in a visible menu. */
  onDelete: () => unknown;
  children: ReactNode;
}

const useStyles = makeStyles((colors) => ({
  // The card's shadow lies outside it.
  row: { overflow: 'visible' },
  behind: {
    justifyContent: 'center',
    marginLeft: SPACE.page,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerFill,
  },
}));

export function SwipeToDelete({
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  return (
    <Swipeable
      ref={row}
      containerStyle={styles.row}
      rightThreshold={60}
      overshootRight={false}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Icon name="trash-can-outline" tone="onFill" />
        </View>
      )}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      onSwipeableWillOpen={async () => {
        await onDelete();
        row.current?.close();
      }}
    >
      <IsSwipedContext value={isSwiped}>{children}</IsSwipedContext>
    </Swipeable>
  );
}
