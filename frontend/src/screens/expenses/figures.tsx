import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, Text, type Tone } from '../../components';
import { Box } from '../../drawing/elements';
import { useColors } from '../../theme';

const styles = StyleSheet.create({
  figure: {
    flexShrink: 1,
    maxWidth: '100%',
    marginLeft: 'auto',
    alignItems: 'flex-end',
  },
  right: { textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});

export interface FigureProps {
  amount: string;
  tone?: Tone;
  bold?: boolean;
  struck?: boolean;
  caption?: string;
  captionTone?: Tone;
}

/** An amount at the right edge, over a few words that say what it is. */
export function Figure({
  amount,
  tone,
  bold,
  struck,
  caption,
  captionTone = 'muted',
}: FigureProps): ReactNode {
  return (
    <Column gap={2} style={styles.figure}>
      <Text
        variant="title"
        tabular
        bold={bold}
        tone={struck ? 'muted' : tone}
        style={[styles.right, struck && styles.struck]}
      >
        {amount}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" tabular tone={captionTone} style={styles.right}>
          {caption}
        </Text>
      )}
    </Column>
  );
}

/** One line of a sum. With large text the amount drops under its label. */
export function FigureRow({
  label,
  detail,
  ...figure
}: FigureProps & { label: string; detail?: string }): ReactNode {
  return (
    <Row wrap>
      <Column gap={2} style={styles.label}>
        <Text
          variant="title"
          bold={figure.bold}
          tone={figure.struck ? 'muted' : 'text'}
          style={figure.struck && styles.struck}
        >
          {label}
        </Text>
        {detail !== undefined && <Text tone="muted">{detail}</Text>}
      </Column>
      <Figure {...figure} />
    </Row>
  );
}

/** The one large amount of a screen. It grows less than other text, so that it stays on one line. */
export function Headline({
  amount,
  tone,
}: Pick<FigureProps, 'amount' | 'tone'>): ReactNode {
  return (
    <Text variant="display" tabular tone={tone} maxFontSizeMultiplier={1.3}>
      {amount}
    </Text>
  );
}

/** The line above a total. */
export function Rule(): ReactNode {
  return <Box style={{ height: 1, backgroundColor: useColors().line }} />;
}
