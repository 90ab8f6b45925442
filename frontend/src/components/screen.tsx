import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../drawing/elements';
import { LongList, type LongListProps } from '../drawing/long-list';
import { makeStyles, SPACE, spaced } from '../theme';
import { Dock, type DockProps } from './dock';
import { FormScroll } from './form/first-error';

interface FrameProps extends DockProps {
  /** Stays put above the content: a segmented switch, a quick-add field. */
  header?: ReactNode;
  /** Stays put below it, and above the keyboard: the main button. */
  footer?: ReactNode;
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  header: {
    gap: SPACE.page,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.tight,
  },
  footer: {
    gap: SPACE.page,
    paddingHorizontal: SPACE.form,
    paddingVertical: SPACE.page,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  content: { flexGrow: 1, gap: SPACE.page, padding: SPACE.page },
  form: {
    gap: SPACE.gap,
    paddingHorizontal: SPACE.form,
    paddingVertical: SPACE.gap,
  },
}));

/** A screen whose content brings its own scrolling. */
export function ScreenFrame({
  header,
  footer,
  add,
  links,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Box
      style={[
        styles.frame,
        {
          paddingBottom: isAboveTabBar ? 0 : bottom,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {header ? <Box style={styles.header}>{header}</Box> : null}
      <Box style={styles.body}>{children}</Box>
      {(add ?? links) && <Dock add={add} links={links} />}
      {footer ? <Box style={styles.footer}>{footer}</Box> : null}
    </Box>
  );
}

interface ScreenProps extends FrameProps {
  /** A form's wider margins and gaps. */
  roomy?: boolean;
  children: ReactNode;
}

export function Screen({ roomy, children, ...frame }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <ScreenFrame {...frame}>
      <FormScroll
        contentContainerStyle={[styles.content, roomy && styles.form]}
      >
        {children}
      </FormScroll>
    </ScreenFrame>
  );
}

/** A screen that is one list, of which only the part in view is drawn. */
export function ListScreen<Item>({
  header,
  footer,
  add,
  links,
  gap = SPACE.page,
  ...list
}: FrameProps & LongListProps<Item> & { gap?: number }): ReactNode {
  const styles = useStyles();
  return (
    <ScreenFrame header={header} footer={footer} add={add} links={links}>
      <LongList
        {...list}
        contentContainerStyle={[styles.content, spaced(gap)]}
      />
    </ScreenFrame>
  );
}
