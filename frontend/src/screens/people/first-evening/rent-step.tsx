import {
  addMonths,
  dayField,
  LIMITS,
  listInWords,
  readPositiveAmount,
  sumOf,
  t,
  type MoneyFormat,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useSaveBill } from '../../../api/bills';
import {
  useActiveMembers,
  useMyId,
  useNameOf,
  useSection,
  useToday,
} from '../../../api/flat';
import { useMoney } from '../../../api/money';
import { usePlanRooms } from '../../../api/rooms';
import {
  Button,
  ChoiceField,
  DayField,
  MemberField,
  Note,
  SubmitButton,
  useDiscardGuard,
  useSubmit,
  useZodForm,
} from '../../../components';
import { FigureRow } from '../../expenses/figures';
import { AmountField } from '../../expenses/form/amount-field';
import { amountText, optionalAmountText } from '../../expenses/form/cost-form';
import { numberedRoomName } from '../../rooms/rent-by-room';
import { Step, type StepProps } from './step';

const rentSchema = (format: MoneyFormat) => {
  const amount = amountText(format);
  const shared = { payerId: z.string(), dueDay: dayField };
  // A blank is someone who has no room of their own.
  const rent = optionalAmountText(format);
  return z.discriminatedUnion('byRoom', [
    z.object({
      ...shared,
      byRoom: z.literal(false),
      amount,
      rents: z.array(z.string()),
    }),
    z.object({
      ...shared,
      byRoom: z.literal(true),
      amount: z.string(),
      rents: z.array(rent),
    }),
  ]);
};

export function RentStep({ number, onNext }: StepProps): ReactNode {
  const today = useToday();
  const nameOf = useNameOf();
  const { format, money } = useMoney();
  const bills = useSection('bills');
  // As the step opened, so that a typed rent stays with its person.
  const [tenantIds] = useState(useActiveMembers().map(({ userId }) => userId));
  const planning = usePlanRooms();
  const saving = useSaveBill();
  const form = useZodForm(rentSchema(format), {
    byRoom: false,
    amount: '',
    rents: tenantIds.map(() => ''),
    payerId: useMyId(),
    dueDay: addMonths(today, 1, 1),
  });
  const { control } = form;
  const [byRoom, amount, rents, dueDay] = useWatch({
    control,
    name: ['byRoom', 'amount', 'rents', 'dueDay'],
  });

  async function listRooms(typed: (number | undefined)[]): Promise<number> {
    const rooms = typed
      .flatMap((rentMinor, place) =>
        rentMinor ? { rentMinor, userId: tenantIds[place] } : [],
      )
      .map((room, place) => ({ ...room, name: numberedRoomName(place) }));
    await planning.run({ rooms });
    return sumOf(rooms.map(({ rentMinor }) => rentMinor));
  }

  const submission = useSubmit(
    form,
    async (rent) =>
      saving.run({
        ...(rent.byRoom
          ? { byRoom: true, amountMinor: await listRooms(rent.rents) }
          : { everyone: true, amountMinor: rent.amount }),
        description: t('Rent'),
        category: 'rent',
        payerId: rent.payerId,
        dueDay: rent.dueDay,
        covers: { side: 'after', count: 'lived' },
        frequency: 'monthly',
      }),
    onNext,
  );
  useDiscardGuard(submission);
  const existing = bills.map(({ description }) =>
    t('“{name}”', { name: description }),
  );
  const isBlank = (byRoom ? rents.join('') : amount).trim() === '';

  return (
    <Step
      number={number}
      title={t('Split the rent')}
      subtitle={t(
        'It is added every month, and follows whoever moves in or out.',
      )}
      footer={
        isBlank ? (
          <Button kind="tonal" label={t('Skip')} onPress={onNext} />
        ) : (
          <SubmitButton
            submission={submission}
            submitLabel={t('Add the rent')}
          />
        )
      }
    >
      {existing.length > 0 && !saving.isPending && (
        <Note
          text={t('The flat already has {bills}.', {
            bills: listInWords(existing),
          })}
        />
      )}
      <ChoiceField
        control={control}
        name="byRoom"
        label={t('The same for everyone, or by room?')}
        options={[
          { value: false, label: t('The same|rent for everyone') },
          { value: true, label: t('By room') },
        ]}
      />
      {byRoom ? (
        <>
          {rents.map((typed, place) => {
            const userId = tenantIds[place];
            return (
              <AmountField
                key={place}
                control={control}
                name={`rents.${place}`}
                hint={
                  userId && !isBlank && typed === ''
                    ? t('Left blank, they pay no rent until they have a room.')
                    : undefined
                }
                label={
                  userId
                    ? t('{name}’s room', { name: nameOf(userId) })
                    : numberedRoomName(place)
                }
              />
            );
          })}
          {rents.length < LIMITS.rooms && (
            <Button
              kind="text"
              icon="plus"
              label={t('Add another room')}
              onPress={() => form.setValue('rents', [...rents, ''])}
            />
          )}
          <FigureRow
            bold
            label={t('Total')}
            amount={money(
              sumOf(
                rents.map(
                  (text) => readPositiveAmount(text, format).amountMinor ?? 0,
                ),
              ),
            )}
          />
        </>
      ) : (
        <AmountField control={control} name="amount" />
      )}
      <MemberField
        control={control}
        name="payerId"
        label={t('Who pays the landlord')}
      />
      <DayField
        control={control}
        name="dueDay"
        label={t('Next due')}
        hint={
          dueDay !== '' && dueDay <= today
            ? t('Every month due by today is added at once.')
            : undefined
        }
      />
    </Step>
  );
}
