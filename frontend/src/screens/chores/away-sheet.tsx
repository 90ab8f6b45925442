import { absenceSchema, addDays, type Absence } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useSetAbsence } from '../../api/chores';
import { useToday } from '../../api/flat';
import {
  Button,
  DayField,
  FormSheet,
  showToast,
  Text,
  useSubmit,
  useZodForm,
} from '../../components';

interface AwaySheetProps {
  absence: Absence | null;
  onClose: () => void;
}

export function AwaySheet({ absence, onClose }: AwaySheetProps): ReactNode {
  const today = useToday();
  const save = useSetAbsence();
  const end = useSetAbsence();
  const form = useZodForm(
    absenceSchema,
    absence ?? { from: today, to: addDays(today, 6) },
  );
  const submission = useSubmit(form, save.run, onClose);

  async function comeBack(): Promise<void> {
    if (!(await end.attempt(null))) return;
    onClose();
    showToast('You’re back in the rota');
  }

  return (
    <FormSheet title="Away" submission={submission} onClose={onClose}>
      <Text tone="muted">
        Your turns on these days pass to the next person who is home. Chores
        that are yours alone wait for you.
      </Text>
      <DayField control={form.control} name="from" label="First day" />
      <DayField control={form.control} name="to" label="Last day" min={today} />
      {absence && (
        <Button
          kind="tonal"
          label={absence.from > today ? 'I’m not going' : 'I’m back'}
          loading={end.isPending}
          onPress={() => void comeBack()}
        />
      )}
    </FormSheet>
  );
}
