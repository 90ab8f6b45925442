import {
  addDays,
  dayField,
  flaw,
  isNewcomer,
  lastDayOf,
  NEWCOMER_ID,
  placesFor,
  planOfReplacement,
  stakeIn,
  t,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import {
  useActiveMembers,
  useIsAdmin,
  useMyId,
  useSnapshot,
  useToday,
} from '../../api/flat';
import { usePots } from '../../api/pots';
import { useReplace } from '../../api/rooms';
import {
  DayField,
  FormScreen,
  MemberField,
  showToast,
  useSubmit,
  useZodForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { DeadEnd } from '../dead-end';
import { MoveOutlook } from './move-outlook';
import { WhoComes, whoComesSchema } from './who-comes';

const replacing = z
  .object({
    userId: z.string().min(1, flaw('nobodyMovesOut', 'Choose who moves out')),
    movedOut: dayField,
    movedIn: dayField,
  })
  .and(whoComesSchema);

function ReplaceForm({ navigation, route }: ScreenProps<'Replace'>): ReactNode {
  const myId = useMyId();
  const today = useToday();
  const others = useActiveMembers().filter(({ userId }) => userId !== myId);
  const named = others.find(({ userId }) => userId === route.params?.userId);
  const hasPlaces = useSnapshot((snapshot) => {
    const { chores, bills } = placesFor(snapshot, {
      userId: NEWCOMER_ID,
      viewerId: myId,
    });
    return chores.length + bills.length > 0;
  });
  const pots = usePots();
  const replace = useReplace();
  const form = useZodForm(replacing, {
    userId: named?.userId ?? '',
    movedOut: (named && lastDayOf(named)) ?? '',
    comingId: NEWCOMER_ID,
    displayName: '',
    movedIn: '',
  });
  const { control } = form;
  const [userId, movedOut, byUserId, displayName, movedIn] = useWatch({
    control,
    name: ['userId', 'movedOut', 'comingId', 'displayName', 'movedIn'],
  });
  const leaver = others.find((member) => member.userId === userId);
  const submission = useSubmit(
    form,
    ({ comingId, ...rest }) => replace.run({ ...rest, byUserId: comingId }),
    (coming) => {
      // The leaver's own screen hands their stakes over.
      if (pots.some((pot) => stakeIn(pot, userId) !== 0)) {
        navigation.popTo('Member', { userId });
      } else navigation.goBack();
      if (hasPlaces) navigation.navigate('Newcomer', { userId: coming.userId });
      showToast(t('{name} moves in', { name: coming.displayName }));
    },
  );

  return (
    <FormScreen submission={submission} submitLabel={t('Replace|a flatmate')}>
      <MemberField
        control={control}
        name="userId"
        label={t('Who moves out')}
        members={others}
      />
      <DayField
        control={control}
        name="movedOut"
        label={t('Last day')}
        hint={
          leaver?.hasAccount && lastDayOf(leaver) === null
            ? t('After it they lose access, and the invite code changes.')
            : undefined
        }
      />
      <WhoComes
        control={control}
        label={t('Who moves in')}
        members={others.filter(
          (member) => member !== leaver && isNewcomer(member, today),
        )}
      />
      <DayField control={control} name="movedIn" label={t('First day')} />
      <MoveOutlook
        changes={
          leaver
            ? planOfReplacement(leaver, { movedOut, movedIn, byUserId })
            : []
        }
        newcomer={displayName}
        around={() =>
          movedOut < movedIn
            ? [movedOut, movedIn]
            : [addDays(movedIn, -1), addDays(movedOut, 1)]
        }
      />
    </FormScreen>
  );
}

export function ReplaceScreen(props: ScreenProps<'Replace'>): ReactNode {
  return useIsAdmin() ? (
    <ReplaceForm {...props} />
  ) : (
    <DeadEnd
      icon="lock-outline"
      hint={t('Only the admin can replace a flatmate')}
    />
  );
}
