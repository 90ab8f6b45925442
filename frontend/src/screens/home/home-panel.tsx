import type { ReactNode } from 'react';
import { Button, Card, Chevron, Panel, type IconName } from '../../components';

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
    <Panel
      title={title}
      action={
        <Button
          kind="text"
          label={label}
          accessibilityLabel={`${label} ${noun}`}
          onPress={onOpen}
        />
      }
    >
      {items.slice(0, limit).map(draw)}
      {items.length === 0 && (
        <Card {...empty} right={<Chevron />} onPress={onOpen} />
      )}
    </Panel>
  );
}
