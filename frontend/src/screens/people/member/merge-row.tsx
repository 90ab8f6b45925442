import { balanceOf, uniteStays, type Member } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useSection, useToday } from '../../../api/flat';
import { useMergeName } from '../../../api/people';
import {
  Card,
  confirm,
  OptionSheet,
  showToast,
  useMemberOptions,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { useWording } from '../../expenses/wording';
import { describeStay } from '../wording';

/** For a name that turns out to be somebody who is already listed. */
export function MergeRow({ member }: { member: Member }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { nameOf, net } = useWording();
  const { balances } = useSection('ledger');
  const candidates = useSection('members').filter(
    ({ userId, status }) =>
      userId !== member.userId &&
      (status === 'active' || member.status === 'left'),
  );
  const options = useMemberOptions(candidates);
  const merging = useMergeName(member.userId);
  const [isChoosing, setChoosing] = useState(false);
  const name = nameOf(member.userId);

  async function merge(intoId: string): Promise<void> {
    const into = candidates.find(({ userId }) => userId === intoId);
    if (!into) return;
    const before = balanceOf(balances, intoId);
    const after = before + balanceOf(balances, member.userId);
    const stays = uniteStays(member.stays, into.stays).map((stay) =>
      describeStay(stay, today),
    );
    const isSure = await confirm({
      title: `Merge ${name} into ${nameOf(intoId)}?`,
      message: [
        `Balance: ${net(before)} → ${net(after)}`,
        `XP: ${into.xp} → ${into.xp + member.xp}`,
        `Lives here: ${stays.join('; ') || 'dates unknown'}`,
        '',
        'Shares add up, the earlier place in each rotation stays, and payments between the two are voided. This cannot be undone.',
      ].join('\n'),
      confirmLabel: 'Merge',
      destructive: true,
    });
    if (!isSure || !(await merging.attempt(intoId))) return;
    navigation.goBack();
    showToast(`${name} merged into ${into.displayName}`);
  }

  return (
    <>
      <Card
        icon="call-merge"
        title={merging.isPending ? 'Merging…' : 'Merge into a member'}
        subtitle={`If ${name} is listed twice, or joined without picking this name`}
        onPress={merging.isPending ? undefined : () => setChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={`Who is ${name}?`}
          options={options}
          value={undefined}
          onChange={merge}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
