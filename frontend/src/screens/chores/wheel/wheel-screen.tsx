import {
  createWheel,
  describeTiming,
  editWheel,
  newWheelSchema,
  nextTurnsOf,
  RuleError,
  suggestWheel,
  t,
  wheelMisfitOf,
  type Chore,
  type Household,
  type NewWheel,
  type Wheel,
} from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useHousehold } from '../../../api/chores';
import { useNameOf, useSection } from '../../../api/flat';
import {
  useCreateWheel,
  useDeleteWheel,
  useEditWheel,
} from '../../../api/wheels';
import {
  Button,
  CheckboxCard,
  Column,
  confirm,
  FieldGroup,
  FormScreen,
  Note,
  showToast,
  SwitchRow,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { DeadEnd } from '../../dead-end';
import { RotationOrder } from '../editor/rotation-order';
import { holderName } from '../wording';
import { WeeksTable } from './weeks-table';

const NAMED_TURNS = 4;
const FIRST_CHORES = 12;

/** What was changed in the form, on top of what others did to the wheel while it was open. */
function editOf(values: NewWheel, start: NewWheel, wheel: Wheel): NewWheel {
  const isKept = (id: string): boolean =>
    values.choreIds.includes(id) || !start.choreIds.includes(id);
  const added = values.choreIds.filter((id) => !start.choreIds.includes(id));
  return {
    choreIds: [...new Set([...wheel.choreIds.filter(isKept), ...added])],
    order:
      values.order?.join() === start.order?.join() ? wheel.order : values.order,
  };
}

/** The flat as saving would leave it, or why it would be refused. */
function outcomeOf(
  values: NewWheel,
  wheel: Wheel | undefined,
  chores: Chore[],
  household: Household,
): { chores: Chore[]; household: Household; refusal?: string } {
  if (values.order?.length === 0) return { chores, household };
  try {
    const after = wheel
      ? editWheel(wheel, values, chores, household)
      : createWheel('draft', values, chores, household);
    return {
      chores: after.chores,
      household: { ...household, wheels: after.wheels },
    };
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    return { chores, household, refusal: error.message };
  }
}

function TakeApartButton({ id }: { id: string }): ReactNode {
  const navigation = useAppNavigation();
  const write = useDeleteWheel();
  async function takeApart(): Promise<void> {
    const isMeant = await confirm({
      title: t('Take the wheel apart?'),
      message: t(
        'Each chore then goes round by itself, from whoever has it now.',
      ),
      confirmLabel: t('Take it apart'),
    });
    if (isMeant && (await write.attempt(id))) navigation.goBack();
  }
  return (
    <Button
      kind="text"
      label={t('Take the wheel apart')}
      loading={write.isPending}
      onPress={() => void takeApart()}
    />
  );
}

function WheelForm({ wheel }: { wheel: Wheel | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const household = useHousehold();
  const nameOf = useNameOf();
  const synced = useSection('chores');
  const chores = useMemo(
    () => synced.filter(({ status }) => status === 'pending'),
    [synced],
  );
  const [start] = useState((): NewWheel => {
    const { choreIds = [], order = null } =
      wheel ?? suggestWheel(chores, household) ?? {};
    return { choreIds, order };
  });
  const form = useZodForm(newWheelSchema, start);
  const { control } = form;
  const { field: chosen, fieldState: chosenState } = useController({
    control,
    name: 'choreIds',
  });
  const { field: people, fieldState: peopleState } = useController({
    control,
    name: 'order',
  });
  const [choreIds, order] = [chosen.value, people.value];
  const create = useCreateWheel();
  const edit = useEditWheel();
  const submission = useSubmit(
    form,
    (values) =>
      wheel
        ? edit.run({ id: wheel.id, ...editOf(values, start, wheel) })
        : create.run(values),
    () => {
      navigation.goBack();
      showToast(t('Wheel saved'));
    },
  );
  const after = useMemo(() => {
    const values = { choreIds, order };
    return outcomeOf(
      wheel ? editOf(values, start, wheel) : values,
      wheel,
      chores,
      household,
    );
  }, [choreIds, order, start, wheel, chores, household]);

  const [showsAll, setShowsAll] = useState(false);
  const concernedIds = new Set([...choreIds, ...(wheel?.choreIds ?? [])]);
  const isChosen = ({ id }: Chore): boolean => choreIds.includes(id);
  const isConcerned = ({ id }: Chore): boolean => concernedIds.has(id);
  const offered = after.chores.filter(
    (chore) =>
      isConcerned(chore) || (chore.wheelId === null && !wheelMisfitOf([chore])),
  );
  const shown = showsAll ? offered : offered.slice(0, FIRST_CHORES);
  const describeTurns = (chore: Chore): string =>
    nextTurnsOf(chore, after.household, NAMED_TURNS)
      .map(({ assigneeId }) => holderName({ ...chore, assigneeId }, nameOf))
      .join(' → ');
  const isRefused =
    !submission.isSubmitting && !submission.isSaved() && !submission.error;

  return (
    <FormScreen
      submission={submission}
      submitLabel={wheel ? undefined : t('Put these on a wheel')}
      summary={
        isRefused &&
        after.refusal !== undefined && <Note isError text={after.refusal} />
      }
    >
      <FieldGroup label={t('Chores for each person, week by week')}>
        <Column>
          <WeeksTable
            title={t('Before')}
            chores={chores.filter(isConcerned)}
            household={household}
          />
          <WeeksTable
            title={t('After')}
            chores={after.chores.filter(isConcerned)}
            household={after.household}
          />
        </Column>
      </FieldGroup>
      <FieldGroup label={t('On the wheel')} error={chosenState.error?.message}>
        <Column>
          {shown.map((chore) => (
            <CheckboxCard
              key={chore.id}
              dense
              title={chore.title}
              subtitle={
                (isChosen(chore) && describeTurns(chore)) ||
                describeTiming(chore)
              }
              checked={isChosen(chore)}
              onToggle={() =>
                chosen.onChange(
                  isChosen(chore)
                    ? choreIds.filter((id) => id !== chore.id)
                    : [...choreIds, chore.id],
                )
              }
            />
          ))}
          {shown.length < offered.length && (
            <Button
              kind="text"
              label={t('Show all {count}', { count: offered.length })}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Column>
      </FieldGroup>
      <SwitchRow
        label={t('Everyone who lives here')}
        hint={t('Follows moves in and out.')}
        value={!order}
        onChange={(isEveryone) =>
          people.onChange(isEveryone ? null : [...household.members.keys()])
        }
      />
      {order && (
        <FieldGroup
          label={t('Order|of people')}
          error={peopleState.error?.message}
        >
          <RotationOrder order={order} onChange={people.onChange} />
        </FieldGroup>
      )}
      {wheel && <TakeApartButton id={wheel.id} />}
    </FormScreen>
  );
}

export function WheelEditorScreen({
  route,
}: ScreenProps<'WheelEditor'>): ReactNode {
  const wheelId = route.params?.wheelId;
  const wheel = useHousehold().wheels.find(({ id }) => id === wheelId);
  if (wheelId !== undefined && !wheel) {
    return (
      <DeadEnd icon="ship-wheel" hint={t('This wheel is no longer here.')} />
    );
  }
  return <WheelForm wheel={wheel} />;
}
