import { t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useUnloadGuard } from '../../platform/unload-guard';
import { Button } from '../button';
import { Screen } from '../screen';
import { Sheet } from '../sheet';
import { Note } from '../states';
import { mayDiscard, useDiscardGuard } from './discard-guard';
import type { Submission } from './use-submit';

interface SubmitProps {
  submission: Submission;
  submitLabel?: string;
  submitDisabled?: boolean;
}

/** The main button, under any failure that belongs to no field. */
export function SubmitButton({
  submission: { submit, isSubmitting, error, canRetry },
  submitLabel = t('Save'),
  submitDisabled,
}: SubmitProps): ReactNode {
  return (
    <>
      {error !== undefined && <Note isError text={error} />}
      <Button
        label={canRetry ? t('Try again') : submitLabel}
        loading={isSubmitting}
        disabled={submitDisabled}
        onPress={submit}
      />
    </>
  );
}

interface FormScreenProps extends SubmitProps {
  /** Stays in view above the button: "1.00 left". */
  summary?: ReactNode;
  children: ReactNode;
}

/** Scrolling fields over a fixed button. It asks before typed text is thrown away. */
export function FormScreen({
  summary,
  children,
  ...submit
}: FormScreenProps): ReactNode {
  useDiscardGuard(submit.submission);
  const footer = (
    <>
      {summary}
      <SubmitButton {...submit} />
    </>
  );
  return (
    <Screen roomy footer={footer}>
      {children}
    </Screen>
  );
}

interface FormSheetProps extends SubmitProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short edit, open while it is mounted. It asks before typed text is thrown away. */
export function FormSheet({
  title,
  onClose,
  children,
  ...submit
}: FormSheetProps): ReactNode {
  useUnloadGuard(submit.submission.isDirty);
  async function close(): Promise<void> {
    if (await mayDiscard(submit.submission)) onClose();
  }
  return (
    <Sheet title={title} onClose={() => void close()}>
      {children}
      <SubmitButton {...submit} />
    </Sheet>
  );
}
