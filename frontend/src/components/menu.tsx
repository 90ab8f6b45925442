import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { IconButton } from './button';
import { Icon, type IconName } from './icon';
import { AS_TALL_AS_CONTENT, Overlay } from './overlay';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
}

interface OverflowMenuProps {
  /** The button's name: "More for Milk". */
  label: string;
  /** A row's menu opens as a sheet with this title; without one it drops from the app bar. */
  title?: string;
  /** False entries are left out. */
  items: (MenuItem | false)[];
}

const styles = StyleSheet.create({
  list: { paddingVertical: 8 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.inset,
    minHeight: 52,
    paddingHorizontal: SPACE.gap,
    paddingVertical: 8,
  },
});

export function OverflowMenu({
  label,
  title,
  items,
}: OverflowMenuProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const list = isOpen && (
    <ScrollView
      style={AS_TALL_AS_CONTENT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    >
      {items
        .filter((item) => item !== false)
        .map((item) => (
          <Touchable
            key={item.label}
            style={styles.item}
            onPress={() => {
              close();
              item.onPress();
            }}
          >
            <Icon
              name={item.icon}
              tone={item.destructive ? 'negative' : 'muted'}
            />
            <Text variant="title" tone={item.destructive ? 'negative' : 'text'}>
              {item.label}
            </Text>
          </Touchable>
        ))}
    </ScrollView>
  );
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label}
        onPress={() => setOpen(true)}
      />
      {isOpen && title === undefined && (
        <Overlay label={label} placement="menu" onClose={close}>
          {list}
        </Overlay>
      )}
      {isOpen && title !== undefined && (
        <Sheet title={title} scrolls={false} onClose={close}>
          {list}
        </Sheet>
      )}
    </>
  );
}
