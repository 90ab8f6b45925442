import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components';

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});

/** Fields side by side, where there is room. */
export function Pair({ children }: { children: ReactNode }): ReactNode {
  const fields = Children.map(
    children,
    (field) => field && <View style={styles.half}>{field}</View>,
  );
  return fields?.length ? (
    <Row wrap style={styles.pair}>
      {fields}
    </Row>
  ) : null;
}
