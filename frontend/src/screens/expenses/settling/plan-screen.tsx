import { linesOf, sideOf, t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useMyId, useSection } from '../../../api/flat';
import { EmptyState, Panel, Screen } from '../../../components';
import { ResplitPrompt } from '../resplit/resplit-prompt';
import { PlanLines } from './plan-lines';

export function PaymentPlanScreen(): ReactNode {
  const { plan, couples, resplits } = useSection('ledger');
  const myId = useMyId();
  const [mySideId] = sideOf(myId, couples);
  const groups = [
    { title: t('Yours|payments'), lines: linesOf(plan, myId, couples) },
    {
      title: t('Between the others'),
      lines: plan.filter(
        ({ fromId, toId }) => fromId !== mySideId && toId !== mySideId,
      ),
    },
  ];
  return (
    <Screen>
      <ResplitPrompt />
      {plan.length === 0 && (
        <EmptyState
          icon="check-circle-outline"
          hint={
            resplits
              ? t('Everyone is even for now.')
              : t('Everyone is settled up.')
          }
        />
      )}
      {groups
        .filter(({ lines }) => lines.length > 0)
        .map(({ lines, title }) => (
          <Panel key={title} title={title}>
            <PlanLines lines={lines} />
          </Panel>
        ))}
    </Screen>
  );
}
