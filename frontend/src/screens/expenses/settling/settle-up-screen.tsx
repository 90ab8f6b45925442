import {
  balanceOf,
  findLine,
  linesOf,
  suggestSettlement,
  type PlannedPayment,
} from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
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
import { LineChoice } from './line-choice';
import { PayTo } from './pay-to';
import {
  draftOf,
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

  // As they were when the form opened, so that the choices do not move under a finger.
  const [myLines] = useState(() => linesOf(plan, myId));
  const [start] = useState(
    () => (route.params && findLine(plan, route.params)) ?? myLines[0],
  );
  const [chosenLine, setChosenLine] = useState(
    myLines.length > 1 ? myLines.find((line) => line === start) : undefined,
  );
  const schema = useMemo(() => paymentFormSchema(format), [format]);
  const form = useZodForm(schema, {
    ...draftOf(start, myId, format),
    date: useToday(),
  });
  const { control, formState } = form;
  const [partyId, otherId, isPartyPaying] = useWatch({
    control,
    name: ['partyId', 'otherId', 'isPartyPaying'],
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

  function chooseLine(line: PlannedPayment | undefined): void {
    setChosenLine(line);
    form.reset({ ...form.getValues(), ...draftOf(line, myId, format) });
  }

  const receiverId = isPartyPaying ? otherId : partyId;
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
      {myLines.length > 1 && (
        <LineChoice lines={myLines} chosen={chosenLine} onChoose={chooseLine} />
      )}
      {!chosenLine && (
        <Select
          label="Settle with"
          options={people.filter(({ value }) => value !== partyId)}
          value={otherId}
          onChange={(chosen) => fill(partyId, chosen)}
          hint={
            otherId ? `${overall(partyId)}. ${overall(otherId)}.` : undefined
          }
          error={formState.errors.otherId?.message}
        />
      )}
      {whyNothing ? <Note text={whyNothing} /> : null}
      {!chosenLine && otherId !== '' && (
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
      {!chosenLine &&
        planned &&
        planned.amountMinor !== suggested?.amountMinor && (
          <Row>
            <Chip
              icon="format-list-checks"
              label={`In the plan: ${money(planned.amountMinor)}`}
              onPress={() => fill(partyId, otherId, planned)}
            />
          </Row>
        )}
      {receiverId !== myId && <PayTo userId={receiverId} />}
      <DayField control={control} name="date" label="Date" />
      {!chosenLine && isAdmin && people.length > 2 && (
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
