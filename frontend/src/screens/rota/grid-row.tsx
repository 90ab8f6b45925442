import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Column, Row, Text, Touchable } from '../../components';
import { makeStyles, RADIUS, SPACE } from '../../theme';
import { describeCell, describeWeek, type Cell, type Week } from './grid';

/** Five people with this many still fit a usual phone. */
const MOST_LINES = 5;
const GAP = 3;

const useStyles = makeStyles((colors) => ({
  cells: { alignItems: 'stretch' },
  column: { flex: 1, minWidth: 0, paddingHorizontal: SPACE.tight },
  cell: {
    justifyContent: 'flex-start',
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.panel,
  },
  thisWeek: { backgroundColor: colors.accentWash },
}));

export function WeekHeadings({ weeks }: { weeks: Week[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={GAP} aria-hidden>
      {weeks.map((week, at) => (
        <View key={week.from} style={styles.column}>
          <Text variant="caption" bold tone={at === 0 ? 'accentText' : 'muted'}>
            {describeWeek(week)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

function CellLines({ cell: { lines, away } }: { cell: Cell }): ReactNode {
  const room = MOST_LINES - (away ? 1 : 0);
  const shown = lines.length > room ? lines.slice(0, room - 1) : lines;
  // With few chores a title may take a second line.
  const linesEach = lines.length * 2 <= room ? 2 : 1;
  return (
    <>
      {away && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {away === 'Away' ? away : 'Partly away'}
        </Text>
      )}
      {shown.map(({ choreId, title, count, isOverdue }) => (
        <Text
          key={choreId}
          variant="caption"
          tone={isOverdue ? 'negative' : 'text'}
          numberOfLines={linesEach}
        >
          {isOverdue ? '! ' : ''}
          {count > 1 ? `${count}× ` : ''}
          {title}
        </Text>
      ))}
      {shown.length < lines.length && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          +{lines.length - shown.length} more
        </Text>
      )}
    </>
  );
}

interface GridRowProps {
  userId: string | null;
  name: string;
  cells: Cell[];
  onOpen: (weekIndex: number) => void;
}

/** The name has a line of its own, which leaves the whole width to the weeks. */
export function GridRow({
  userId,
  name,
  cells,
  onOpen,
}: GridRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={GAP}>
      <Row gap={6}>
        <Avatar userId={userId} name={userId ? name : '?'} size={20} />
        <Text bold numberOfLines={1} role="heading" aria-level={2}>
          {name}
        </Text>
      </Row>
      <Row gap={GAP} style={styles.cells}>
        {cells.map((cell, at) => (
          <Touchable
            key={cell.week.from}
            aria-label={`${name}, ${describeWeek(cell.week)}: ${describeCell(cell).join('; ') || 'no turns'}`}
            onPress={() => onOpen(at)}
            style={[styles.column, styles.cell, at === 0 && styles.thisWeek]}
          >
            <CellLines cell={cell} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}
