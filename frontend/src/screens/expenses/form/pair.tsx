import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components';
import { Box } from '../../../drawing/elements';

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});

/** Fields side by side, where there is room. */
export function Pair({ children }: { children: ReactNode }): ReactNode {
  const fields = Children.map(
    children,
    (field) => field && <Box style={styles.half}>{field}</Box>,
  );
  return fields?.length ? (
    <Row wrap style={styles.pair}>
      {fields}
    </Row>
  ) : null;
}
