import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { makeStyles, RADIUS, SPACE } from '../theme';
import { Icon } from './icon';

interface SwipeToDeleteProps {
  /** Asks for confirmation, then deletes. Offer the same in a visible menu. */
  onDelete: () => unknown;
  children: ReactNode;
}

const useStyles = makeStyles((colors) => ({
  // The card's shadow lies outside it.
  row: { overflow: 'visible' },
  swiped: { pointerEvents: 'none' },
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
  const [isSwiped, setSwiped] = useState(false);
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
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableWillClose={() => setSwiped(false)}
      onSwipeableWillOpen={async () => {
        await onDelete();
        row.current?.close();
      }}
    >
      {/* Letting go of a mouse would otherwise also press the card. */}
      <View style={isSwiped && styles.swiped}>{children}</View>
    </Swipeable>
  );
}
