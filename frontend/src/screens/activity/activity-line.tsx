import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useActivity, useActivitySeen } from '../../api/activity';
import { useMyId } from '../../api/flat';
import { Card, Chevron } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { useSentence } from './use-sentence';

/** Home's way into the feed, with what others have done since the last look. */
export function ActivityLine(): ReactNode {
  const navigation = useAppNavigation();
  const myId = useMyId();
  const sentenceOf = useSentence();
  const { data: entries = [], hasNextPage } = useActivity(useIsFocused());
  const [seen = Infinity] = useActivitySeen();
  const news = entries.filter(
    ({ position, actorId }) => position > seen && actorId !== myId,
  );
  const hasMore = hasNextPage && (entries.at(-1)?.position ?? 0) > seen;
  const [latest] = news;
  return (
    <Card
      icon="history"
      title={
        latest
          ? `Activity · ${news.length}${hasMore ? '+' : ''} new`
          : 'Activity'
      }
      subtitle={latest && sentenceOf(latest).text}
      right={<Chevron />}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
