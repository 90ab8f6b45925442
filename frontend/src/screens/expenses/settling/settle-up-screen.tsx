import {
  balanceOf,
  findLine,
  ownLines,
  suggestSettlement,
  type PlannedPayment,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useIsAdmin, useSection, useToday } from '../../../api/flat';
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
import { useWording } from '../wording';
import {
  paymentFormSchema,
  prefillFrom,
  whyNothingIsSuggested,
} from './payment-draft';
import { useConfirmedPayment } from './use-confirmed-payment';

export function SettleUpScreen({
  route,
  navigation,
}: ScreenProps<'SettleUp'>): ReactNode {
  const { balances, plan } = useSection('ledger');
  const isAdmin = useIsAdmin();
  const wording = useWording();
  const { myId, format, money, nameOf, subject, object } = wording;

  const tapped = route.params && findLine(plan, route.params);
  const { youOwe, owesYou } = ownLines(plan, myId);
  const start = tapped ?? youOwe[0] ?? owesYou[0];
  const firstId = start && start.toId !== myId ? start.fromId : myId;
  const secondId =
    (start?.fromId === firstId ? start.toId : start?.fromId) ?? '';
  const form = useZodForm(paymentFormSchema(format), {
    partyId: firstId,
    otherId: secondId,
    ...prefillFrom(
      tapped ?? suggestSettlement(balances, firstId, secondId).payment,
      firstId,
      format,
    ),
    date: useToday(),
  });
  const { control, formState } = form;
  const [partyId, otherId] = useWatch({
    control,
    name: ['partyId', 'otherId'],
  });

  const submission = useSubmit(
    form,
    useConfirmedPayment(),
    ({ fromId, toId, amountMinor }) => {
      navigation.goBack();
      showToast(
        `${subject(fromId)} paid ${object(toId)} ${money(amountMinor)}`,
      );
    },
  );

  function fill(party: string, other: string, payment?: PlannedPayment): void {
    const suggested =
      payment ?? suggestSettlement(balances, party, other).payment;
    form.reset({
      ...form.getValues(),
      partyId: party,
      otherId: other,
      ...prefillFrom(suggested, party, format),
    });
  }

  const people = balances.map(({ userId, netMinor }) => ({
    value: userId,
    label: listedName(nameOf(userId), userId === myId),
    detail: wording.position(userId, netMinor),
  }));
  const overall = (userId: string): string =>
    wording.position(userId, balanceOf(balances, userId));
  const planned =
    findLine(plan, { fromId: partyId, toId: otherId }) ??
    findLine(plan, { fromId: otherId, toId: partyId });
  const suggested = suggestSettlement(balances, partyId, otherId).payment;
  const whyNothing =
    otherId && whyNothingIsSuggested(balances, { partyId, otherId }, wording);

  return (
    <FormScreen submission={submission} submitLabel="Record payment">
      <Select
        label="Settle with"
        options={people.filter(({ value }) => value !== partyId)}
        value={otherId}
        onChange={(chosen) => fill(partyId, chosen)}
        hint={otherId ? `${overall(partyId)}. ${overall(otherId)}.` : undefined}
        error={formState.errors.otherId?.message}
      />
      {whyNothing ? <Note text={whyNothing} /> : null}
      {otherId !== '' && (
        <ChoiceField
          control={control}
          name="isPartyPaying"
          label="Who paid"
          options={[
            { value: true, label: `${subject(partyId)} paid` },
            { value: false, label: `${subject(otherId)} paid` },
          ]}
        />
      )}
      <AmountField control={control} name="amount" />
      {planned && planned.amountMinor !== suggested?.amountMinor && (
        <Row>
          <Chip
            icon="format-list-checks"
            label={`In the plan: ${money(planned.amountMinor)}`}
            onPress={() => fill(partyId, otherId, planned)}
          />
        </Row>
      )}
      <DayField control={control} name="date" label="Date" />
      {isAdmin && people.length > 2 && (
        <Select
          label="On behalf of"
          hint="As the admin, you can record a payment between two others."
          options={people}
          value={partyId}
          onChange={(chosen) => fill(chosen, chosen === otherId ? '' : otherId)}
        />
      )}
      <Text tone="muted">
        This only records the payment. No money moves in the app.
      </Text>
    </FormScreen>
  );
}
