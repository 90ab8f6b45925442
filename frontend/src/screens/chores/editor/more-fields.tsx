import { LAST_DAY_OF_MONTH, rotatingChores, type Chore } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useNameOf, useSection, useToday } from '../../../api/flat';
import { Button, ChoiceField, Select } from '../../../components';
import { ScheduleDetails } from '../../schedule/schedule-details';
import { summariseRotation } from '../wording';
import {
  setValues,
  timingValues,
  type ChoreForm,
  type ChoreValues,
} from './chore-form';

const REPEAT_OPTIONS = [
  { value: 'due', label: 'The due day' },
  { value: 'done', label: 'The day done' },
];
const PASSING_OPTIONS = [
  { value: 'turn', label: 'Turn' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

interface MoreFieldsProps {
  form: ChoreForm;
  chore: Chore | undefined;
}

function RepeatFields({ form }: { form: ChoreForm }): ReactNode {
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
          label="Count the next turn from"
          options={REPEAT_OPTIONS}
        />
      )}
      {values.assignment === 'rotation' && (
        <ChoiceField
          control={control}
          name="passesOn"
          label="Pass it on each"
          options={PASSING_OPTIONS}
        />
      )}
    </>
  );
}

function RotationFields({ form, chore }: MoreFieldsProps): ReactNode {
  const nameOf = useNameOf();
  const today = useToday();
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
      starterId: model.ownerId,
      sameRotationAs: model.id,
    });
  }

  return (
    <>
      <Select
        label={chore ? 'Whose turn it is' : 'Who starts'}
        options={rotation.map((userId) => ({
          value: userId,
          label: nameOf(userId),
        }))}
        value={starterId ?? chore?.assigneeId ?? rotation[0]}
        disabled={isLinked && !keepsLink}
        onChange={(userId) => setValues(form, { starterId: userId })}
      />
      {models.length > 0 && (
        <Select
          label="Same rotation as"
          hint="For chores that go round together."
          options={[
            { value: null, label: 'No other chore' },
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

function isRefined(chore: Chore): boolean {
  return (
    chore.interval > 1 ||
    chore.weekdays.length > 0 ||
    chore.dayOfMonth === LAST_DAY_OF_MONTH ||
    chore.repeatFrom !== 'due' ||
    chore.passesOn !== 'turn'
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
        label="More"
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <>
      {repeats && <RepeatFields form={form} />}
      {assignment === 'rotation' && (
        <RotationFields form={form} chore={chore} />
      )}
    </>
  );
}
