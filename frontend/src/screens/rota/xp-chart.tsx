import { type ReactNode } from 'react';
import { useNameOf } from '../../api/flat';
import {
  Avatar,
  Bar,
  Card,
  Column,
  Row,
  Text,
  useMemberColor,
} from '../../components';
import { Box } from '../../drawing/elements';
import { makeStyles, SPACE } from '../../theme';
import { describeXp } from '../chores/wording';

export interface XpChartRow {
  userId: string;
  xp: number;
  /** What the bar is compared with. `note` says it in words. */
  markXp?: number;
  note: string;
}

const useStyles = makeStyles((colors) => ({
  name: { flex: 1 },
  track: { position: 'relative' },
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 3,
    marginLeft: -1.5,
    borderRadius: 1.5,
    backgroundColor: colors.text,
  },
}));

function PersonBar({
  userId,
  xp,
  markXp,
  note,
  longest,
}: XpChartRow & { longest: number }): ReactNode {
  const styles = useStyles();
  const name = useNameOf()(userId);
  const color = useMemberColor(userId);
  return (
    <Row>
      <Avatar userId={userId} name={name} size={28} />
      <Column grow gap={4}>
        <Row>
          <Text variant="title" style={styles.name}>
            {name}
          </Text>
          <Text tabular bold>
            {describeXp(xp)}
          </Text>
        </Row>
        <Box style={styles.track}>
          <Bar fraction={xp / longest} color={color} />
          {!!markXp && (
            <Box
              style={[styles.mark, { left: `${(100 * markXp) / longest}%` }]}
            />
          )}
        </Box>
        <Text tone="muted">{note}</Text>
      </Column>
    </Row>
  );
}

/** One row and one bar for each member, all on one scale. */
export function XpChart({ rows }: { rows: XpChartRow[] }): ReactNode {
  const longest = Math.max(
    ...rows.flatMap(({ xp, markXp = 0 }) => [xp, markXp]),
  );
  return (
    <Card>
      <Column gap={SPACE.page}>
        {rows.map((row) => (
          <PersonBar key={row.userId} {...row} longest={longest} />
        ))}
      </Column>
    </Card>
  );
}
