import { ERASED_NAME, formatDay, t, type Member } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useTakeClaimBack } from '../../../api/claims';
import { useNameOf, useToday } from '../../../api/flat';
import { Card, Chevron, confirm, showToast } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';

/** For the admin. */
export function ClaimRows({ member }: { member: Member }): ReactNode {
  const { flatId, userId, claimOpenUntil, claimTakenBackAt } = member;
  const navigation = useAppNavigation();
  const today = useToday();
  const takingBack = useTakeClaimBack(flatId, userId);
  const names = {
    name: useNameOf()(userId),
    claimed: member.claimedName ?? ERASED_NAME,
  };

  async function takeBack(): Promise<void> {
    const isSure = await confirm({
      title: t('Is {name} not “{claimed}”?', names),
      message: t(
        'The turns, balance and history go back to the name “{claimed}”. {name} is out of the flat, and can join again with the code.',
        names,
      ),
      confirmLabel: t('Take it back'),
      destructive: true,
    });
    if (!isSure || !(await takingBack.attempt())) return;
    navigation.goBack();
    showToast(t('“{claimed}” can be claimed again', names));
  }

  return (
    <>
      {claimOpenUntil !== undefined && (
        <Card
          icon="account-arrow-left-outline"
          title={t('Take the claim back')}
          subtitle={t(
            'If {name} picked “{claimed}” by mistake. Possible until {day}',
            { ...names, day: formatDay(claimOpenUntil, today) },
          )}
          onPress={takeBack}
        />
      )}
      {claimTakenBackAt !== undefined && (
        <Card
          icon="history"
          title={t('Wrong claim')}
          subtitle={t('See what was recorded meanwhile')}
          right={<Chevron />}
          onPress={() => navigation.navigate('Claims', { userId })}
        />
      )}
    </>
  );
}
