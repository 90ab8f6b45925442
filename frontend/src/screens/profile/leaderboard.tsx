import { useState, type ReactNode } from 'react';
import { useActiveMembers, useMyId } from '../../api/flat';
import {
  Bar,
  Card,
  Column,
  listedName,
  Panel,
  Row,
  SegmentedSwitch,
  Text,
} from '../../components';

const PERIODS = [
  { value: 'xpThisMonth', label: 'This month' },
  { value: 'xp', label: 'All time' },
] as const;

const RANK = { minWidth: 20, flexShrink: 0 };
const NAME = { flexGrow: 1 };

/** Members with the same XP share a place. */
export function Leaderboard(): ReactNode {
  const [period, setPeriod] = useState<'xpThisMonth' | 'xp'>('xpThisMonth');
  const myId = useMyId();
  const ranked = [...useActiveMembers()].sort((a, b) => b[period] - a[period]);
  const scores = ranked.map((member) => member[period]);
  const best = Math.max(...scores, 1);
  return (
    <Panel title="Leaderboard">
      <Card>
        <SegmentedSwitch
          label="Period"
          options={PERIODS}
          value={period}
          onChange={setPeriod}
        />
        <Column role="list" aria-label="Leaderboard" gap={16}>
          {ranked.map(({ userId, displayName, level, [period]: score }) => (
            <Row key={userId} role="listitem" gap={12}>
              <Text variant="title" tone="muted" tabular centered style={RANK}>
                {scores.indexOf(score) + 1}
              </Text>
              <Column grow gap={6}>
                <Row wrap gap={6}>
                  <Text
                    variant="title"
                    tone={userId === myId ? 'accentText' : 'text'}
                  >
                    {listedName(displayName, userId === myId)}
                  </Text>
                  <Text tone="muted" style={NAME}>
                    Level {level}
                  </Text>
                  <Text variant="title" bold tabular>
                    {score} XP
                  </Text>
                </Row>
                <Bar fraction={score / best} height={6} />
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </Panel>
  );
}
