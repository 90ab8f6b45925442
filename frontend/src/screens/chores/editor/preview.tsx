import { describeSchedule, suggestStarter, type Chore } from '@flatmate/core';
import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useHousehold } from '../../../api/chores';
import { useNameOf, useSection, useToday } from '../../../api/flat';
import { Button, Panel, Text } from '../../../components';
import { NextTurns } from '../next-turns';
import {
  draftOf,
  setValues,
  type ChoreForm,
  type ChoreValues,
} from './chore-form';

interface PreviewProps {
  form: ChoreForm;
  start: ChoreValues;
  chore: Chore | undefined;
}

/** The schedule in words and the next turns, as saving would leave them. */
export function Preview({ form, start, chore }: PreviewProps): ReactNode {
  const chores = useSection('chores');
  const household = useHousehold();
  const today = useToday();
  const nameOf = useNameOf();
  // Without the title, so that typing it does not weigh the whole rota again at each key.
  const values = useWatch({
    control: form.control,
    compute: (all: ChoreValues) => ({ ...all, title: '' }),
  });
  const draft = useMemo(
    () => draftOf(values, start, chore, household),
    [values, start, chore, household],
  );
  const maySuggest = !chore && values.sameRotationAs === null;
  const starterId = useMemo(
    () =>
      maySuggest && draft?.assignment === 'rotation'
        ? suggestStarter(draft, chores, household, today)
        : null,
    [maySuggest, draft, chores, household, today],
  );
  if (draft === null) return null;
  return (
    <Panel
      title={describeSchedule(draft)}
      subtitle={draft.frequency === 'once' ? undefined : 'The next five turns'}
    >
      <NextTurns chore={draft} />
      {starterId !== null && starterId !== draft.assigneeId && (
        <>
          <Text tone="muted">
            The weeks ahead are more even if {nameOf(starterId)} starts.
          </Text>
          <Button
            kind="tonal"
            label={`Start with ${nameOf(starterId)}`}
            onPress={() => setValues(form, { starterId })}
          />
        </>
      )}
    </Panel>
  );
}
