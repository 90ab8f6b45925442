import type { ReactNode } from 'react';
import { Box } from '../drawing/elements';
import { makeStyles, SIZE, SPACE } from '../theme';
import { AddButton, Button, type AddAction, type ButtonProps } from './button';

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
}));

/** Under the list rather than over it, where the add button would cover a checkbox or an amount. */
export function Dock({ add, links = [] }: DockProps): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.dock}>
      <Box style={styles.links}>
        {links.map(
          (link) => link && <Button key={link.label} {...link} kind="text" />,
        )}
      </Box>
      {add && <AddButton {...add} />}
    </Box>
  );
}
