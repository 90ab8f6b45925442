import {
  rentBillOf,
  rentsOn,
  sumOf,
  t,
  type RecurringBill,
  type RoomPlan,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useEditBill } from '../../api/bills';
import { useFlat, useIsAdmin, useNameOf, useSection } from '../../api/flat';
import { useMoney } from '../../api/money';
import { usePlanRooms } from '../../api/rooms';
import { Button, Card, Chevron, showToast } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { FigureRow } from '../expenses/figures';

export function numberedRoomName(place: number): string {
  return t('Room {number}', { number: place + 1 });
}

/** One for each person, at what they pay now. There are none unless the flat has no rooms and an uneven rent. */
function useRoomsFrom(bill: RecurringBill | undefined): RoomPlan['rooms'] {
  const { rooms } = useFlat();
  const people = useSection('members');
  if (!bill || bill.splitMethod === 'equal' || rooms.length > 0) return [];
  return [...(rentsOn(bill, { people }, bill.dueDay) ?? [])]
    .filter(([, rentMinor]) => rentMinor > 0)
    .map(([userId, rentMinor], place) => ({
      name: numberedRoomName(place),
      rentMinor,
      userId,
    }));
}

/** Beside the bills: the way to the rooms, or the offer of them. */
export function RoomsLink(): ReactNode {
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const hasRooms = useFlat().rooms.length > 0;
  const isOffered =
    useRoomsFrom(rentBillOf(useSection('bills'))).length > 0 && isAdmin;
  if (!hasRooms && !isOffered) return null;
  return (
    <Card
      icon="bed-outline"
      title={hasRooms ? t('Rooms') : t('Split the rent by room?')}
      subtitle={
        hasRooms
          ? undefined
          : t('Then whoever moves in takes over a room’s rent')
      }
      right={<Chevron />}
      onPress={() => navigation.navigate('Rooms')}
    />
  );
}

function GoByRoom({ bill }: { bill: RecurringBill }): ReactNode {
  const { id, description, covers } = bill;
  const { money } = useMoney();
  const nameOf = useNameOf();
  const hasRooms = useFlat().rooms.length > 0;
  const rooms = useRoomsFrom(bill);
  const planning = usePlanRooms();
  const editing = useEditBill();
  if (!hasRooms && rooms.length === 0) return null;

  async function save(): Promise<void> {
    if (!hasRooms && !(await planning.attempt({ rooms }))) return;
    const side = covers?.side ?? 'after';
    if (
      await editing.attempt({
        id,
        edit: { byRoom: true, covers: { side, count: 'lived' } },
      })
    ) {
      showToast(t('“{description}” now goes by room', { description }));
    }
  }

  return (
    <Card
      title={t('Split “{description}” by room?', { description })}
      subtitle={t('Then whoever moves in takes over a room’s rent')}
    >
      {rooms.map(({ name, rentMinor, userId = '' }) => (
        <FigureRow
          key={name}
          label={name}
          detail={nameOf(userId)}
          amount={money(rentMinor)}
        />
      ))}
      <Button
        label={hasRooms ? t('Split by room') : t('Make these rooms')}
        loading={planning.isPending || editing.isPending}
        onPress={() => void save()}
      />
    </Card>
  );
}

/** What the admin has left to do before everyone pays their room's rent. */
export function RentByRoom(): ReactNode {
  const navigation = useAppNavigation();
  const { rooms } = useFlat();
  const { money } = useMoney();
  const bill = rentBillOf(useSection('bills'));
  const roomsMinor = sumOf(rooms.map(({ rentMinor }) => rentMinor));
  if (bill && !bill.byRoom) return <GoByRoom bill={bill} />;
  if (rooms.length === 0 || bill?.amountMinor === roomsMinor) return null;
  return (
    <Card
      icon="alert-circle-outline"
      title={t('The rooms come to {amount}', { amount: money(roomsMinor) })}
      subtitle={
        bill
          ? t('“{description}” is {amount}, and is shared in proportion', {
              description: bill.description,
              amount: money(bill.amountMinor ?? 0),
            })
          : t('Add a bill that is split by room')
      }
      right={<Chevron />}
      onPress={() =>
        navigation.navigate('BillEditor', bill && { billId: bill.id })
      }
    />
  );
}
