import { msg, rotatingChores, t, type Chore } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useNameOf, useSection, useToday } from '../../../api/flat';
import { Button, ChoiceField, Select } from '../../../components';
import { ScheduleDetails } from '../../schedule/schedule-details';
import { summariseRotation } from '../wording';
import {
  isRefined,
  setValues,
  timingValues,
  type ChoreForm,
  type ChoreValues,
} from './chore-form';
import { useWheelChoice } from './use-wheel-choice';
import { OWN_ORDER } from './wheel-choice';
import { inWords } from '../../schedule/options';

const REPEAT_OPTIONS = [
  { value: 'due', label: msg('The due day') },
  { value: 'done', label: msg('The day done') },
];
const PASSING_OPTIONS = [
  { value: 'turn', label: msg('Turn') },
  { value: 'week', label: msg('Week') },
  { value: 'month', label: msg('Month') },
];

interface MoreFieldsProps {
  form: ChoreForm;
  chore: Chore | undefined;
}

function RepeatFields({ form, chore }: MoreFieldsProps): ReactNode {
  const { wheelId } = useWheelChoice(form, chore);
  const { control } = form;
  const values = useWatch({
    control,
    compute: ({ title, notes, checklist, ...rest }: ChoreValues) => rest,
  });
  const { errors } = useFormState({ control, name: 'interval' });
  const hasChosenDays =
    values.frequency === 'monthly'
      ? values.weeksOfMonth.length > 0 || values.dayOfMonth !== null
      : values.frequency === 'weekly' && values.weekdays.length > 0;
  return (
    <>
      <ScheduleDetails
        value={values}
        intervalError={errors.interval?.message}
        onChange={({ frequency, ...changes }) =>
          // Chosen days are counted by the calendar.
          setValues(form, {
            ...changes,
            ...(!('interval' in changes) && { repeatFrom: 'due' }),
          })
        }
      />
      {(!hasChosenDays || values.repeatFrom === 'done') && (
        <ChoiceField
          control={control}
          name="repeatFrom"
          label={t('Count the next turn from')}
          options={inWords(REPEAT_OPTIONS)}
        />
      )}
      {values.assignment === 'rotation' && wheelId === null && (
        <ChoiceField
          control={control}
          name="passesOn"
          label={t('Pass it on each')}
          options={inWords(PASSING_OPTIONS)}
        />
      )}
    </>
  );
}

function RotationFields({ form, chore }: MoreFieldsProps): ReactNode {
  const nameOf = useNameOf();
  const today = useToday();
  const { wheelId } = useWheelChoice(form, chore);
  const [rotation, starterId, sameRotationAs] = useWatch({
    control: form.control,
    name: ['rotation', 'starterId', 'sameRotationAs'],
  });
  const models = rotatingChores(useSection('chores')).filter(
    ({ id }) => id !== chore?.id,
  );
  const isLinked = sameRotationAs !== null;
  const keepsLink = sameRotationAs === chore?.id;
  const companion = models.find(
    ({ sharedRotationId }) => sharedRotationId === chore?.sharedRotationId,
  );

  function follow(modelId: string | null): void {
    const model = models.find(({ id }) => id === modelId);
    if (model === undefined) return setValues(form, { sameRotationAs: null });
    setValues(form, {
      ...timingValues(model, today),
      rotation: model.rotation,
      wheelChoice: model.wheelId ?? OWN_ORDER,
      starterId: model.ownerId,
      sameRotationAs: model.id,
    });
  }

  return (
    <>
      {wheelId === null && (
        <Select
          label={chore ? t('Whose turn it is') : t('Who starts')}
          options={rotation.map((userId) => ({
            value: userId,
            label: nameOf(userId),
          }))}
          value={starterId ?? chore?.assigneeId ?? rotation[0]}
          disabled={isLinked && !keepsLink}
          onChange={(userId) => setValues(form, { starterId: userId })}
        />
      )}
      {models.length > 0 && (
        <Select
          label={t('Same rotation as')}
          hint={t('For chores that go round together.')}
          options={[
            { value: null, label: t('No other chore') },
            ...models.map((model) => ({
              value: model.id,
              label: model.title,
              detail: summariseRotation(model),
            })),
          ]}
          value={keepsLink ? (companion?.id ?? null) : sameRotationAs}
          onChange={follow}
        />
      )}
    </>
  );
}

export function MoreFields({ form, chore }: MoreFieldsProps): ReactNode {
  const [frequency, isWhenNeeded, assignment] = useWatch({
    control: form.control,
    name: ['frequency', 'isWhenNeeded', 'assignment'],
  });
  const [isOpen, setOpen] = useState(!!chore && isRefined(chore));
  const repeats = frequency !== 'once' && !isWhenNeeded;
  if (!repeats && assignment !== 'rotation') return null;
  if (!isOpen) {
    return (
      <Button
        kind="text"
        icon="chevron-down"
        label={t('More')}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <>
      {repeats && <RepeatFields form={form} chore={chore} />}
      {assignment === 'rotation' && (
        <RotationFields form={form} chore={chore} />
      )}
    </>
  );
}
