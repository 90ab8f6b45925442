import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import {
  Button,
  Chevron,
  Icon,
  Panel,
  Row,
  Text,
  Touchable,
  type IconName,
} from '../../components';
import { makeStyles, RADIUS, SPACE } from '../../theme';

const useStyles = makeStyles((colors) => ({
  line: {
    paddingHorizontal: SPACE.inset,
    borderRadius: RADIUS.panel,
    backgroundColor: colors.panel,
  },
  hint: { flex: 1 },
}));

interface EmptyLineProps {
  icon: IconName;
  hint: string;
}

function EmptyLine({
  icon,
  hint,
  onOpen,
}: EmptyLineProps & { onOpen: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onOpen()} style={styles.line}>
      <Row>
        <Icon name={icon} size={20} tone="muted" />
        <Text tone="muted" style={styles.hint}>
          {hint}
        </Text>
        <Chevron />
      </Row>
    </Touchable>
  );
}

/** Unlike a panel's own heading, this wraps, so that large text does not break the title. */
export function WrappingHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Row wrap spread gap={0}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

interface HomePanelProps<Item> {
  title: string;
  items: Item[];
  /** Home is a glance; the rest is a tap away. */
  limit: number;
  draw: (item: Item) => ReactNode;
  /** The link’s spoken name, as a `msg`. Its `count` is 0 unless the link shows one. */
  linkName: string;
  onOpen: () => void;
  /** The line that an empty panel shrinks to. Without one it disappears. */
  empty?: EmptyLineProps;
}

export function HomePanel<Item>({
  title,
  items,
  limit,
  draw,
  linkName,
  onOpen,
  empty,
}: HomePanelProps<Item>): ReactNode {
  if (items.length === 0) {
    return empty && <EmptyLine {...empty} onOpen={onOpen} />;
  }
  const count = items.length > limit ? items.length : 0;
  return (
    <Panel>
      <WrappingHeading title={title}>
        <Button
          kind="text"
          label={count > 0 ? t('See all {count}', { count }) : t('See all')}
          accessibilityLabel={t(linkName, { count })}
          onPress={onOpen}
        />
      </WrappingHeading>
      {items.slice(0, limit).map(draw)}
    </Panel>
  );
}
