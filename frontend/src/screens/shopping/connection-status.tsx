import type { ReactNode } from 'react';
import { useConnection } from '../../api/flat';
import { Icon, Row, Text } from '../../components';

const STATUSES = {
  connecting: { icon: 'dots-horizontal', text: 'Connecting…' },
  live: { icon: 'link-variant', text: 'Live updates' },
  polling: { icon: 'sync', text: 'Updating every few seconds' },
  offline: { icon: 'link-variant-off', text: 'Not connected' },
} as const;

export function ConnectionStatus(): ReactNode {
  const connection = useConnection();
  const { icon, text } = STATUSES[connection];
  return (
    <Row gap={6}>
      <Icon
        name={icon}
        size={16}
        tone={connection === 'live' ? 'accentText' : 'muted'}
      />
      <Text variant="caption" tone="muted">
        {text}
      </Text>
    </Row>
  );
}
