import { balanceOf, mergedStays, t, type Member } from '@flatmate/core';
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
    const stays = mergedStays(into, member).map((stay) =>
      describeStay(stay, today),
    );
    const isSure = await confirm({
      title: t('Merge {name} into {member}?', { name, member: nameOf(intoId) }),
      message: [
        t('Balance: {before} → {after}', {
          before: net(before),
          after: net(after),
        }),
        t('XP: {before} → {after}', {
          before: into.xp,
          after: into.xp + member.xp,
        }),
        stays.length > 0
          ? t('Lives here: {stays}', { stays: stays.join('; ') })
          : t('Lives here: dates unknown'),
        '',
        t(
          'Shares add up, the earlier place in each rotation stays, and payments between the two are voided. This cannot be undone.',
        ),
      ].join('\n'),
      confirmLabel: t('Merge'),
      destructive: true,
    });
    if (!isSure || !(await merging.attempt(intoId))) return;
    navigation.goBack();
    showToast(
      t('{name} merged into {member}', { name, member: nameOf(intoId) }),
    );
  }

  return (
    <>
      <Card
        icon="call-merge"
        title={merging.isPending ? t('Merging…') : t('Merge into a member')}
        subtitle={t(
          'If {name} is listed twice, or joined without picking this name',
          { name },
        )}
        onPress={merging.isPending ? undefined : () => setChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('Who is {name}?', { name })}
          options={options}
          value={undefined}
          onChange={merge}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
