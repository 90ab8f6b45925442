import { LIMITS, t } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, TextField } from '../../../components';
import type { ChoreForm } from './chore-form';

const styles = StyleSheet.create({
  lines: { minHeight: 96, paddingTop: 12, textAlignVertical: 'top' },
});

export function NotesFields({ form }: { form: ChoreForm }): ReactNode {
  const [isOpen, setOpen] = useState(() =>
    form.getValues(['notes', 'checklist']).some(Boolean),
  );
  if (!isOpen) {
    return (
      <Button
        kind="text"
        icon="format-list-checks"
        label={t('Notes or check-list')}
        onPress={() => setOpen(true)}
      />
    );
  }
  const lines = { control: form.control, multiline: true, style: styles.lines };
  return (
    <>
      <TextField
        {...lines}
        name="notes"
        label={t('Notes')}
        placeholder={t('The gloves are under the sink')}
      />
      <TextField
        {...lines}
        name="checklist"
        label={t('Check-list')}
        hint={t('One step on each line, up to {limit}.', {
          limit: LIMITS.checklistSteps,
        })}
      />
    </>
  );
}
