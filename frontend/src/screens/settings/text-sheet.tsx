import { useMemo, type ReactNode } from 'react';
import * as z from 'zod';
import { FormSheet, TextField, useSubmit, useZodForm } from '../../components';

interface TextSheetProps {
  title: string;
  label: string;
  hint?: string;
  value: string;
  /** The field's schema in the API's contract. */
  rule: z.ZodString;
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Changes one line of text, such as a name. */
export function TextSheet({
  title,
  value,
  rule,
  onSave,
  onClose,
  ...field
}: TextSheetProps): ReactNode {
  const schema = useMemo(() => z.object({ text: rule }), [rule]);
  const form = useZodForm(schema, { text: value });
  const submission = useSubmit(
    form,
    async ({ text }) =>
      text !== form.formState.defaultValues?.text && onSave(text),
    onClose,
  );
  return (
    <FormSheet title={title} submission={submission} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        {...field}
        autoFocus
        autoCorrect={false}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
