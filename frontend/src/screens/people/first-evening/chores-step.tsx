import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { Button, Column } from '../../../components';
import { useStarterChores } from '../../chores/starter-chores';
import { Step, type StepProps } from './step';

export function ChoresStep({ number, onNext }: StepProps): ReactNode {
  const { cards, button } = useStarterChores(onNext);
  return (
    <Step
      number={number}
      title={t('Share out the chores')}
      subtitle={t(
        'Each goes round everyone, once a week, starting so that the work is even. Change them any time.',
      )}
      footer={
        button ?? <Button kind="tonal" label={t('Skip')} onPress={onNext} />
      }
    >
      <Column>{cards}</Column>
    </Step>
  );
}
