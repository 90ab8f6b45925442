import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components';
import type { CostDraft } from './cost-draft';

const styles = StyleSheet.create({
  lines: { minHeight: 88, textAlignVertical: 'top' },
});

/** Emptying it removes the note. */
export function NotePart({
  form,
}: {
  form: UseFormReturn<CostDraft>;
}): ReactNode {
  return (
    <TextField
      multiline
      control={form.control}
      name="note"
      label={t('Note')}
      autoFocus={!form.getValues('note')}
      style={styles.lines}
    />
  );
}
