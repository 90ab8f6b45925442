import { sayFlaw } from '@flatmate/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, useRef, useState } from 'react';
import {
  createFormControl,
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { fieldOf, messageOf } from '../../offline/failure';
import { Declined } from '../../offline/writer';
import { failedWith, wentUnanswered } from '../../offline/transport';
import { revealFirstError } from './first-error';

/** A schema's errors are flaws, nested as the form's fields are. */
function putIntoWords(errors: object): void {
  for (const [key, value] of Object.entries(errors)) {
    if (key === 'message' && typeof value === 'string') {
      Object.assign(errors, { message: sayFlaw(value) });
    } else if (key !== 'ref' && value instanceof Object) {
      putIntoWords(value);
    }
  }
}

/** Not `useForm`, which draws the whole form a second time as it opens. */
export function useZodForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  const latestSchema = useRef(schema);
  useLayoutEffect(() => void (latestSchema.current = schema));
  const [form] = useState(() =>
    createFormControl<Values, unknown, Output>({
      async resolver(...input) {
        const result = await zodResolver(latestSchema.current)(...input);
        putIntoWords(result.errors);
        return result;
      },
      defaultValues,
    }),
  );
  // A subscriber is what tells the form that it is on screen.
  useLayoutEffect(() => form.subscribe({ callback() {} }), [form]);
  return Object.assign(form, {
    formState: useFormState({ control: form.control }),
  });
}

export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  error: string | undefined;
  /** The last try got no answer, so the button says "Try again". */
  canRetry: boolean;
  isUnreachable: boolean;
  clearError: () => void;
  isDirty: boolean;
  /** Then the screen may close without asking. */
  isSaved: () => boolean;
}

/** Validates, saves once, and puts a refusal at the field that it names. What was typed stays. */
export function useSubmit<Values extends FieldValues, Output, Answer>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<Answer>,
  onSaved?: (answer: Answer) => void,
): Submission {
  const [failure, setFailure] = useState<unknown>();
  const isBusy = useRef(false);
  const isSaved = useRef(false);
  const { isSubmitting, isDirty } = form.formState;

  function report(error: unknown): void {
    if (error instanceof Declined) return;
    const field = fieldOf(error) as FieldPath<Values> | undefined;
    // Only a mounted field has somewhere to show its error.
    if (field !== undefined && form.control._names.mount.has(field)) {
      form.setError(
        field,
        { message: messageOf(error) },
        { shouldFocus: true },
      );
    } else {
      setFailure(error);
    }
  }

  async function submit(): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setFailure(undefined);
    await form.handleSubmit(async (values) => {
      try {
        const answer = await save(values);
        isSaved.current = true;
        onSaved?.(answer);
      } catch (error) {
        report(error);
      }
    })();
    isBusy.current = false;
    revealFirstError();
  }

  return {
    submit: () => void submit(),
    isSubmitting,
    error: failure === undefined ? undefined : messageOf(failure),
    canRetry: wentUnanswered(failure),
    isUnreachable: failedWith(failure, 'unreachable'),
    clearError: () => setFailure(undefined),
    isDirty,
    isSaved: () => isSaved.current,
  };
}
