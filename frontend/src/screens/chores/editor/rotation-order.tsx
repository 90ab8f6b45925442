import type { ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useActiveMembers, useNameOf } from '../../../api/flat';
import { Chip, Icon, IconButton, Row, Text } from '../../../components';
import { LETS_PAGE_SCROLL } from '../../../platform/lets-page-scroll';
import { makeStyles, RADIUS, raised, SIZE } from '../../../theme';

// Only the handles drag, so that the form still scrolls from anywhere else on the list.
const HANDLE_COLUMN = { left: 0, width: SIZE.target };
// The new order counts only once the row has settled, so it settles at once.
const QUICK_SPRING = { stiffness: 2_000, damping: 40, overshootClamping: true };

const useStyles = makeStyles((colors) => ({
  slot: { paddingVertical: 3 },
  row: { borderRadius: RADIUS.panel, backgroundColor: colors.bar },
  lifted: { backgroundColor: colors.accentWash, ...raised(colors) },
  handle: {
    width: SIZE.target,
    minHeight: 48,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { flexGrow: 1, flexBasis: 110, paddingVertical: 4 },
  buttons: { marginLeft: 'auto' },
}));

interface RotationOrderProps {
  order: string[];
  onChange: (order: string[]) => void;
}

export function RotationOrder({
  order,
  onChange,
}: RotationOrderProps): ReactNode {
  const styles = useStyles();
  const nameOf = useNameOf();
  const leftOut = useActiveMembers().filter(
    ({ userId }) => !order.includes(userId),
  );
  const without = (userId: string): string[] =>
    order.filter((id) => id !== userId);

  function moveTo(userId: string, place: number): void {
    const others = without(userId);
    onChange([...others.slice(0, place), userId, ...others.slice(place)]);
    AccessibilityInfo.announceForAccessibility(
      `${nameOf(userId)} is now ${place + 1} of ${others.length + 1}`,
    );
  }

  return (
    <>
      <DraggableFlatList
        data={order}
        keyExtractor={(userId) => userId}
        scrollEnabled={false}
        initialNumToRender={order.length}
        animationConfig={QUICK_SPRING}
        dragHitSlop={HANDLE_COLUMN}
        onDragEnd={({ data }) => onChange(data)}
        renderItem={({ item: userId, drag, isActive }) => {
          const name = nameOf(userId);
          const place = order.indexOf(userId);
          return (
            <View style={styles.slot}>
              <Row gap={0} style={[styles.row, isActive && styles.lifted]}>
                <Pressable
                  aria-hidden
                  tabIndex={-1}
                  testID={`drag ${name}`}
                  onPressIn={drag}
                  style={styles.handle}
                >
                  <Icon name="drag" tone="muted" />
                </Pressable>
                <Row grow wrap gap={0} style={LETS_PAGE_SCROLL}>
                  <Text variant="title" style={styles.name}>
                    {place + 1}. {name}
                  </Text>
                  <Row gap={0} style={styles.buttons}>
                    <IconButton
                      icon="arrow-up"
                      tone="muted"
                      label={`Move ${name} up`}
                      disabled={place === 0}
                      onPress={() => moveTo(userId, place - 1)}
                    />
                    <IconButton
                      icon="arrow-down"
                      tone="muted"
                      label={`Move ${name} down`}
                      disabled={place === order.length - 1}
                      onPress={() => moveTo(userId, place + 1)}
                    />
                    <IconButton
                      icon="close"
                      tone="muted"
                      label={`Leave ${name} out`}
                      onPress={() => onChange(without(userId))}
                    />
                  </Row>
                </Row>
              </Row>
            </View>
          );
        }}
      />
      {leftOut.length > 0 && (
        <Row wrap gap={8}>
          {leftOut.map(({ userId, displayName }) => (
            <Chip
              key={userId}
              icon="plus"
              label={`Add ${displayName}`}
              onPress={() => moveTo(userId, order.length)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
