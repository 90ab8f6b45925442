import { findCurrency, joinSchema, newFlatSchema, t } from '@flatmate/core';
import { getLocales } from 'expo-localization';
import { useEffect, useState, type ReactNode } from 'react';
import { signOut, useUser } from '../../../api/account';
import { readInvite, useCreateFlat } from '../../../api/flats';
import { refreshUser } from '../../../session/open-flat';
import { useStore } from '../../../offline/use-store';
import {
  OverflowMenu,
  SegmentedSwitch,
  SelectField,
  SubmitButton,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components';
import {
  currencyOfRegion,
  currencyOptions,
  timeZoneOptions,
} from '../../settings/region-options';
import { useDeleteAccountAfterAsking } from '../../settings/use-delete-account';
import { pendingInvite, setPendingInvite } from '../../auth/invite-link';
import { WelcomeFrame } from '../../auth/welcome-frame';
import { FormerFlatsPanel } from '../leaving/former-flats-panel';
import { Arrival } from './arrival';
import { phoneTimeZone } from './first-day-field';

function phoneDefaults(): { currency: string; timeZone: string } {
  const { currencyCode, regionCode } = getLocales()[0];
  return {
    currency:
      findCurrency(currencyCode ?? currencyOfRegion(regionCode))?.code ?? 'EUR',
    timeZone: phoneTimeZone(),
  };
}

function CreateOrJoin(): ReactNode {
  const [isJoining, setJoining] = useState(false);
  const [defaults] = useState(phoneDefaults);
  const deleteAccount = useDeleteAccountAfterAsking();
  const createForm = useZodForm(newFlatSchema, { name: '', ...defaults });
  const creating = useSubmit(createForm, useCreateFlat());
  const joinForm = useZodForm(joinSchema, { code: '' });
  const joining = useSubmit(joinForm, async ({ code }) => {
    await readInvite(code);
    setPendingInvite(code);
  });
  const submission = isJoining ? joining : creating;

  return (
    <WelcomeFrame
      title={t('Hello, {name}', { name: useUser()?.displayName ?? '' })}
      subtitle={t('Start a flat, or join one with a flatmate’s code.')}
      isOffline={submission.isUnreachable}
      menu={
        <OverflowMenu
          label={t('Account menu')}
          items={[
            { label: t('Sign out'), icon: 'logout', onPress: signOut },
            {
              label: t('Delete account'),
              icon: 'trash-can-outline',
              destructive: true,
              onPress: deleteAccount,
            },
          ]}
        />
      }
    >
      <FormerFlatsPanel />
      <SegmentedSwitch
        label={t('Create or join')}
        options={[
          { value: false, label: t('Create flat') },
          { value: true, label: t('Join flat') },
        ]}
        value={isJoining}
        onChange={setJoining}
      />
      {isJoining ? (
        <TextField
          control={joinForm.control}
          name="code"
          label={t('Invite code')}
          hint={t('Six letters or digits from a flatmate, or their whole link')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={joining.submit}
        />
      ) : (
        <>
          <TextField
            control={createForm.control}
            name="name"
            label={t('Flat name')}
            placeholder={t('Elm St|an example of a flat’s name')}
            onSubmitEditing={creating.submit}
          />
          <SelectField
            control={createForm.control}
            name="currency"
            label={t('Currency')}
            options={currencyOptions()}
          />
          <SelectField
            control={createForm.control}
            name="timeZone"
            label={t('Time zone')}
            options={timeZoneOptions(defaults.timeZone)}
          />
        </>
      )}
      <SubmitButton
        submission={submission}
        submitLabel={isJoining ? t('Join flat') : t('Create flat')}
      />
    </WelcomeFrame>
  );
}

export function FlatSetupScreen(): ReactNode {
  const code = useStore(pendingInvite);
  useEffect(() => void refreshUser(), []);
  return code === null ? <CreateOrJoin /> : <Arrival key={code} code={code} />;
}
