import { t, type ActivityEntry } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Card, Chevron, Column, Row, Text } from '../../components';
import { useMoment } from '../use-moment';
import { useSentence } from './use-sentence';

export function ActivityCard({
  entry,
  isNew,
  onPress,
}: {
  entry: ActivityEntry;
  isNew?: boolean;
  onPress?: () => void;
}): ReactNode {
  const { text, details = [] } = useSentence(entry);
  const moment = useMoment();
  return (
    <Card onPress={onPress}>
      <Row>
        <Column gap={2} grow>
          <Text variant="title">{text}</Text>
          {details.map((detail) => (
            <Text key={detail}>{detail}</Text>
          ))}
          <Text tone="muted" bold={isNew}>
            {isNew
              ? t('New · {when}', { when: moment(entry.at) })
              : moment(entry.at, 'alone')}
          </Text>
        </Column>
        {onPress && <Chevron />}
      </Row>
    </Card>
  );
}
