import type { ReactNode } from 'react';
import { FAB } from 'react-native-paper';
import { Box } from '../platform/elements';
import { makeStyles, RADIUS, SIZE, SPACE, STILL, useColors } from '../theme';
import { Button, type ButtonProps } from './button';

export interface AddAction {
  label: string;
  onPress: () => void;
}

export interface DockProps {
  add?: AddAction;
  /** To the screens behind this one; three short ones fit. False entries are left out. */
  links?: (ButtonProps | false)[];
}

const useStyles = makeStyles((colors) => ({
  dock: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.dock,
    paddingLeft: SPACE.tight,
    paddingRight: SPACE.page,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  links: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  add: { borderRadius: RADIUS.card, backgroundColor: colors.fill },
}));

/** Under the list rather than over it, where the add button would cover a checkbox or an amount. */
export function Dock({ add, links = [] }: DockProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Box style={styles.dock}>
      <Box style={styles.links}>
        {links.map(
          (link) => link && <Button key={link.label} {...link} kind="text" />,
        )}
      </Box>
      {add && (
        <FAB
          icon="plus"
          mode="flat"
          animated={false}
          theme={STILL}
          customSize={SIZE.addButton}
          color={colors.onFill}
          accessibilityLabel={add.label}
          onPress={() => add.onPress()}
          style={styles.add}
        />
      )}
    </Box>
  );
}
