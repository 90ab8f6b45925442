import { partnerOf, t } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useActiveMembers, useIsAdmin, useSnapshot } from '../../../api/flat';
import { useEditMember } from '../../../api/people';
import {
  Avatar,
  Card,
  Chevron,
  confirm,
  Sheet,
  Text,
} from '../../../components';
import { useWording } from '../wording';
import { PartingQuestion } from './parting-question';

/** Whom a flatmate settles together with. They or the admin say so, and either of the two ends it. */
export function SettlesWithRow({ userId }: { userId: string }): ReactNode {
  const couples = useSnapshot(({ ledger }) => ledger.couples);
  const { myId, nameOf } = useWording();
  const partnerId = partnerOf(userId, couples);
  const mayChange = useIsAdmin() || [userId, partnerId].includes(myId);
  const editing = useEditMember(partnerId === myId ? myId : userId);
  const [isChoosing, setChoosing] = useState(false);
  const activeIds = useActiveMembers().map((member) => member.userId);
  const singleIds = activeIds.filter(
    (id) => id !== userId && !partnerOf(id, couples),
  );
  const title = t('Settle together with');

  async function part(): Promise<void> {
    const isMeant = await confirm({
      title: t('Stop settling together?'),
      message: t('Each then settles their own balance.'),
      confirmLabel: t('Stop'),
    });
    if (isMeant) await editing.attempt({ settlesWith: null });
  }

  async function choose(settlesWith: string): Promise<void> {
    if (await editing.attempt({ settlesWith })) setChoosing(false);
  }

  if (partnerId) {
    return (
      <Card
        icon="account-multiple-outline"
        title={t('Settles together with {name}', { name: nameOf(partnerId) })}
        right={mayChange && <Chevron />}
        onPress={mayChange ? () => void part() : undefined}
      />
    );
  }
  if (!mayChange) return null;
  return (
    <>
      <PartingQuestion userId={userId} />
      {activeIds.includes(userId) && singleIds.length > 0 && (
        <Card
          icon="account-multiple-outline"
          title={t('Settle together')}
          subtitle={t('For a couple: one payment for both')}
          right={<Chevron />}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <Sheet title={title} onClose={() => setChoosing(false)}>
          <Text tone="muted">
            {t(
              'Either pays or is paid for both. Each keeps their own statement.',
            )}
          </Text>
          {singleIds.map((id) => (
            <Card
              key={id}
              dense
              left={<Avatar userId={id} name={nameOf(id)} />}
              title={nameOf(id)}
              onPress={() => void choose(id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
