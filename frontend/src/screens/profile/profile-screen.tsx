import { DAILY_XP_CAP, t, XP_AWARDS, xpAtLevel } from '@flatmate/core';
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
            {t(
              '{count, plural, one {# chore completed} other {# chores completed}}',
              { count: choresCompleted },
            )}
          </Text>
        </Column>
      </Row>
      <Card>
        <Row wrap spread>
          <Text variant="display" testID="level">
            {t('Level {level}', { level })}
          </Text>
          <Text variant="title" tone="accentText" bold tabular testID="xp">
            {t('{xp} XP', { xp })}
          </Text>
        </Row>
        <Bar
          fraction={(xp - levelStart) / (nextLevelStart - levelStart)}
          height={10}
        />
        <Text tone="muted">
          {t('{xp} XP to level {level}', {
            xp: nextLevelStart - xp,
            level: level + 1,
          })}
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
        title={t('Settings')}
        subtitle={t('Name, notifications, invite code, members')}
        right={<Chevron />}
        onPress={() => navigation.navigate('Settings')}
      />
      <Leaderboard />
      <Note
        text={t(
          'A chore earns its own XP, an expense {expense}, buying an item {shopping} and a vote {poll}. Expenses and shopping earn up to {cap} a day.',
          {
            expense: XP_AWARDS.expense,
            shopping: XP_AWARDS.shopping,
            poll: XP_AWARDS.poll,
            cap: DAILY_XP_CAP,
          },
        )}
      />
    </Screen>
  );
}
