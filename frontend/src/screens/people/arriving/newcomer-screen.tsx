import {
  companionsOf,
  describeSchedule,
  formatDay,
  listInWords,
  livesHereOn,
  placesFor,
  t,
  type Member,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useJoinBills } from '../../../api/bills';
import { useAddToRotations } from '../../../api/chores';
import { useFlat, useSection, useToday } from '../../../api/flat';
import {
  Button,
  Card,
  CheckboxCard,
  Chevron,
  Note,
  Panel,
  Screen,
  showToast,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { summariseRotation } from '../../chores/wording';
import { DeadEnd } from '../../dead-end';
import { useJoiningWeights } from '../../expenses/bills/joining-weights';
import { useWording } from '../../expenses/wording';
import { joinParts } from '../../wording';
import { arrivalKey, useWelcomed } from '../memory';
import { WithMember } from '../with-member';
import { countPlaces } from '../wording';

function Newcomer({ member }: { member: Member }): ReactNode {
  const { userId } = member;
  const navigation = useAppNavigation();
  const { myId, nameOf, money } = useWording();
  const [isMe, name] = [userId === myId, nameOf(userId)];
  const today = useToday();
  const allBills = useSection('bills');
  const { chores, bills } = placesFor(
    { flat: useFlat(), chores: useSection('chores'), bills: allBills },
    { userId, viewerId: myId },
  );
  const rotations = useAddToRotations();
  const billing = useJoinBills();
  const [welcomed = [], setWelcomed] = useWelcomed();
  const [leftOutIds, setLeftOutIds] = useState<string[]>([]);
  const chosen = (places: { id: string }[]): string[] =>
    places.map(({ id }) => id).filter((id) => !leftOutIds.includes(id));
  const exact = bills.filter(({ splitMethod }) => splitMethod === 'exact');
  const choreIds = chosen(chores);
  const billIds = chosen(bills.filter((bill) => !exact.includes(bill)));
  const weighing = useJoiningWeights(
    bills.filter(({ id }) => billIds.includes(id)),
  );
  const places = countPlaces(choreIds.length, billIds.length);
  const forEveryone = allBills
    .filter(
      ({ everyone, byRoom, status }) =>
        (everyone || byRoom) && status === 'active',
    )
    .map(({ description }) => t('“{name}”', { name: description }));

  function toggle(id: string, along: { id: string }[] = []): void {
    const ids = [id, ...along.map((other) => other.id)];
    setLeftOutIds(
      leftOutIds.includes(id)
        ? leftOutIds.filter((other) => !ids.includes(other))
        : [...leftOutIds, ...ids],
    );
  }

  async function save(): Promise<void> {
    const weights = weighing.read();
    if (!weights) return;
    if (
      billIds.length > 0 &&
      !(await billing.attempt({ userId, billIds, weights }))
    ) {
      return;
    }
    if (
      choreIds.length > 0 &&
      !(await rotations.attempt({ userId, choreIds }))
    ) {
      return;
    }
    // A bill by exact amounts keeps the offer on Home until it is edited or declined.
    if (exact.length === 0) setWelcomed([...welcomed, arrivalKey(member)]);
    navigation.goBack();
    if (!places) return;
    showToast(
      isMe
        ? t('You joined {places}|places is like “2 rotations and 1 bill”', {
            places,
          })
        : t('{name} joined {places}|places is like “2 rotations and 1 bill”', {
            name,
            places,
          }),
    );
  }

  if (
    chores.length + bills.length === 0 &&
    !rotations.isPending &&
    !billing.isPending
  ) {
    return (
      <DeadEnd
        icon="check-all"
        hint={
          isMe
            ? t('There is no rotation or bill left to add you to.')
            : t('There is no rotation or bill left to add {name} to.', { name })
        }
      />
    );
  }
  return (
    <Screen
      footer={
        <Button
          label={
            places
              ? t('Add to {places}|places is like “2 rotations and 1 bill”', {
                  places,
                })
              : t('Done')
          }
          loading={rotations.isPending || billing.isPending}
          onPress={() => void save()}
        />
      }
    >
      {bills.length > 0 && (
        <Panel
          title={t('Bills')}
          subtitle={
            isMe
              ? t('You share these from their next due day.')
              : t('{name} shares these from their next due day.', { name })
          }
        >
          {bills.map((bill) =>
            exact.includes(bill) ? (
              <Card
                key={bill.id}
                title={bill.description}
                subtitle={t('Split by exact amounts: open it to set them')}
                right={<Chevron />}
                onPress={() =>
                  navigation.navigate('BillEditor', { billId: bill.id })
                }
              />
            ) : (
              <CheckboxCard
                key={bill.id}
                title={bill.description}
                subtitle={joinParts(
                  bill.amountMinor !== null && money(bill.amountMinor),
                  describeSchedule(bill),
                  t('from {day}', { day: formatDay(bill.dueDay, today) }),
                  !bill.covers &&
                    !livesHereOn(member, bill.dueDay) &&
                    t('before moving in'),
                )}
                checked={billIds.includes(bill.id)}
                onToggle={() => toggle(bill.id)}
              />
            ),
          )}
          {weighing.fields}
        </Panel>
      )}
      {forEveryone.length > 0 && (
        <Note
          text={t('Shared already, by everyone who lives here: {bills}.', {
            bills: listInWords(forEveryone),
          })}
        />
      )}
      {chores.length > 0 && (
        <Panel
          title={t('Rotations')}
          subtitle={
            isMe
              ? t('You come last in each order. Nobody’s current turn changes.')
              : t(
                  '{name} comes last in each order. Nobody’s current turn changes.',
                  { name },
                )
          }
        >
          {chores.map((chore) => (
            <CheckboxCard
              key={chore.id}
              title={chore.title}
              subtitle={summariseRotation(chore)}
              checked={choreIds.includes(chore.id)}
              onToggle={() => toggle(chore.id, companionsOf(chore, chores))}
            />
          ))}
        </Panel>
      )}
    </Screen>
  );
}

export function NewcomerScreen({ route }: ScreenProps<'Newcomer'>): ReactNode {
  return <WithMember userId={route.params.userId} show={Newcomer} />;
}
