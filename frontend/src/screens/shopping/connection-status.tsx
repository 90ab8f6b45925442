import { t } from '@flatmate/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useConnection } from '../../api/flat';
import { Icon, Row, Text } from '../../components';

// Every launch polls for a moment, until the live channel opens.
const GRACE_MS = 2_000;

function PollingNote(): ReactNode {
  const [isLasting, setLasting] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasting(true), GRACE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isLasting && (
      <Row gap={6}>
        <Icon name="sync" size={16} tone="muted" />
        <Text variant="caption" tone="muted">
          {t('No live updates: checking every few seconds')}
        </Text>
      </Row>
    )
  );
}

/** Says nothing while the list is live; being offline has its banner. */
export function ConnectionStatus(): ReactNode {
  return useConnection() === 'polling' && <PollingNote />;
}
