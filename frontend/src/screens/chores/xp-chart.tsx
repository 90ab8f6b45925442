import type { ReactNode } from 'react';
import { useNameOf } from '../../api/flat';
import { Bar, Card, Column, Row, Text } from '../../components';

export interface XpChartRow {
  userId: string;
  remark?: string;
  /** A faint bar is what the other is compared with. */
  bars: { label: string; xp: number; faint?: boolean }[];
}

/** A card for each member, with every bar on one scale. */
export function XpChart({ rows }: { rows: XpChartRow[] }): ReactNode {
  const nameOf = useNameOf();
  const longest = Math.max(
    ...rows.flatMap(({ bars }) => bars.map(({ xp }) => xp)),
  );
  return rows.map(({ userId, remark, bars }) => (
    <Card
      key={userId}
      title={nameOf(userId)}
      right={remark && <Text tone="muted">{remark}</Text>}
    >
      {bars.map(({ label, xp, faint }) => (
        <Column key={label} gap={2}>
          <Row spread>
            <Text tone="muted">{label}</Text>
            <Text tabular bold={!faint}>
              {xp} XP
            </Text>
          </Row>
          <Bar fraction={xp / longest} tone={faint ? 'outline' : 'accent'} />
        </Column>
      ))}
    </Card>
  ));
}
