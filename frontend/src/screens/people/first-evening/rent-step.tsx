import { addMonths, dayField, listInWords } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useSaveBill } from '../../../api/bills';
import { useMyId, useSection, useToday } from '../../../api/flat';
import { useMoney } from '../../../api/money';
import {
  Button,
  DayField,
  MemberField,
  Note,
  SubmitButton,
  useSubmit,
  useZodForm,
} from '../../../components';
import { AmountField } from '../../expenses/form/amount-field';
import { amountText } from '../../expenses/form/cost-form';
import { Step, type StepProps } from './step';

export function RentStep({ number, onNext }: StepProps): ReactNode {
  const today = useToday();
  const { format } = useMoney();
  const bills = useSection('bills');
  const saving = useSaveBill();
  const form = useZodForm(
    z.object({
      amount: amountText(format),
      payerId: z.string(),
      dueDay: dayField,
    }),
    { amount: '', payerId: useMyId(), dueDay: addMonths(today, 1, 1) },
  );
  const { control } = form;
  const [amount, dueDay] = useWatch({ control, name: ['amount', 'dueDay'] });
  const submission = useSubmit(
    form,
    ({ amount: amountMinor, ...rest }) =>
      saving.run({
        ...rest,
        description: 'Rent',
        amountMinor,
        everyone: true,
        covers: { side: 'after', count: 'lived' },
        frequency: 'monthly',
      }),
    onNext,
  );
  const existing = bills.map(({ description }) => `“${description}”`);

  return (
    <Step
      number={number}
      title="Split the rent"
      subtitle="It is added every month, shared equally by everyone who lives here. If rooms differ, change the split under Recurring bills."
      footer={
        amount === '' ? (
          <Button kind="tonal" label="Skip" onPress={onNext} />
        ) : (
          <SubmitButton submission={submission} submitLabel="Add the rent" />
        )
      }
    >
      {existing.length > 0 && !saving.isPending && (
        <Note text={`The flat already has ${listInWords(existing)}.`} />
      )}
      <AmountField control={control} name="amount" />
      <MemberField
        control={control}
        name="payerId"
        label="Who pays the landlord"
      />
      <DayField
        control={control}
        name="dueDay"
        label="Next due"
        hint={
          dueDay !== '' && dueDay <= today
            ? 'Every month due by today is added at once.'
            : undefined
        }
      />
    </Step>
  );
}
