import {
  formatDay,
  formatSpan,
  rentBillOf,
  t,
  vacanciesOf,
  type FlatSnapshot,
} from '@flatmate/core';
import { useMemo, type ReactNode } from 'react';
import { useNameOf, useSnapshotDigest, useToday } from '../../api/flat';
import { useMoney } from '../../api/money';
import { Card, Chevron } from '../../components';
import { moreOrLess } from '../expenses/resplit/offer-words';
import { joinParts } from '../wording';

/** Without what a tick changes in the members. */
const selectRent = ({ bills, members, flat }: FlatSnapshot) =>
  flat.rooms.length === 0
    ? null
    : {
        bill: rentBillOf(bills),
        rooms: flat.rooms,
        people: members.map(({ userId, stays, absences, rooms }) => ({
          userId,
          stays,
          absences,
          rooms,
        })),
      };

/** Rooms that will soon stand empty, with what that adds to each person's rent. */
export function EmptyRoomCards({
  onPress,
}: {
  onPress?: () => void;
}): ReactNode {
  const today = useToday();
  const nameOf = useNameOf();
  const { money } = useMoney();
  const rent = useSnapshotDigest(selectRent);
  const vacancies = useMemo(
    () => (rent?.bill ? vacanciesOf(rent.bill, rent, today) : []),
    [rent, today],
  );
  return vacancies.map(({ room: { id, name }, from, to, extras }) => (
    <Card
      key={id + from}
      icon="bed-outline"
      title={
        to
          ? t('“{name}” will be empty {days}|1–31 March', {
              name,
              days: formatSpan({ from, to }, today),
            })
          : t('“{name}” will be empty from {day}', {
              name,
              day: formatDay(from, today),
            })
      }
      subtitle={joinParts(
        ...extras.map(({ userId, changeMinor }) =>
          t('{label}: {value}', {
            label: nameOf(userId),
            value: moreOrLess(changeMinor, money),
          }),
        ),
        !to && t('on each rent, until someone moves in'),
      )}
      right={onPress && <Chevron />}
      onPress={onPress}
    />
  ));
}
