import { newMemberSchema, type Member } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useNameOf } from '../../../api/flat';
import { useEditFlat } from '../../../api/flats';
import { useEditMember, useTakeClaimBack } from '../../../api/people';
import { Card, confirm, Icon, Panel, showToast } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { TextSheet } from '../../settings/text-sheet';
import { MergeRow } from './merge-row';
import { MoveBackSheet } from './stay-sheets';

/** What the admin can do about somebody else. */
export function AdminPanel({ member }: { member: Member }): ReactNode {
  const { userId, status, nameOnly, hasAccount, claimedName } = member;
  const navigation = useAppNavigation();
  const name = useNameOf()(userId);
  const editFlat = useEditFlat();
  const edit = useEditMember(userId);
  const takingBack = useTakeClaimBack(userId);
  const [sheet, setSheet] = useState<'rename' | 'move back'>();
  const close = (): void => setSheet(undefined);
  const isActive = status === 'active';

  async function makeAdmin(): Promise<void> {
    const isSure = await confirm({
      title: `Make ${name} the admin?`,
      message: 'A flat has one admin, so you become an ordinary member.',
      confirmLabel: 'Make admin',
    });
    if (isSure && (await editFlat.attempt({ adminId: userId }))) {
      showToast(`${name} is now the admin`);
    }
  }

  async function takeClaimBack(): Promise<void> {
    const isSure = await confirm({
      title: `Is ${name} not “${claimedName}”?`,
      message: `The turns, balance and history go back to the name “${claimedName}”. ${name} is out of the flat, and can join again with the code.`,
      confirmLabel: 'Take it back',
      destructive: true,
    });
    if (!isSure || !(await takingBack.attempt())) return;
    navigation.goBack();
    showToast(`“${claimedName}” can be claimed again`);
  }

  if (!isActive && !nameOnly) return null;
  return (
    <Panel title="As the admin">
      {claimedName !== null && (
        <Card
          icon="account-arrow-left-outline"
          title="Take the claim back"
          subtitle={`If ${name} picked “${claimedName}” by mistake`}
          onPress={takeClaimBack}
        />
      )}
      {hasAccount && (
        <Card
          icon="shield-account-outline"
          title="Make admin"
          onPress={makeAdmin}
        />
      )}
      {nameOnly && (
        <>
          <Card
            icon="pencil-outline"
            title="Rename"
            onPress={() => setSheet('rename')}
          />
          <MergeRow member={member} />
        </>
      )}
      {isActive ? (
        <Card
          left={<Icon name="account-remove-outline" tone="negative" />}
          title={hasAccount ? 'Remove from flat' : 'Move out'}
          onPress={() => navigation.navigate('Leaving', { userId })}
        />
      ) : (
        <Card
          icon="home-import-outline"
          title="Move back in"
          onPress={() => setSheet('move back')}
        />
      )}
      {sheet === 'rename' && (
        <TextSheet
          title={`Rename ${name}`}
          label="Name"
          value={member.displayName}
          rule={newMemberSchema.shape.displayName}
          onSave={(displayName) => edit.run({ displayName })}
          onClose={close}
        />
      )}
      {sheet === 'move back' && (
        <MoveBackSheet member={member} onClose={close} />
      )}
    </Panel>
  );
}
