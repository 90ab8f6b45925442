import {
  firstChosenDay,
  rotatingChores,
  rotationLike,
  type Chore,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useNameOf, useSection } from '../../../api/flat';
import { Button, NumberField, Select } from '../../../components';
import { WeekdayPicker } from '../../schedule/weekday-picker';
import { INTERVAL_LABELS } from '../../wording';
import { summariseRotation } from '../wording';
import { setValues, type ChoreForm } from './chore-form';

interface MoreFieldsProps {
  form: ChoreForm;
  chore: Chore | undefined;
}

function WeekdaysField({ form }: { form: ChoreForm }): ReactNode {
  const chosen = useWatch({ control: form.control, name: 'weekdays' });
  // Measured from the day that was there, so that trying weekdays does not walk the date forward.
  const [lastSnap, setLastSnap] = useState({ from: '', to: '' });

  function choose(weekdays: number[]): void {
    const shown = form.getValues('dueDay');
    const from = shown === lastSnap.to ? lastSnap.from : shown;
    const dueDay = from && firstChosenDay(from, weekdays);
    setLastSnap({ from, to: dueDay });
    setValues(form, { weekdays, dueDay });
  }

  return (
    <WeekdayPicker
      chosen={chosen}
      hint="Each day is one turn."
      onChange={choose}
    />
  );
}

function RotationFields({ form, chore }: MoreFieldsProps): ReactNode {
  const nameOf = useNameOf();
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
    const { frequency, interval, weekdays, dueDay } = model;
    const { rotation: order, assigneeId } = rotationLike(model);
    setValues(form, {
      frequency: frequency === 'needed' ? 'once' : frequency,
      interval,
      weekdays,
      dueDay,
      rotation: order,
      starterId: assigneeId,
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

export function MoreFields({ form, chore }: MoreFieldsProps): ReactNode {
  const { control } = form;
  const [frequency, assignment] = useWatch({
    control,
    name: ['frequency', 'assignment'],
  });
  const { errors } = useFormState({ control, name: 'interval' });
  const [isOpen, setOpen] = useState(
    !!chore && (chore.interval > 1 || chore.weekdays.length > 0),
  );
  const hasError = errors.interval !== undefined;
  if (frequency === 'once' && assignment !== 'rotation' && !hasError) {
    return null;
  }
  if (!isOpen && !hasError) {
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
      {(frequency !== 'once' || hasError) && (
        <NumberField
          control={control}
          name="interval"
          label={INTERVAL_LABELS[frequency === 'once' ? 'weekly' : frequency]}
        />
      )}
      {frequency === 'weekly' && <WeekdaysField form={form} />}
      {assignment === 'rotation' && (
        <RotationFields form={form} chore={chore} />
      )}
    </>
  );
}
