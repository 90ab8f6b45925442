import { mayRecordPayment, t, type PlannedPayment } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from '../../../api/flat';
import {
  Card,
  Column,
  IconButton,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAuthority, useWording } from '../wording';
import { LineExplanation } from './line-explanation';
import { RemindSheet } from './remind-sheet';

const styles = StyleSheet.create({
  lines: { marginVertical: -8, marginRight: -10 },
  line: { flex: 1, paddingVertical: 8 },
  narrow: { paddingVertical: 2 },
  label: { flexShrink: 1 },
});

/** A tap pre-fills Settle up for those who may record the payment, and explains it to the others. */
export function PlanLine({
  line,
  isNarrow,
  otherName,
}: {
  line: PlannedPayment;
  isNarrow?: boolean;
  /** In a line of mine, what to call the other end. */
  otherName?: string;
}): ReactNode {
  const navigation = useAppNavigation();
  const authority = useAuthority();
  const couples = useSnapshot(({ ledger }) => ledger.couples);
  const { myId, money, owes, sideName } = useWording(couples);
  const [sheet, setSheet] = useState<'why' | 'remind'>();
  const close = (): void => setSheet(undefined);
  const { fromId, toId, amountMinor } = line;
  const question =
    fromId === myId
      ? t('Why do I pay {name}?', { name: sideName(toId) })
      : t('Why this payment from {name}?', { name: sideName(fromId) });
  const tone = ({ [fromId]: 'negative', [toId]: 'positive' } as const)[myId];
  return (
    <Row gap={0}>
      <Touchable
        style={[styles.line, isNarrow && styles.narrow]}
        onPress={() =>
          mayRecordPayment(line, authority)
            ? navigation.navigate('SettleUp', { fromId, toId })
            : setSheet('why')
        }
      >
        {isNarrow ? (
          <>
            <Text>{owes(line, otherName)}</Text>
            <Text bold tabular>
              {money(amountMinor)}
            </Text>
          </>
        ) : (
          <Row wrap spread gap={4}>
            <Text variant="title" style={styles.label}>
              {owes(line, otherName)}
            </Text>
            <Text variant="title" tabular tone={tone}>
              {money(amountMinor)}
            </Text>
          </Row>
        )}
      </Touchable>
      {toId === myId && (
        <IconButton
          icon="bell-outline"
          tone="accentText"
          label={t('Remind {name}', { name: sideName(fromId) })}
          onPress={() => setSheet('remind')}
        />
      )}
      <IconButton
        icon="help-circle-outline"
        tone="muted"
        label={question}
        onPress={() => setSheet('why')}
      />
      {sheet === 'remind' && <RemindSheet line={line} onClose={close} />}
      {sheet === 'why' && (
        <Sheet title={question} onClose={close}>
          <LineExplanation line={line} />
        </Sheet>
      )}
    </Row>
  );
}

export function PlanLines({ lines }: { lines: PlannedPayment[] }): ReactNode {
  return (
    lines.length > 0 && (
      <Card>
        <Column gap={0} style={styles.lines}>
          {lines.map((line) => (
            <PlanLine key={line.fromId + line.toId} line={line} />
          ))}
        </Column>
      </Card>
    )
  );
}
