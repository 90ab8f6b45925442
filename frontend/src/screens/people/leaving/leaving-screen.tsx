import {
  balanceOf,
  dayField,
  formatDay,
  lastDayOf,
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
import { useWording } from '../../expenses/wording';
import { WithMember } from '../with-member';
import { FinalBalance, WhatChanges } from './consequences';

const FIELDS = { padding: SPACE.page };
const leaving = z.object({ movedOut: dayField, successorId: z.string() });
const leavingAsAdmin = leaving.extend({
  successorId: z.string().min(1, 'Choose who becomes the admin'),
});

/** What to know before someone goes for good. */
function useWarning(
  { userId, hasAccount, claimedName }: Member,
  isLast: boolean,
): string {
  const { myId, position } = useWording();
  const { inviteCode } = useFlat();
  const netMinor = useSnapshot(({ ledger }) =>
    balanceOf(ledger.balances, userId),
  );
  const isMe = userId === myId;
  return [
    claimedName !== null &&
      `If “${claimedName}” was the wrong name to pick, ${isMe ? 'ask the admin to ' : ''}take the claim back instead. After this, its balance and history stay ${isMe ? 'yours' : 'theirs'} for good.`,
    netMinor !== 0 &&
      `${position(userId, netMinor)}. That stays in the flat’s balances${isMe ? ', and you can still see and settle it.' : ' until it is settled.'}`,
    isLast &&
      `You are the last member with an account. The records stay, and you can come back with the code ${inviteCode}.`,
    !isMe && hasAccount && 'They lose access, and the invite code changes.',
    'History and XP stay.',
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
  const warning = useWarning(member, isLast);
  const moveOut = useMoveOut(userId);
  const edit = useEditMember(userId);
  const plannedDay = lastDayOf(member);
  const form = useZodForm(needsSuccessor ? leavingAsAdmin : leaving, {
    movedOut: plannedDay ?? today,
    successorId: heirs.length === 1 ? heirs[0]?.userId : '',
  });
  const isLater = useWatch({ control: form.control, name: 'movedOut' }) > today;
  const verb = isMe ? 'Leave' : hasAccount ? 'Remove' : 'Move out';
  const question = isMe ? `Leave ${flat.name}` : `${verb} ${nameOf(userId)}`;

  // A day to come can be cancelled, but nobody is asked again when it passes.
  const needsWarning =
    !isLater ||
    isLast ||
    member.claimedName !== null ||
    (!isMe && hasAccount && plannedDay === null);

  const submission = useSubmit(form, async ({ movedOut, successorId }) => {
    const when = isLater ? ` after ${formatDay(movedOut, today)}` : '';
    const isSure =
      !needsWarning ||
      (await confirm({
        title: `${question}${when}?`,
        message: warning,
        confirmLabel: verb,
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
        ? `Last day set: ${formatDay(movedOut, today)}`
        : `${nameOf(userId)} has moved out`,
    );
  });

  async function stay(): Promise<void> {
    if (!(await edit.attempt({ movedOut: null }))) return;
    navigation.goBack();
    showToast('Last day cancelled');
  }

  return (
    <Screen
      footer={
        <SubmitButton
          submission={submission}
          submitLabel={isLater ? 'Set the last day' : question}
        />
      }
    >
      <Column gap={SPACE.gap} style={FIELDS}>
        <DayField
          control={form.control}
          name="movedOut"
          label={isMe ? 'Last day' : `${nameOf(userId)}’s last day`}
          hint={
            isLater
              ? 'Everything goes on as usual until that day has ended.'
              : 'Bills that go by days count it. You can pick a day to come.'
          }
        />
        {needsSuccessor && (
          <MemberField
            control={form.control}
            name="successorId"
            label="Next admin"
            members={heirs}
          />
        )}
        {plannedDay !== null && (
          <Button
            kind="tonal"
            label="Stay after all"
            loading={edit.isPending}
            onPress={() => void stay()}
          />
        )}
      </Column>
      <FinalBalance member={member} />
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
        hint="Only the admin can move someone else out."
      />
    );
  }
  return member.status === 'active' ? (
    <LeavingForm member={member} />
  ) : (
    <DeadEnd icon="door-open" hint={`${member.displayName} has moved out.`} />
  );
}

export function LeavingScreen({ route }: ScreenProps<'Leaving'>): ReactNode {
  return <WithMember userId={route.params.userId} show={Leaving} />;
}
