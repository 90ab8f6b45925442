import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { FlatList, ScrollView, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, SIZE, SPACE } from '../theme';
import { AddButton, type AddAction } from './button';

interface FrameProps {
  /** Stays put above the content: a segmented switch, a quick-add field. */
  header?: ReactNode;
  /** Stays put below it, and above the keyboard: the main button. */
  footer?: ReactNode;
  add?: AddAction;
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
  clearOfAddButton: { paddingBottom: SIZE.addButton + 2 * SPACE.inset },
}));

/** A screen whose content brings its own scrolling. */
export function ScreenFrame({
  header,
  footer,
  add,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      style={[
        styles.frame,
        {
          paddingBottom: isAboveTabBar ? 0 : bottom,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {header ? <View style={styles.header}>{header}</View> : null}
      <View style={styles.body}>
        {children}
        {add && <AddButton {...add} />}
      </View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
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
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          roomy && styles.form,
          frame.add && styles.clearOfAddButton,
        ]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

/** A screen that is one virtualised list. */
export function ListScreen<Item>({
  header,
  footer,
  add,
  gap = SPACE.page,
  ...list
}: FrameProps &
  FlatListProps<Item> & {
    gap?: number;
    ref?: Ref<FlatList<Item>>;
  }): ReactNode {
  const styles = useStyles();
  return (
    <ScreenFrame header={header} footer={footer} add={add}>
      <FlatList
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={10}
        maxToRenderPerBatch={5}
        windowSize={3}
        {...list}
        contentContainerStyle={[
          styles.content,
          { gap },
          add && styles.clearOfAddButton,
        ]}
      />
    </ScreenFrame>
  );
}
