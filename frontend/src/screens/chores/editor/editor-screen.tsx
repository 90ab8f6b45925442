import { formatDay, MAX_CHORE_XP, type Chore } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import {
  useCreateChore,
  useEditChore,
  useHousehold,
} from '../../../api/chores';
import { useMyId, useNameOf, useSnapshot, useToday } from '../../../api/flat';
import {
  ChoiceField,
  DayField,
  FormScreen,
  NumberField,
  showToast,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { DeadEnd } from '../../dead-end';
import { holderName } from '../wording';
import {
  choreFormSchema,
  editOf,
  newChoreOf,
  startingValues,
} from './chore-form';
import { MoreFields } from './more-fields';
import { Preview } from './preview';
import { StarterSuggestion } from './starter-suggestion';
import { WhoFields } from './who-fields';

const FREQUENCY_OPTIONS = [
  { value: 'once', label: 'Once' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
];

function Editor({ chore }: { chore: Chore | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const nameOf = useNameOf();
  const context = {
    household: useHousehold(),
    today: useToday(),
    myId: useMyId(),
  };
  const [start] = useState(() => startingValues(chore, context));
  const create = useCreateChore();
  const edit = useEditChore();
  const form = useZodForm(choreFormSchema, start);
  const { control } = form;
  const submission = useSubmit(
    form,
    (values) =>
      chore
        ? edit.run({ id: chore.id, ...editOf(values, start) })
        : create.run(newChoreOf(values)),
    (saved) => {
      navigation.goBack();
      showToast(
        `“${saved.title}” saved: ${holderName(saved, nameOf)}, ${formatDay(saved.dueDay, context.today)}`,
      );
    },
  );
  return (
    <FormScreen
      submission={submission}
      summary={!chore && <StarterSuggestion form={form} start={start} />}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Take out the bins"
        autoFocus={!chore}
      />
      <NumberField
        control={control}
        name="xpValue"
        label="XP"
        hint={`From 1 to ${MAX_CHORE_XP}: how much work it is.`}
      />
      <ChoiceField
        control={control}
        name="frequency"
        label="How often"
        options={FREQUENCY_OPTIONS}
      />
      <DayField control={control} name="dueDay" label="Due date" />
      <WhoFields form={form} chore={chore} />
      <MoreFields form={form} chore={chore} />
      <Preview form={form} start={start} chore={chore} />
    </FormScreen>
  );
}

export function ChoreEditorScreen({
  route,
}: ScreenProps<'ChoreEditor'>): ReactNode {
  const choreId = route.params?.choreId;
  const current = useSnapshot(
    ({ chores }) => chores.find(({ id }) => id === choreId) ?? null,
  );
  // If someone deletes the chore meanwhile, what was typed stays and saving says why it cannot.
  const [atOpening] = useState(current);
  const chore = current ?? atOpening ?? undefined;
  if (choreId !== undefined && chore === undefined) {
    return <DeadEnd icon="broom" hint="This chore is no longer here." />;
  }
  return <Editor chore={chore} />;
}
