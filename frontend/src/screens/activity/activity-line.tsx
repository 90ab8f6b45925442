import { t } from '@flatmate/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useActivityNews } from '../../api/activity';
import { Card, Chevron } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { joinParts } from '../wording';
import { useSentence } from './use-sentence';

/** Home's way into the feed, with what others have done since the last look. */
export function ActivityLine(): ReactNode {
  const navigation = useAppNavigation();
  const { count = 0, hasMore, latest } = useActivityNews(useIsFocused()) ?? {};
  const { text } = useSentence(latest);
  return (
    <Card
      icon="history"
      title={joinParts(
        t('Activity'),
        latest &&
          (hasMore
            ? t('{count}+ new|entries in Activity', { count })
            : t('{count} new|entries in Activity', { count })),
      )}
      subtitle={text}
      right={<Chevron />}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
