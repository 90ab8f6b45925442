import { formatDay, MAX_CHORE_XP, t, type Chore } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import {
  useCreateChore,
  useEditChore,
  useHousehold,
} from '../../../api/chores';
import { useMyId, useNameOf, useSnapshot } from '../../../api/flat';
import {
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
import { NotesFields } from './notes-fields';
import { Preview } from './preview';
import { StarterSuggestion } from './starter-suggestion';
import { WhenFields } from './when-fields';
import { WhoFields } from './who-fields';

function Editor({ chore }: { chore: Chore | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const nameOf = useNameOf();
  const household = useHousehold();
  const myId = useMyId();
  const [start] = useState(() => startingValues(chore, household, myId));
  const create = useCreateChore();
  const edit = useEditChore();
  const form = useZodForm(choreFormSchema, start);
  const { control } = form;
  const submission = useSubmit(
    form,
    (values) =>
      chore
        ? edit.run({
            id: chore.id,
            ...editOf(values, start, chore, household.wheels),
          })
        : create.run(newChoreOf(values, household.wheels)),
    (saved) => {
      navigation.goBack();
      const { title, dueDay, pause } = saved;
      const name = holderName(saved, nameOf);
      if (pause) return showToast(t('“{title}” saved', { title }));
      showToast(
        dueDay
          ? t('“{title}” saved: {name}, {day}', {
              title,
              name,
              day: formatDay(dueDay, household.today),
            })
          : t('“{title}” saved: {name}, when needed', { title, name }),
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
        label={t('Title')}
        placeholder={t('Take out the bins')}
        autoFocus={!chore}
      />
      <NumberField
        control={control}
        name="xpValue"
        label={t('XP')}
        hint={t('Effort, 1–{most}', { most: MAX_CHORE_XP })}
      />
      <WhenFields form={form} />
      <WhoFields form={form} chore={chore} />
      <MoreFields form={form} chore={chore} />
      <NotesFields form={form} />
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
    return <DeadEnd icon="broom" hint={t('This chore is no longer here.')} />;
  }
  return <Editor chore={chore} />;
}
