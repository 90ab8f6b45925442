import { formatSpan, spanAfter, t, type CostPeriod } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../api/flat';
import { Card, Column, Sheet } from '../../../components';

interface PeriodQuestionProps {
  /** Of the expense that is being copied. */
  period: CostPeriod;
  onChoose: (period: CostPeriod | null) => void;
}

/** Asked once, as the copy opens. */
export function PeriodQuestion({
  period,
  onChoose,
}: PeriodQuestionProps): ReactNode {
  const today = useToday();
  const [isOpen, setOpen] = useState(true);
  if (!isOpen) return null;
  const next = { ...period, ...spanAfter(period) };
  function choose(chosen: CostPeriod | null): void {
    setOpen(false);
    onChoose(chosen);
  }
  return (
    <Sheet
      title={t('Which days is this one for?')}
      onClose={() => setOpen(false)}
    >
      <Column>
        <Card
          title={formatSpan(next, today)}
          subtitle={t('The next period')}
          onPress={() => choose(next)}
        />
        <Card
          title={formatSpan(period, today)}
          subtitle={t('The same days again')}
          onPress={() => choose(period)}
        />
        <Card title={t('No period')} onPress={() => choose(null)} />
      </Column>
    </Sheet>
  );
}
