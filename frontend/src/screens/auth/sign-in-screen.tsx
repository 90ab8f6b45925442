import {
  codeInInviteLink,
  LIMITS,
  signInSchema,
  signUpSchema,
  t,
} from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { fieldOf } from '../../offline/failure';
import { serverAddressField, signIn, signUp } from '../../session/auth';
import { currentServerUrl, sessionState } from '../../session/session';
import { useStore } from '../../offline/use-store';
import {
  Button,
  Column,
  Note,
  SegmentedSwitch,
  SubmitButton,
  TextField,
  useSubmit,
  useZodForm,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { emailInput, PASSWORD_INPUT, typedAtSignIn } from './credentials';
import { pendingInvite, rememberInvite, setPendingInvite } from './invite-link';
import { WelcomeFrame } from './welcome-frame';

const atServer = { serverUrl: serverAddressField };
const signInForm = signInSchema.extend({
  ...atServer,
  displayName: z.string(),
  inviteCode: z.string(),
});
const signUpForm = signUpSchema.extend({
  ...atServer,
  inviteCode: z.string().trim(),
});

/** Sign in and Sign up share their fields, so switching keeps what was typed. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const expiredEmail = useStore(sessionState)?.expiredEmail;
  const isInvited = useStore(pendingInvite) !== null;
  const [chosenMode, setMode] = useState<boolean>();
  const isNew = chosenMode ?? isInvited;
  const [isEditingServer, setEditingServer] = useState(
    currentServerUrl() === '',
  );
  const [needsInvite, setNeedsInvite] = useState(false);
  const form = useZodForm(isNew ? signUpForm : signInForm, {
    displayName: '',
    email: expiredEmail ?? '',
    password: '',
    inviteCode: '',
    serverUrl: currentServerUrl(),
  });
  const { control } = form;
  const submission = useSubmit(
    form,
    async ({ displayName, inviteCode, ...credentials }) => {
      setMode(isNew);
      rememberInvite(form.getValues('serverUrl'));
      if (!isNew) return signIn(credentials);
      if (inviteCode !== '') {
        setPendingInvite(codeInInviteLink(inviteCode) ?? inviteCode);
      }
      try {
        await signUp({
          ...credentials,
          displayName,
          inviteCode: pendingInvite.get() ?? undefined,
        });
      } catch (error) {
        if (fieldOf(error) === 'inviteCode') setNeedsInvite(true);
        throw error;
      }
    },
  );

  async function openReset(): Promise<void> {
    if (!(await form.trigger('serverUrl', { shouldFocus: true }))) return;
    const { email, serverUrl } = form.getValues();
    typedAtSignIn.set({ email, serverUrl });
    navigation.navigate('Reset');
  }

  return (
    <WelcomeFrame
      title="Flatmate"
      subtitle={t('Chores, bills and shopping, shared fairly.')}
      isOffline={submission.isUnreachable}
    >
      {isInvited && (
        <Note
          text={t(
            'You have been invited to a flat. Sign up or sign in to join it.',
          )}
        />
      )}
      {expiredEmail !== undefined && (
        <Note
          text={t(
            'Your session has ended. Sign in again, and anything unsent will sync.',
          )}
        />
      )}
      <SegmentedSwitch
        label={t('Sign in or sign up')}
        options={[
          { value: false, label: t('Sign in') },
          { value: true, label: t('Sign up') },
        ]}
        value={isNew}
        onChange={(mode) => {
          setMode(mode);
          form.clearErrors();
          submission.clearError();
        }}
      />
      {isNew && (
        <TextField
          control={control}
          name="displayName"
          label={t('Your name')}
          autoComplete="given-name"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <TextField
        control={control}
        name="email"
        {...emailInput()}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label={t('Password')}
        hint={
          isNew
            ? t('At least {count} characters', {
                count: LIMITS.passwordMinLength,
              })
            : undefined
        }
        {...PASSWORD_INPUT}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        onSubmitEditing={submission.submit}
      />
      {isNew && needsInvite && (
        <TextField
          control={control}
          name="inviteCode"
          label={t('Invite code')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={submission.submit}
        />
      )}
      {isEditingServer && (
        <TextField
          control={control}
          name="serverUrl"
          label={t('Server address')}
          hint={t(
            'Where your flat runs Flatmate. You can paste an invite link.',
          )}
          placeholder="flat.example.org"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submission.submit}
        />
      )}
      <Column>
        <SubmitButton
          submission={submission}
          submitLabel={isNew ? t('Create account') : t('Sign in')}
        />
        {!isNew && (
          <Button
            kind="text"
            label={t('Forgot your password?')}
            onPress={openReset}
          />
        )}
        {!isEditingServer && (
          <Button
            kind="text"
            icon="server-outline"
            label={t('Use another server')}
            onPress={() => setEditingServer(true)}
          />
        )}
      </Column>
    </WelcomeFrame>
  );
}
