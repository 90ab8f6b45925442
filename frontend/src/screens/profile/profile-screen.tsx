import { countOf, DAILY_XP_CAP, XP_AWARDS, xpAtLevel } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useMe } from '../../api/flat';
import {
  Avatar,
  Bar,
  Card,
  Chevron,
  Column,
  Note,
  Panel,
  Row,
  Screen,
  Text,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { Leaderboard } from './leaderboard';

const HOW_TO_EARN = `A chore earns its own XP, an expense ${XP_AWARDS.expense}, buying an item ${XP_AWARDS.shopping} and a vote ${XP_AWARDS.poll}. Expenses and shopping earn up to ${DAILY_XP_CAP} a day.`;

function Standing(): ReactNode {
  const { userId, displayName, level, xp, choresCompleted } = useMe();
  const [levelStart, nextLevelStart] = [xpAtLevel(level), xpAtLevel(level + 1)];
  return (
    <Panel>
      <Row gap={14}>
        <Avatar userId={userId} name={displayName} size={56} />
        <Column gap={2} grow>
          <Text variant="heading" role="heading" aria-level={2}>
            {displayName}
          </Text>
          <Text tone="muted">
            {countOf(choresCompleted, 'chore')} completed
          </Text>
        </Column>
      </Row>
      <Card>
        <Row wrap spread>
          <Text variant="display" testID="level">
            Level {level}
          </Text>
          <Text variant="title" tone="accentText" bold tabular testID="xp">
            {xp} XP
          </Text>
        </Row>
        <Bar
          fraction={(xp - levelStart) / (nextLevelStart - levelStart)}
          height={10}
        />
        <Text tone="muted">
          {nextLevelStart - xp} XP to level {level + 1}
        </Text>
      </Card>
    </Panel>
  );
}

export function ProfileScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <Standing />
      <Card
        icon="cog-outline"
        title="Settings"
        subtitle="Name, notifications, invite code, members"
        right={<Chevron />}
        onPress={() => navigation.navigate('Settings')}
      />
      <Leaderboard />
      <Note text={HOW_TO_EARN} />
    </Screen>
  );
}
