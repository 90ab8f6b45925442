import {
  addDays,
  MAX_POLL_OPTIONS,
  MIN_POLL_OPTIONS,
  newPollSchema,
  t,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useFlat, useToday } from '../../api/flat';
import { useCreatePoll } from '../../api/polls';
import {
  Button,
  ChoiceField,
  Column,
  dayAndTime,
  DayAndTimeField,
  dayAndTimeSchema,
  FormScreen,
  IconButton,
  SwitchRow,
  TextField,
  useSubmit,
  useZodForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';

const SUGGESTED_CLOSING_TIME = '20:00';

export function CreatePollScreen({
  navigation,
}: ScreenProps<'CreatePoll'>): ReactNode {
  const today = useToday();
  const form = useZodForm(
    newPollSchema.extend({
      closesAt: dayAndTimeSchema(useFlat().timeZone).nullable(),
    }),
    { question: '', options: ['', ''], multi: false, closesAt: null },
  );
  const { control, setValue, clearErrors } = form;
  const [options, closesAt] = useWatch({
    control,
    name: ['options', 'closesAt'],
  });
  const submission = useSubmit(form, useCreatePoll().run, ({ id }) =>
    navigation.replace('Poll', { pollId: id }),
  );

  function setOptions(texts: string[]): void {
    setValue('options', texts, { shouldDirty: true });
    clearErrors('options');
  }

  function setCloses(closes: boolean): void {
    const suggestion = dayAndTime(addDays(today, 1), SUGGESTED_CLOSING_TIME);
    setValue('closesAt', closes ? suggestion : null, { shouldDirty: true });
    clearErrors('closesAt');
  }

  return (
    <FormScreen submission={submission} submitLabel={t('Create poll')}>
      <TextField
        control={control}
        name="question"
        label={t('Question')}
        autoFocus
      />
      <Column>
        {options.map((_, index) => (
          <TextField
            key={index}
            control={control}
            name={`options.${index}`}
            label={t('Option {number}', { number: index + 1 })}
            autoFocus={index >= MIN_POLL_OPTIONS}
            right={
              options.length > MIN_POLL_OPTIONS && (
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('Remove option {number}', { number: index + 1 })}
                  onPress={() =>
                    setOptions(options.filter((_, kept) => kept !== index))
                  }
                />
              )
            }
          />
        ))}
        {options.length < MAX_POLL_OPTIONS && (
          <Button
            kind="tonal"
            icon="plus"
            label={t('Add option')}
            onPress={() => setOptions([...options, ''])}
          />
        )}
      </Column>
      <ChoiceField
        control={control}
        name="multi"
        label={t('Voting')}
        options={[
          { value: false, label: t('Single choice') },
          { value: true, label: t('Multiple choice') },
        ]}
      />
      <SwitchRow
        label={t('Close at a set time')}
        hint={t('Otherwise it stays open until you close it.')}
        value={closesAt !== null}
        onChange={setCloses}
      />
      {closesAt !== null && (
        <DayAndTimeField control={control} name="closesAt" />
      )}
    </FormScreen>
  );
}
