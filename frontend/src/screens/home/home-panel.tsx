import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Chevron,
  Panel,
  Row,
  Text,
  type IconName,
} from '../../components';

interface HomePanelProps<Item> {
  title: string;
  items: Item[];
  /** Home is a glance; the rest is a tap away. */
  limit: number;
  draw: (item: Item) => ReactNode;
  /** Completes the link’s spoken name: "See all chores". */
  noun: string;
  onOpen: () => void;
  empty: { icon: IconName; title: string; subtitle: string };
}

export function HomePanel<Item>({
  title,
  items,
  limit,
  draw,
  noun,
  onOpen,
  empty,
}: HomePanelProps<Item>): ReactNode {
  const label = items.length > limit ? `See all ${items.length}` : 'See all';
  return (
    <Panel>
      {/* Unlike a panel's own heading, this wraps, so that large text does not break the title. */}
      <Row wrap spread gap={0}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Button
          kind="text"
          label={label}
          accessibilityLabel={`${label} ${noun}`}
          onPress={onOpen}
        />
      </Row>
      {items.slice(0, limit).map(draw)}
      {items.length === 0 && (
        <Card {...empty} right={<Chevron />} onPress={onOpen} />
      )}
    </Panel>
  );
}
