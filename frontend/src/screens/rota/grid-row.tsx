import type { ReactNode } from 'react';
import {
  Avatar,
  Column,
  Row,
  Text,
  Touchable,
  type Tone,
} from '../../components';
import { Box } from '../../drawing/elements';
import { makeStyles, RADIUS, SPACE } from '../../theme';
import { describeWeek, type Cell, type Week } from './grid';

/** Five people with this many still fit a usual phone. */
const MOST_LINES = 5;
const GAP = 3;
/** Any larger and a cell holds no word. Its sheet has the text at full size. */
const LARGEST_TEXT = 1.3;

const useStyles = makeStyles((colors) => ({
  cells: { alignItems: 'stretch' },
  column: { flex: 1, minWidth: 0, paddingHorizontal: SPACE.tight },
  cell: {
    justifyContent: 'flex-start',
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.panel,
  },
  below: {
    marginTop: 2,
    paddingTop: 2,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  thisWeek: { backgroundColor: colors.accentWash },
}));

export function WeekHeadings({ weeks }: { weeks: Week[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={GAP} aria-hidden>
      {weeks.map((week, at) => (
        <Box key={week.from} style={styles.column}>
          <Text variant="caption" bold tone={at === 0 ? 'accentText' : 'muted'}>
            {describeWeek(week)}
          </Text>
        </Box>
      ))}
    </Row>
  );
}

interface Entry {
  text: string;
  tone: Tone;
}

/** As much as a cell has room for. */
function entriesOf({ lines, away }: Cell): Entry[] {
  const entries = lines.map(({ title, count, isOverdue }): Entry => ({
    text: `${isOverdue ? 'Late: ' : ''}${count > 1 ? `${count}× ` : ''}${title}`,
    tone: isOverdue ? 'negative' : 'text',
  }));
  if (away !== null) {
    const text = away === 'Away' ? away : 'Partly away';
    entries.unshift({ text, tone: 'muted' });
  }
  if (entries.length <= MOST_LINES) return entries;
  const left = entries.splice(MOST_LINES - 1).length;
  return [...entries, { text: `+${left} more`, tone: 'muted' }];
}

interface GridCellProps {
  name: string;
  cell: Cell;
  isThisWeek: boolean;
  onPress: () => void;
}

function GridCell({
  name,
  cell,
  isThisWeek,
  onPress,
}: GridCellProps): ReactNode {
  const styles = useStyles();
  const entries = entriesOf(cell);
  const linesEach = entries.length * 2 <= MOST_LINES ? 2 : 1;
  const spoken = entries.map(({ text }) => text).join(', ') || 'no turns';
  return (
    <Touchable
      aria-label={`${name}, ${describeWeek(cell.week)}: ${spoken}`}
      onPress={onPress}
      style={[styles.column, styles.cell, isThisWeek && styles.thisWeek]}
    >
      {entries.map(({ text, tone }, at) => (
        <Text
          key={at}
          variant="caption"
          tone={tone}
          numberOfLines={linesEach}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={at > 0 && styles.below}
        >
          {text}{' '}
        </Text>
      ))}
    </Touchable>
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
          <GridCell
            key={cell.week.from}
            name={name}
            cell={cell}
            isThisWeek={at === 0}
            onPress={() => onOpen(at)}
          />
        ))}
      </Row>
    </Column>
  );
}
