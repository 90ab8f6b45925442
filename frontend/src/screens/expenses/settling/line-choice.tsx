import type { PlannedPayment } from '@flatmate/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  const { does, object, money } = useWording();
  return (
    <FieldGroup label="Which payment">
      <Box role="radiogroup" aria-label="Which payment">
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
                ? `${does(line.fromId, 'owe')} ${object(line.toId)} ${money(line.amountMinor)}`
                : 'Someone else'}
            </Text>
          </Touchable>
        ))}
      </Box>
    </FieldGroup>
  );
}
