import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Words, type WordsProps } from '../drawing/elements';
import { TYPE, useInk, type Colors } from '../theme';

export type Tone = Extract<
  keyof Colors,
  'text' | 'muted' | 'accentText' | 'positive' | 'negative' | 'onFill'
>;

export interface TextProps extends WordsProps {
  /** display 30, heading 20, title 16, body 14, caption 12. Repeat it on nested text. */
  variant?: keyof typeof TYPE;
  tone?: Tone;
  bold?: boolean;
  centered?: boolean;
  /** For amounts, so that digits line up. */
  tabular?: boolean;
}

const styles = StyleSheet.create({
  ...TYPE,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  bold: { fontWeight: '600' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

export function Text({
  variant = 'body',
  tone = 'text',
  bold,
  centered,
  tabular,
  style,
  ...props
}: TextProps): ReactNode {
  const ink = useInk();
  return (
    <Words
      {...props}
      style={[
        styles.base,
        styles[variant],
        ink[tone],
        bold && styles.bold,
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}
