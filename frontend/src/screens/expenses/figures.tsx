import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text, type Tone } from '../../components';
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
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
});

interface FigureProps {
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
      <Column gap={0} style={styles.label}>
        <Text variant="title" bold={figure.bold}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      <Figure {...figure} />
    </Row>
  );
}

/** The line above a total. */
export function Rule(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}
