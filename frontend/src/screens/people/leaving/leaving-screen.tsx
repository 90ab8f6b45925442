import {
  balanceOf,
  dayField,
  flaw,
  formatDay,
  lastDayOf,
  msg,
  stakeIn,
  t,
  type Member,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import {
  useActiveMembers,
  useFlat,
  useIsAdmin,
  useMyId,
  useSnapshot,
  useToday,
} from '../../../api/flat';
import { useEditMember, useMoveOut } from '../../../api/people';
import { usePots } from '../../../api/pots';
import {
  Button,
  Column,
  confirm,
  DayField,
  MemberField,
  Screen,
  showToast,
  SubmitButton,
  useSubmit,
  useZodForm,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { Declined } from '../../../offline/writer';
import { SPACE } from '../../../theme';
import { DeadEnd } from '../../dead-end';
import {
  confirmDays,
  DayChanges,
  useDayChangesInWords,
  useMovesShareOf,
} from '../../expenses/resplit/day-changes';
import { useWording } from '../../expenses/wording';
import { WithMember } from '../with-member';
import { BALANCE_WILL_CHANGE, FinalBalance, WhatChanges } from './consequences';

const FIELDS = { padding: SPACE.page };
const leaving = z.object({ movedOut: dayField, successorId: z.string() });
const leavingAsAdmin = leaving.extend({
  successorId: z
    .string()
    .min(1, flaw('successorRequired', 'Choose who becomes the admin')),
});

const GOING = {
  leave: {
    verb: msg('Leave|the flat'),
    button: msg('Leave {name}'),
    now: msg('Leave {name}?'),
    later: msg('Leave {name} after {day}?'),
  },
  remove: {
    verb: msg('Remove'),
    button: msg('Remove {name}'),
    now: msg('Remove {name}?'),
    later: msg('Remove {name} after {day}?'),
  },
  moveOut: {
    verb: msg('Move out'),
    button: msg('Move out {name}'),
    now: msg('Move out {name}?'),
    later: msg('Move out {name} after {day}?'),
  },
};

/** What to know before someone goes for good. */
function useWarning(
  { userId, hasAccount, claimedName, removalPending }: Member,
  { isLast, isChanging }: { isLast: boolean; isChanging: boolean },
): string {
  const { myId, money, position } = useWording();
  const pots = usePots().filter((pot) => stakeIn(pot, userId) !== 0);
  const { inviteCode } = useFlat();
  const netMinor = useSnapshot(({ ledger }) =>
    balanceOf(ledger.balances, userId),
  );
  const isMe = userId === myId;
  return [
    claimedName !== null &&
      t(
        'If “{name}” was the wrong name to pick, take the claim back instead.',
        { name: claimedName },
      ),
    isChanging
      ? t(BALANCE_WILL_CHANGE)
      : netMinor !== 0 &&
        `${position(userId, netMinor)}. ${isMe && !removalPending ? t('That stays in the flat’s balances, and you can still see and settle it.') : t('That stays in the flat’s balances until it is settled.')}`,
    ...pots.map((pot) =>
      t('A stake of {amount} stays in “{pot}” until it is cleared.', {
        amount: money(stakeIn(pot, userId)),
        pot: pot.name,
      }),
    ),
    isLast &&
      t(
        'You are the last member with an account. The records stay, and you can come back with the code {inviteCode}.',
        { inviteCode },
      ),
    !isMe && hasAccount && t('They lose access, and the invite code changes.'),
    t('History and XP stay.'),
  ]
    .filter(Boolean)
    .join('\n\n');
}

function LeavingForm({ member }: { member: Member }): ReactNode {
  const { userId, role, hasAccount } = member;
  const navigation = useAppNavigation();
  const today = useToday();
  const flat = useFlat();
  const { myId, nameOf } = useWording();
  const isMe = userId === myId;
  const heirs = useActiveMembers().filter(
    (other) => other.hasAccount && other.userId !== userId,
  );
  const isLast = heirs.length === 0;
  const needsSuccessor = role === 'admin' && !isLast;
  const moveOut = useMoveOut(userId);
  const edit = useEditMember(userId);
  const plannedDay = lastDayOf(member);
  const form = useZodForm(needsSuccessor ? leavingAsAdmin : leaving, {
    movedOut: plannedDay ?? today,
    successorId: heirs.length === 1 ? heirs[0]?.userId : '',
  });
  const typedDay = useWatch({ control: form.control, name: 'movedOut' });
  const isLater = typedDay > today;
  const changes = [{ userId, movedOut: typedDay }];
  const isChanging = useMovesShareOf(userId, changes);
  const warning = useWarning(member, { isLast, isChanging });
  const effectsOf = useDayChangesInWords();
  const going = isMe ? 'leave' : hasAccount ? 'remove' : 'moveOut';
  const words = GOING[going];
  const name = isMe ? flat.name : nameOf(userId);
  const isAdminsDecision = !!member.removalPending && myId !== flat.adminId;

  // A day to come can be cancelled, but nobody is asked again when it passes.
  const needsWarning =
    !isLater ||
    isLast ||
    member.claimedName !== null ||
    (!isMe && hasAccount && !member.removalPending);

  const submission = useSubmit(form, async ({ movedOut, successorId }) => {
    const day = formatDay(movedOut, today);
    const isSure =
      !needsWarning ||
      (await confirm({
        title: t(isLater ? words.later : words.now, { name, day }),
        message: warning,
        confirmLabel: t(words.verb),
        destructive: true,
      }));
    if (!isSure) throw new Declined();
    await moveOut.run({
      movedOut: movedOut === today ? undefined : movedOut,
      successorId: needsSuccessor ? successorId : undefined,
    });
    // Leaving now closes the whole flat, this screen with it.
    if (isMe && !isLater) return;
    navigation.goBack();
    showToast(
      isLater
        ? t('Last day set: {day}', { day })
        : t('{name} has moved out', { name }),
    );
  });

  async function stay(): Promise<void> {
    const isSure = await confirmDays(
      t('Stay after all?'),
      await effectsOf([{ userId, movedOut: null }]),
    );
    if (!isSure || !(await edit.attempt({ movedOut: null }))) return;
    navigation.goBack();
    showToast(t('Last day cancelled'));
  }

  return (
    <Screen
      footer={
        <SubmitButton
          submission={submission}
          submitLabel={
            isLater ? t('Set the last day') : t(words.button, { name })
          }
          submitDisabled={isLater && isAdminsDecision}
        />
      }
    >
      <Column gap={SPACE.gap} style={FIELDS}>
        <DayField
          control={form.control}
          name="movedOut"
          label={isMe ? t('Last day') : t('{name}’s last day', { name })}
          hint={
            isAdminsDecision
              ? t(
                  'The admin set your last day. You can leave today instead, but only the admin moves or cancels it.',
                )
              : isLater
                ? t('Everything goes on as usual until that day has ended.')
                : t(
                    'Bills that go by days count it. You can pick a day to come.',
                  )
          }
        />
        {needsSuccessor && (
          <MemberField
            control={form.control}
            name="successorId"
            label={t('Next admin')}
            members={heirs}
          />
        )}
        {plannedDay !== null && !isAdminsDecision && (
          <Button
            kind="tonal"
            label={t('Stay after all')}
            loading={edit.isPending}
            onPress={() => void stay()}
          />
        )}
      </Column>
      <DayChanges changes={changes} />
      <FinalBalance member={member} isChanging={isChanging} />
      <WhatChanges member={member} />
    </Screen>
  );
}

function Leaving({ member }: { member: Member }): ReactNode {
  const mayDecide = useIsAdmin();
  if (member.userId !== useMyId() && !mayDecide) {
    return (
      <DeadEnd
        icon="lock-outline"
        hint={t('Only the admin can move someone else out.')}
      />
    );
  }
  return member.status === 'active' ? (
    <LeavingForm member={member} />
  ) : (
    <DeadEnd
      icon="door-open"
      hint={t('{name} has moved out.', { name: member.displayName })}
    />
  );
}

export function LeavingScreen({ route }: ScreenProps<'Leaving'>): ReactNode {
  return <WithMember userId={route.params.userId} show={Leaving} />;
}
