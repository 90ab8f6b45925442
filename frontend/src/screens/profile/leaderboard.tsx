import { t } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useActiveMembers, useMyId, useNameOf } from '../../api/flat';
import {
  Bar,
  Card,
  Column,
  listedName,
  Panel,
  Row,
  SegmentedSwitch,
  Text,
  useMemberColor,
} from '../../components';

const RANK = { minWidth: 20, flexShrink: 0 };
const NAME = { flexGrow: 1 };

function MemberBar({
  userId,
  fraction,
}: {
  userId: string;
  fraction: number;
}): ReactNode {
  return <Bar fraction={fraction} height={6} color={useMemberColor(userId)} />;
}

/** Members with the same XP share a place. */
export function Leaderboard(): ReactNode {
  const [period, setPeriod] = useState<'xpThisMonth' | 'xp'>('xpThisMonth');
  const myId = useMyId();
  const nameOf = useNameOf();
  const ranked = [...useActiveMembers()].sort((a, b) => b[period] - a[period]);
  const scores = ranked.map((member) => member[period]);
  const best = Math.max(...scores, 1);
  return (
    <Panel title={t('Leaderboard')}>
      <Card>
        <SegmentedSwitch
          label={t('Period')}
          options={[
            { value: 'xpThisMonth', label: t('This month') },
            { value: 'xp', label: t('All time') },
          ]}
          value={period}
          onChange={setPeriod}
        />
        <Column role="list" aria-label={t('Leaderboard')} gap={16}>
          {ranked.map(({ userId, level, [period]: score }) => (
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
                    {listedName(nameOf(userId), userId === myId)}
                  </Text>
                  <Text tone="muted" style={NAME}>
                    {t('Level {level}', { level })}
                  </Text>
                  <Text variant="title" bold tabular>
                    {t('{xp} XP', { xp: score })}
                  </Text>
                </Row>
                <MemberBar userId={userId} fraction={score / best} />
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </Panel>
  );
}
