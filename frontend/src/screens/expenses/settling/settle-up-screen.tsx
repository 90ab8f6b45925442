import {
  balanceOf,
  balancesBetween,
  betweenSides,
  findLine,
  linesOf,
  mayRecordPayment,
  partnerOf,
  paymentClearing,
  readPositiveAmount,
  sideOf,
  suggestSettlement,
  t,
  type PlannedPayment,
} from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useSection, useToday } from '../../../api/flat';
import {
  Chip,
  ChoiceField,
  DayField,
  FormScreen,
  listedName,
  Note,
  Row,
  Select,
  showToast,
  Text,
  useSubmit,
  useZodForm,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { AmountField } from '../form/amount-field';
import { useAuthority, useWording } from '../wording';
import { LineChoice } from './line-choice';
import { PayTo } from './pay-to';
import {
  draftOf,
  partiesOf,
  paymentFormSchema,
  prefillFrom,
  whyNothingIsSuggested,
  type Prefill,
} from './payment-draft';
import { useBooksToSettle, type BooksToSettle } from './use-books-to-settle';
import { useConfirmedPayment } from './use-confirmed-payment';
import { usePositions } from './use-positions';

type Wanted = NonNullable<ScreenProps<'SettleUp'>['route']['params']>;

/** The payment that the form opens with. A link to a line that has gone opens no other in its place. */
function startOf(
  { fromId, toId, potId }: Wanted,
  { plan, couples }: BooksToSettle,
  { myId, myLines }: { myId: string; myLines: PlannedPayment[] },
): Prefill | undefined {
  if (!fromId || !toId) {
    return potId ? { fromId: myId, toId: potId } : myLines[0];
  }
  const wanted = betweenSides({ fromId, toId }, couples);
  const isWanted = (line: PlannedPayment): boolean =>
    findLine([betweenSides(line, couples)], wanted) !== undefined;
  return [...myLines, ...plan].find(isWanted) ?? { fromId, toId };
}

export function SettleUpScreen({
  route: { params = {} },
  navigation,
}: ScreenProps<'SettleUp'>): ReactNode {
  const { potId } = params;
  const books = useBooksToSettle(potId);
  const { balances, plan, couples } = books;
  const members = useSection('members');
  const authority = useAuthority();
  const { myId, format, money, nameOf, paid } = useWording();
  const positionOf = usePositions(books, potId);

  // As they were when the form opened, so that the choices do not move under a finger.
  const [myLines] = useState(() => linesOf(plan, myId, couples));
  const [start] = useState(() => startOf(params, books, { myId, myLines }));
  const [chosenLine, setChosenLine] = useState(
    myLines.length > 1 ? myLines.find((line) => line === start) : undefined,
  );
  const schema = useMemo(
    () => paymentFormSchema(format, potId),
    [format, potId],
  );
  const form = useZodForm(schema, {
    ...draftOf(start, myId, format),
    date: useToday(),
  });
  const { control, formState } = form;
  const [partyId, otherId, isPartyPaying, amount] = useWatch({
    control,
    name: ['partyId', 'otherId', 'isPartyPaying', 'amount'],
  });
  const parties = partiesOf({ partyId, otherId, isPartyPaying });
  const { amountMinor } = readPositiveAmount(amount, format);

  const submission = useSubmit(form, useConfirmedPayment(), (payment) => {
    navigation.goBack();
    showToast(`${paid(payment)} · ${money(payment.amountMinor)}`);
  });

  /** A stake is no debt, so a pot suggests nothing and keeps what was typed. */
  function fill(party: string, other: string, payment?: PlannedPayment): void {
    const suggested =
      payment ??
      suggestSettlement(balancesBetween(books, party, other), party, other)
        .payment;
    form.reset({
      ...form.getValues(),
      partyId: party,
      otherId: other,
      ...((payment || !potId) && prefillFrom(suggested, party, format)),
    });
  }

  function chooseLine(line: PlannedPayment | undefined): void {
    setChosenLine(line);
    form.reset({ ...form.getValues(), ...draftOf(line, myId, format) });
  }

  const people = balances.map(({ userId }) => ({
    value: userId,
    label: listedName(nameOf(userId), userId === myId),
    detail: positionOf(userId, partyId),
  }));
  const represented = people.filter(
    ({ value: fromId }) =>
      fromId !== potId &&
      mayRecordPayment(
        { fromId, toId: potId ?? fromId, potId },
        authority,
        members,
      ),
  );
  const otherSide = sideOf(otherId, couples);
  const offered = potId
    ? paymentClearing(
        { potId, stakeMinor: balanceOf(balances, partyId) },
        partyId,
        otherId,
      )
    : linesOf(plan, partyId, couples).find(
        ({ fromId, toId }) =>
          otherSide[0] === (fromId === partyId ? toId : fromId),
      );
  const whyNothing =
    !potId && otherId && whyNothingIsSuggested(books, { partyId, otherId });
  const payerLabel = (userId: string): string =>
    userId === myId
      ? t('You paid')
      : t('{name} paid', { name: nameOf(userId) });
  const [paying, receiving] =
    otherId === potId
      ? [t('Paid in|to a pot'), t('Taken out|of a pot')]
      : [payerLabel(partyId), payerLabel(otherId)];

  return (
    <FormScreen submission={submission} submitLabel={t('Record payment')}>
      {myLines.length > 1 && (
        <LineChoice lines={myLines} chosen={chosenLine} onChoose={chooseLine} />
      )}
      {!chosenLine && (
        <Select
          label={potId ? t('Pot or flatmate') : t('Settle with')}
          options={people.filter(({ value }) => value !== partyId)}
          value={otherId}
          onChange={(chosen) => fill(partyId, chosen)}
          hint={
            otherId
              ? `${positionOf(partyId, otherId)} · ${positionOf(otherId, partyId)}`
              : undefined
          }
          error={formState.errors.otherId?.message}
        />
      )}
      {chosenLine && partnerOf(otherId, couples) && (
        <ChoiceField
          control={control}
          name="otherId"
          label={isPartyPaying ? t('Paid to') : t('Who paid')}
          options={otherSide.map((value) => ({ value, label: nameOf(value) }))}
        />
      )}
      {whyNothing ? <Note text={whyNothing} /> : null}
      {!chosenLine && otherId !== '' && (
        <ChoiceField
          control={control}
          name="isPartyPaying"
          label={otherId === potId ? t('In or out') : t('Who paid')}
          options={[
            { value: true, label: paying },
            { value: false, label: receiving },
          ]}
        />
      )}
      <AmountField control={control} name="amount" />
      {!chosenLine &&
        offered &&
        ![0, amountMinor].includes(offered.amountMinor) && (
          <Row>
            <Chip
              label={
                potId
                  ? t('Clear the stake: {amount}', {
                      amount: money(offered.amountMinor),
                    })
                  : t('In the plan: {amount}', {
                      amount: money(offered.amountMinor),
                    })
              }
              onPress={() => fill(partyId, otherId, offered)}
            />
          </Row>
        )}
      {parties.toId !== myId && (
        <PayTo userId={parties.toId} payment={{ ...parties, amountMinor }} />
      )}
      <DayField control={control} name="date" label={t('Date')} />
      {!chosenLine && represented.length > 1 && people.length > 2 && (
        <Select
          label={t('On behalf of')}
          options={represented}
          value={partyId}
          onChange={(chosen) =>
            fill(chosen, chosen === otherId ? (potId ?? '') : otherId)
          }
        />
      )}
      <Text tone="muted">{t('No money moves in the app.')}</Text>
    </FormScreen>
  );
}
