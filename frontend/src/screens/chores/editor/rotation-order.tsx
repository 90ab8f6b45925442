import { t } from '@flatmate/core';
import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useActiveMembers, useNameOf } from '../../../api/flat';
import {
  Chip,
  Icon,
  IconButton,
  Row,
  Text,
  useHasOpened,
} from '../../../components';
import { DragList } from '../../../drawing/drag-list';
import { Box } from '../../../drawing/elements';
import { makeStyles, RADIUS, raised, SIZE } from '../../../theme';

/** As many as a tall phone shows before it is scrolled. */
const FIRST_PLACES = 3;

const useStyles = makeStyles((colors) => ({
  slot: { paddingVertical: 3 },
  row: { borderRadius: RADIUS.panel, backgroundColor: colors.bar },
  lifted: { backgroundColor: colors.accentWash, ...raised(colors) },
  handle: {
    width: SIZE.target,
    minHeight: 48,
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

const Places = memo(function Places({
  order,
  onChange,
}: RotationOrderProps): ReactNode {
  const styles = useStyles();
  const nameOf = useNameOf();
  const shown = useHasOpened() ? order : order.slice(0, FIRST_PLACES);
  const leftOut = useActiveMembers().filter(
    ({ userId }) => !order.includes(userId),
  );
  const without = (userId: string): string[] =>
    order.filter((id) => id !== userId);

  function moveTo(userId: string, place: number): void {
    const others = without(userId);
    onChange([...others.slice(0, place), userId, ...others.slice(place)]);
    AccessibilityInfo.announceForAccessibility(
      t('{name} is now {place} of {count}', {
        name: nameOf(userId),
        place: place + 1,
        count: others.length + 1,
      }),
    );
  }

  return (
    <>
      <DragList
        ids={shown}
        handleWidth={SIZE.target}
        onMove={moveTo}
        renderRow={({ id: userId, place, isLifted, asHandle }) => {
          const name = nameOf(userId);
          return (
            <Box style={styles.slot}>
              <Row gap={0} style={[styles.row, isLifted && styles.lifted]}>
                {asHandle(
                  <Box testID={`drag ${name}`} style={styles.handle}>
                    <Icon name="drag" tone="muted" />
                  </Box>,
                )}
                <Row grow wrap gap={0}>
                  <Text variant="title" style={styles.name}>
                    {place + 1}. {name}
                  </Text>
                  <Row gap={0} style={styles.buttons}>
                    <IconButton
                      icon="arrow-up"
                      tone="muted"
                      label={t('Move {name} up', { name })}
                      disabled={place === 0}
                      onPress={() => moveTo(userId, place - 1)}
                    />
                    <IconButton
                      icon="arrow-down"
                      tone="muted"
                      label={t('Move {name} down', { name })}
                      disabled={place === order.length - 1}
                      onPress={() => moveTo(userId, place + 1)}
                    />
                    <IconButton
                      icon="close"
                      tone="muted"
                      label={t('Leave {name} out', { name })}
                      onPress={() => onChange(without(userId))}
                    />
                  </Row>
                </Row>
              </Row>
            </Box>
          );
        }}
      />
      {leftOut.length > 0 && (
        <Row wrap gap={8}>
          {leftOut.map(({ userId }) => (
            <Chip
              key={userId}
              icon="plus"
              label={t('Add {name}', { name: nameOf(userId) })}
              onPress={() => moveTo(userId, order.length)}
            />
          ))}
        </Row>
      )}
    </>
  );
});

/** The form redraws with every key, and a dozen rows of buttons need not. */
export function RotationOrder({
  order,
  onChange,
}: RotationOrderProps): ReactNode {
  const latest = useRef(onChange);
  useEffect(() => void (latest.current = onChange));
  const change = useCallback(
    (changed: string[]) => latest.current(changed),
    [],
  );
  return <Places order={order} onChange={change} />;
}
