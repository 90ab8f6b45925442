import {
  describeWeight,
  foldText,
  listInWords,
  msg,
  splitNameField,
  t,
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
  Select,
  showToast,
  Text,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components';
import { Declined } from '../../../offline/writer';
import { deleteAfterAsking } from '../../delete-after-asking';
import { useCostWords } from '../cost-words';

const NAME_FORM = z.object({ name: splitNameField });
const SPLIT_SENTENCES = {
  equal: msg('Split equally: {people}'),
  exact: msg('Split by exact amounts: {people}'),
  shares: msg('Split by shares: {people}'),
};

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
    return t(SPLIT_SENTENCES[splitMethod], { people: listInWords(people) });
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
          title: t('Replace “{name}”?', { name: known.name }),
          message: t('Expenses that used it stay as they are.'),
          confirmLabel: t('Replace'),
        }));
      if (!split || !isSure) throw new Declined();
      return save.run({ ...split, name, id: known?.id });
    },
    ({ name }) => {
      onClose();
      showToast(t('“{name}” saved for everyone in the flat', { name }));
    },
  );

  const askAndDelete = ({ id, name }: NamedSplit): Promise<boolean> =>
    deleteAfterAsking({
      name,
      consequence: t('Expenses that used it stay as they are.'),
      remove: () => remove.attempt(id),
    });

  const usable = saved.filter(({ splitMethod }) => splitMethod !== 'exact');
  const usual = saved.find(({ isDefault }) => isDefault);
  function chooseDefault(id: string): void {
    const changed = saved.find((named) => named.id === id) ?? usual;
    if (changed) void save.attempt({ id: changed.id, isDefault: id !== '' });
  }

  return (
    <FormSheet
      title={t('Named splits')}
      submitLabel={t('Save this split')}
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
              label={t('Delete {name}', { name: named.name })}
              tone="muted"
              onPress={() => void askAndDelete(named)}
            />
          }
        />
      ))}
      {usable.length > 0 && (
        <Select
          label={t('Default for new expenses')}
          options={[
            { value: '', label: t('Everyone equally') },
            ...usable.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={usual?.id ?? ''}
          onChange={chooseDefault}
        />
      )}
      {split ? (
        <TextField
          control={form.control}
          name="name"
          label={t('Name for the split on this form')}
          placeholder={t('Upstairs|an example of a name for a split')}
          hint={inWords(split)}
        />
      ) : (
        <Text tone="muted">
          {t(
            'Split it equally, exactly or by shares on the form, and you can give that a name here.',
          )}
        </Text>
      )}
    </FormSheet>
  );
}
