import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { Button } from './button';
import { Row } from './layout';

const styles = StyleSheet.create({
  row: { marginTop: -SPACE.page },
  shortcut: { flexGrow: 1 },
});

/** The links at the top of a tab, to the screens behind it. False entries are left out. */
export function ShortcutRow({
  shortcuts,
}: {
  shortcuts: (ComponentProps<typeof Button> | false)[];
}): ReactNode {
  return (
    <Row wrap gap={0} style={styles.row}>
      {shortcuts
        .filter((shortcut) => shortcut !== false)
        .map((shortcut) => (
          <Button
            key={shortcut.label}
            {...shortcut}
            kind="text"
            style={styles.shortcut}
          />
        ))}
    </Row>
  );
}
