import { countOf, linesOf } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useMyId, useSection } from '../../../api/flat';
import { EmptyState, Note, Panel, Screen } from '../../../components';
import { PlanLines } from './plan-lines';

export function PaymentPlanScreen(): ReactNode {
  const { plan } = useSection('ledger');
  const mine = linesOf(plan, useMyId());
  const groups = [
    { title: 'Yours', subtitle: 'Tap one to record it', lines: mine },
    {
      title: 'Between the others',
      lines: plan.filter((line) => !mine.includes(line)),
    },
  ];
  return (
    <Screen>
      {plan.length === 0 ? (
        <EmptyState
          icon="check-circle-outline"
          hint="Everyone is settled up."
        />
      ) : (
        <Note
          text={`${countOf(plan.length, 'payment')} will settle the whole flat. Paying one, wholly or in part, leaves the others as they are.`}
        />
      )}
      {groups
        .filter(({ lines }) => lines.length > 0)
        .map(({ lines, ...heading }) => (
          <Panel key={heading.title} {...heading}>
            <PlanLines lines={lines} />
          </Panel>
        ))}
    </Screen>
  );
}
