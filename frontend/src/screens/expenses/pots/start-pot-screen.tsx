import {
  dayField,
  mayRecordPayment,
  potNameField,
  residentsOf,
  t,
  type MoneyFormat,
} from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import * as z from 'zod';
import { useActiveMembers, useToday } from '../../../api/flat';
import { useStartPot } from '../../../api/pots';
import {
  DayField,
  FormScreen,
  listedName,
  Text,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { AmountField } from '../form/amount-field';
import { optionalAmountText } from '../form/cost-form';
import { useAuthority, useWording } from '../wording';

/** Stands for the id that the pot will have. */
const NEW_POT = 'newPot';

function potFormSchema(format: MoneyFormat) {
  const optionalAmount = optionalAmountText(format);
  return z.object({
    name: potNameField,
    date: dayField,
    each: optionalAmount,
    amounts: z.record(z.string(), optionalAmount),
  });
}

/** A kitty starts with the same from each, and a deposit with everyone's own amount. */
export function StartPotScreen({
  route,
  navigation,
}: ScreenProps<'StartPot'>): ReactNode {
  const isDeposit = route.params?.kind === 'deposit';
  const { myId, format, nameOf } = useWording();
  const authority = useAuthority();
  const today = useToday();
  const [members] = useState(useActiveMembers());
  const payerIds = members
    .map(({ userId }) => userId)
    .filter((fromId) =>
      mayRecordPayment(
        { fromId, toId: NEW_POT, potId: NEW_POT },
        authority,
        members,
      ),
    );
  const isForAll = payerIds.length === members.length;
  const evenPayerIds = isForAll
    ? residentsOf({ date: today }, members)
    : [myId];

  const form = useZodForm(
    useMemo(() => potFormSchema(format), [format]),
    {
      name: isDeposit
        ? t('Deposit|for a rented home')
        : t('Kitty|money that a flat shops from'),
      date: today,
      each: '',
      amounts: Object.fromEntries(payerIds.map((userId) => [userId, ''])),
    },
  );
  const { control } = form;
  const starting = useStartPot();
  const submission = useSubmit(
    form,
    ({ name, date, each, amounts }) => {
      const paidIn = (isDeposit ? payerIds : evenPayerIds).flatMap((userId) => {
        const amountMinor = amounts[userId] ?? each;
        return amountMinor ? [{ userId, amountMinor }] : [];
      });
      return starting.run({ name, date, paidIn });
    },
    ({ id }) => navigation.replace('Pot', { potId: id }),
  );

  return (
    <FormScreen submission={submission} submitLabel={t('Start|a pot')}>
      <TextField control={control} name="name" label={t('Name')} />
      {isDeposit ? (
        <>
          {payerIds.map((userId) => (
            <AmountField
              key={userId}
              control={control}
              name={`amounts.${userId}`}
              label={listedName(nameOf(userId), userId === myId)}
            />
          ))}
          <DayField control={control} name="date" label={t('Date')} />
        </>
      ) : (
        <AmountField
          control={control}
          name="each"
          label={isForAll ? t('Each has paid in') : t('You have paid in')}
          hint={t('Optional')}
        />
      )}
      {!isForAll && (
        <Text tone="muted">
          {t('The others, or the admin, record what they paid in.')}
        </Text>
      )}
    </FormScreen>
  );
}
