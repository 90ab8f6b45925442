import {
  describeWeight,
  foldText,
  listInWords,
  describeMethod,
  splitNameField,
  type NamedSplit,
  type SplitInput,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import * as z from 'zod';
import {
  useDeleteNamedSplit,
  useNamedSplits,
  useSaveNamedSplit,
} from '../../../api/expenses';
import {
  Card,
  confirm,
  FormSheet,
  IconButton,
  showToast,
  Text,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components';
import { Declined } from '../../../offline/writer';
import { useCostWords } from '../cost-words';

const NAME_FORM = z.object({ name: splitNameField });

function useSplitInWords(): (split: SplitInput) => string {
  const words = useCostWords();
  return ({ splitMethod, participants, weightDecimals }) => {
    const people = participants.map(({ userId, weight, shareMinor }) =>
      [
        words.name(userId),
        weight && describeWeight(weight, weightDecimals, words),
        shareMinor !== undefined && words.money(shareMinor),
      ]
        .filter(Boolean)
        .join(' '),
    );
    return `Split ${describeMethod({ splitMethod })}: ${listInWords(people)}`;
  };
}

interface NamedSplitsSheetProps {
  /** The one on the form; null while it is not sound. */
  split: SplitInput | null;
  onClose: () => void;
}

export function NamedSplitsSheet({
  split,
  onClose,
}: NamedSplitsSheetProps): ReactNode {
  const saved = useNamedSplits();
  const inWords = useSplitInWords();
  const save = useSaveNamedSplit();
  const remove = useDeleteNamedSplit();
  const form = useZodForm(NAME_FORM, { name: '' });
  const submission = useSubmit(
    form,
    async ({ name }) => {
      const known = saved.find(
        (other) => foldText(other.name) === foldText(name),
      );
      const isSure =
        !known ||
        (await confirm({
          title: `Replace “${known.name}”?`,
          message: 'Expenses that used it stay as they are.',
          confirmLabel: 'Replace',
        }));
      if (!split || !isSure) throw new Declined();
      return save.run({ ...split, name, id: known?.id });
    },
    ({ name }) => {
      onClose();
      showToast(`“${name}” saved for everyone in the flat`);
    },
  );

  async function askAndDelete({ id, name }: NamedSplit): Promise<void> {
    const isSure = await confirm({
      title: `Delete “${name}”?`,
      message: 'Expenses that used it stay as they are.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isSure && (await remove.attempt(id))) showToast(`“${name}” deleted`);
  }

  return (
    <FormSheet
      title="Named splits"
      submitLabel="Save this split"
      submitDisabled={!split}
      {...{ submission, onClose }}
    >
      {saved.map((named) => (
        <Card
          key={named.id}
          title={named.name}
          subtitle={inWords(named)}
          action={
            <IconButton
              icon="trash-can-outline"
              label={`Delete ${named.name}`}
              tone="muted"
              onPress={() => void askAndDelete(named)}
            />
          }
        />
      ))}
      {split ? (
        <TextField
          control={form.control}
          name="name"
          label="Name for the split on this form"
          placeholder="By room"
          hint={inWords(split)}
        />
      ) : (
        <Text tone="muted">
          Finish the split on the form, and you can give it a name here.
        </Text>
      )}
    </FormSheet>
  );
}
