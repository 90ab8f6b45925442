import { mayRecordOrVoid, type PlannedPayment } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { Card, IconButton, Sheet } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { FigureRow } from '../figures';
import { useAuthority, useWording } from '../wording';
import { LineExplanation } from './line-explanation';

/** A tap pre-fills Settle up for those who may record the payment, and explains it to the others. */
export function PlanLineCard({ line }: { line: PlannedPayment }): ReactNode {
  const navigation = useAppNavigation();
  const authority = useAuthority();
  const { myId, money, does, object, nameOf } = useWording();
  const [isExplaining, setExplaining] = useState(false);
  const { fromId, toId, amountMinor } = line;
  const question = `Why ${fromId === myId ? 'do I' : `does ${nameOf(fromId)}`} pay ${toId === myId ? 'me' : nameOf(toId)}?`;
  const explain = (): void => setExplaining(true);
  const tone = ({ [fromId]: 'negative', [toId]: 'positive' } as const)[myId];
  return (
    <>
      <Card
        onPress={
          mayRecordOrVoid(line, authority)
            ? () => navigation.navigate('SettleUp', { fromId, toId })
            : explain
        }
        action={
          <IconButton
            icon="help-circle-outline"
            tone="accentText"
            label={question}
            onPress={explain}
          />
        }
      >
        <FigureRow
          label={`${does(fromId, 'owe')} ${object(toId)}`}
          amount={money(amountMinor)}
          tone={tone}
        />
      </Card>
      {isExplaining && (
        <Sheet title={question} onClose={() => setExplaining(false)}>
          <LineExplanation line={line} />
        </Sheet>
      )}
    </>
  );
}
