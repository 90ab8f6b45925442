import { t } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useFlat, useIsAdmin } from '../../../api/flat';
import { Button } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { DeadEnd } from '../../dead-end';
import { InviteCode } from '../../settings/invite-sheet';
import { useFirstEvening } from '../memory';
import { ChoresStep } from './chores-step';
import { PeopleStep } from './people-step';
import { RentStep } from './rent-step';
import { Step, type StepProps } from './step';

function InviteStep({ number, onNext }: StepProps): ReactNode {
  return (
    <Step
      number={number}
      title={t('{flat} is ready', { flat: useFlat().name })}
      subtitle={t(
        'Flatmates scan this or open the link, sign up and pick their name. Anyone who doesn’t still counts.',
      )}
      footer={<Button label={t('Done')} onPress={onNext} />}
    >
      <InviteCode withQr />
    </Step>
  );
}

const STEPS = [PeopleStep, ChoresStep, RentStep, InviteStep];

/** Each step saves as it ends, so leaving halfway loses nothing. */
export function FirstEveningScreen({
  navigation,
}: ScreenProps<'FirstEvening'>): ReactNode {
  const [, setProgress] = useFirstEvening();
  const [index, setIndex] = useState(0);
  const isAdmin = useIsAdmin();
  const Current = STEPS[index];
  if (!isAdmin || !Current) {
    return (
      <DeadEnd icon="lock-outline" hint={t('The admin sets the flat up.')} />
    );
  }

  function next(): void {
    setProgress(index < STEPS.length - 2 ? 'begun' : 'done');
    if (index < STEPS.length - 1) setIndex(index + 1);
    else navigation.goBack();
  }

  return <Current number={index + 1} onNext={next} />;
}
