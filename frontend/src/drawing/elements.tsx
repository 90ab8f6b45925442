import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type TextProps,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

/** The props that the browser's twins carry out too. */
type Portable<Props, More extends keyof Props = never> = Pick<
  Props,
  | More
  | Extract<
      keyof Props,
      `aria-${string}` | 'role' | 'testID' | 'style' | 'children' | 'accessible'
    >
>;

export type BoxProps = Portable<ViewProps>;
export type WordsProps = Portable<
  TextProps,
  'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'
> & { 'aria-level'?: number };
export interface PressProps extends Omit<
  Portable<
    PressableProps,
    | 'accessibilityHint'
    | 'accessibilityShowsLargeContentViewer'
    | 'accessibilityLargeContentTitle'
  >,
  'style' | 'children'
> {
  onPress?: (event: GestureResponderEvent) => void;
  disabled?: boolean;
  /** A browser would take the focus, and so the keyboard, from the field beside it. */
  leavesFocus?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export { View as Box, Text as Words } from 'react-native';

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

export function Press({
  style,
  leavesFocus: _always,
  ...props
}: PressProps): ReactNode {
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}
