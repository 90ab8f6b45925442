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

export interface XpChartRow {
  userId: string;
  subtitle?: string;
  /** A faint bar is what the other is compared with. */
  bars: { label: string; xp: number; faint?: boolean }[];
}

const LABEL = { width: '32%' } as const;
const FIGURE = { minWidth: 56, textAlign: 'right' } as const;

function MemberBars({
  userId,
  subtitle,
  bars,
  longest,
}: XpChartRow & { longest: number }): ReactNode {
  const name = useNameOf()(userId);
  const color = useMemberColor(userId);
  return (
    <Card
      left={<Avatar userId={userId} name={name} size={28} />}
      title={name}
      subtitle={subtitle}
    >
      <Column gap={2}>
        {bars.map(({ label, xp, faint }) => (
          <Row key={label} gap={6}>
            <Text tone="muted" style={LABEL}>
              {label}
            </Text>
            <Column grow>
              <Bar
                fraction={xp / longest}
                tone="outline"
                color={faint ? undefined : color}
              />
            </Column>
            <Text tabular bold={!faint} style={FIGURE}>
              {xp} XP
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

/** A card for each member, with every bar on one scale. */
export function XpChart({ rows }: { rows: XpChartRow[] }): ReactNode {
  const longest = Math.max(
    ...rows.flatMap(({ bars }) => bars.map(({ xp }) => xp)),
  );
  return rows.map((row) => (
    <MemberBars key={row.userId} {...row} longest={longest} />
  ));
}
