import {
  formatDayAndTime,
  dayAt,
  timeAt,
  type ActivityEntry,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useFlat, useToday } from '../../api/flat';
import { Card, Column, Text } from '../../components';
import { useSentence } from './use-sentence';

export function ActivityCard({
  entry,
  isNew,
}: {
  entry: ActivityEntry;
  isNew?: boolean;
}): ReactNode {
  const { text, details = [] } = useSentence()(entry);
  const { timeZone } = useFlat();
  const at = new Date(entry.at);
  const when = formatDayAndTime(
    dayAt(at, timeZone),
    timeAt(at, timeZone),
    useToday(),
  );
  return (
    <Card>
      <Column gap={2}>
        <Text variant="title">{text}</Text>
        {details.map((detail) => (
          <Text key={detail}>{detail}</Text>
        ))}
        <Text tone="muted" bold={isNew}>
          {isNew
            ? `New · ${when}`
            : when.charAt(0).toUpperCase() + when.slice(1)}
        </Text>
      </Column>
    </Card>
  );
}
