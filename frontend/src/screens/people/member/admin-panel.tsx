import { newMemberSchema, t, type Member } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useNameOf } from '../../../api/flat';
import { useEditFlat } from '../../../api/flats';
import { useEditMember } from '../../../api/people';
import {
  Card,
  confirm,
  Icon,
  Panel,
  showToast,
  SwitchRow,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { TextSheet } from '../../settings/text-sheet';
import { ClaimRows } from '../claims/claim-rows';
import { StatementInviteRow } from '../claims/statement-invite-row';
import { MergeRow } from './merge-row';
import { MoveBackSheet } from './stay-sheets';
import { useDeleteNameAfterAsking } from './use-delete-name';

/** What the admin can do about somebody else. */
export function AdminPanel({ member }: { member: Member }): ReactNode {
  const { userId, status, nameOnly, hasAccount } = member;
  const navigation = useAppNavigation();
  const name = useNameOf()(userId);
  const editFlat = useEditFlat();
  const edit = useEditMember(userId);
  const deleteName = useDeleteNameAfterAsking();
  const [sheet, setSheet] = useState<'rename' | 'moveBack'>();
  const close = (): void => setSheet(undefined);
  const isActive = status === 'active';

  async function makeAdmin(): Promise<void> {
    const isSure = await confirm({
      title: t('Make {name} the admin?', { name }),
      message: t('A flat has one admin, so you become an ordinary member.'),
      confirmLabel: t('Make admin'),
    });
    if (isSure && (await editFlat.attempt({ adminId: userId }))) {
      showToast(t('{name} is now the admin', { name }));
    }
  }

  async function setReadOnly(readOnly: boolean): Promise<void> {
    const isSure =
      !readOnly ||
      (await confirm({
        title: t('Make {name}’s statement read-only?', { name }),
        message: t(
          'Someone in the flat then records their payments, and the invite code changes.',
        ),
        confirmLabel: t('Make read-only'),
      }));
    if (isSure) await edit.attempt({ readOnly });
  }

  if (member.accountDeleted && !member.claimOpenUntil) return null;
  return (
    <Panel title={t('As the admin')}>
      <ClaimRows member={member} />
      {!isActive && nameOnly && <StatementInviteRow userId={userId} />}
      {!isActive && hasAccount && (
        <Card>
          <SwitchRow
            label={t('Read-only')}
            hint={t('{name} sees their statement, but records no payments', {
              name,
            })}
            value={!!member.readOnly}
            onChange={(value) => void setReadOnly(value)}
          />
        </Card>
      )}
      {isActive && hasAccount && (
        <Card
          icon="shield-account-outline"
          title={t('Make admin')}
          onPress={makeAdmin}
        />
      )}
      {nameOnly && (
        <>
          <Card
            icon="pencil-outline"
            title={t('Rename|a person')}
            onPress={() => setSheet('rename')}
          />
          <MergeRow member={member} />
        </>
      )}
      {isActive && (
        <Card
          icon="account-switch-outline"
          title={t('Replace with someone new')}
          onPress={() => navigation.navigate('Replace', { userId })}
        />
      )}
      {isActive ? (
        <Card
          left={<Icon name="account-remove-outline" tone="negative" />}
          title={hasAccount ? t('Remove from flat') : t('Move out')}
          onPress={() => navigation.navigate('Leaving', { userId })}
        />
      ) : (
        <Card
          icon="home-import-outline"
          title={t('Move back in')}
          onPress={() => setSheet('moveBack')}
        />
      )}
      {nameOnly && (
        <Card
          left={<Icon name="trash-can-outline" tone="negative" />}
          title={t('Delete this name')}
          subtitle={t('If it was added by mistake, and has no money on it')}
          onPress={() =>
            void deleteName(userId).then(
              (isGone) => isGone && navigation.goBack(),
            )
          }
        />
      )}
      {sheet === 'rename' && (
        <TextSheet
          title={t('Rename {name}', { name })}
          label={t('Name|of a person')}
          value={member.displayName}
          rule={newMemberSchema.shape.displayName}
          onSave={(displayName) => edit.run({ displayName })}
          onClose={close}
        />
      )}
      {sheet === 'moveBack' && (
        <MoveBackSheet member={member} onClose={close} />
      )}
    </Panel>
  );
}
