import { t, type Chore } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useQueue } from '../../api/queue';
import { useRow } from '../../api/rows';
import { Card, CheckboxCard, Panel, Text } from '../../components';

/** What the sheet on the fridge used to say. */
export function ChecklistPanel({ chore }: { chore: Chore }): ReactNode {
  const { id: choreId, turn, notes, checklist, status } = chore;
  const row = useRow('chores', choreId);
  const { checkedSteps } = row?.turn === turn ? row : chore;
  const { enqueue } = useQueue();
  if (notes === '' && checklist.length === 0) return null;
  return (
    <Panel
      title={checklist.length > 0 ? t('Check-list') : t('Notes')}
      subtitle={
        checklist.length > 0 && status === 'pending'
          ? t('{done} of {count} done this turn', {
              done: checkedSteps.length,
              count: checklist.length,
            })
          : undefined
      }
    >
      {notes !== '' && (
        <Card>
          <Text selectable>{notes}</Text>
        </Card>
      )}
      {checklist.map((text, step) => {
        const checked = checkedSteps.includes(step);
        return (
          <CheckboxCard
            key={step}
            dense
            title={text}
            checked={checked}
            struck={checked}
            disabled={status !== 'pending'}
            onToggle={() =>
              void enqueue('tickStep', {
                choreId,
                turn,
                step,
                text,
                checked: !checked,
              })
            }
          />
        );
      })}
    </Panel>
  );
}
