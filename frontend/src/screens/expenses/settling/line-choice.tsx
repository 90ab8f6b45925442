import { t, type PlannedPayment } from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSection } from '../../../api/flat';
import { CheckMark, FieldGroup, Text, Touchable } from '../../../components';
import { Box } from '../../../drawing/elements';
import { SPACE } from '../../../theme';
import { useWording } from '../wording';

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACE.page },
  label: { flex: 1 },
});

interface LineChoiceProps {
  lines: PlannedPayment[];
  /** None stands for someone else. */
  chosen: PlannedPayment | undefined;
  onChoose: (line: PlannedPayment | undefined) => void;
}

export function LineChoice({
  lines,
  chosen,
  onChoose,
}: LineChoiceProps): ReactNode {
  const { owes, money } = useWording(useSection('ledger').couples);
  const label = t('Which payment');
  return (
    <FieldGroup label={label}>
      <Box role="radiogroup" aria-label={label}>
        {[...lines, undefined].map((line) => (
          <Touchable
            key={line ? line.fromId + line.toId : 'other'}
            role="radio"
            aria-checked={line === chosen}
            onPress={() => onChoose(line)}
            style={styles.option}
          >
            <CheckMark role="radio" checked={line === chosen} />
            <Text variant="title" style={styles.label}>
              {line
                ? `${owes(line)} · ${money(line.amountMinor)}`
                : t('Someone else')}
            </Text>
          </Touchable>
        ))}
      </Box>
    </FieldGroup>
  );
}
