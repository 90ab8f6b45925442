import { foldText, t, type Invite } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useUser } from '../../../api/account';
import { useInvite, useJoinFlat } from '../../../api/flats';
import {
  Button,
  CheckboxCard,
  Column,
  ErrorState,
  LoadingState,
  Note,
  showToast,
  SubmitButton,
  useSubmit,
} from '../../../components';
import { failedWith } from '../../../offline/transport';
import { setPendingInvite } from '../../auth/invite-link';
import { WelcomeFrame } from '../../auth/welcome-frame';
import { StatementOffer } from '../claims/statement-offer';
import { JoiningFields, useJoiningForm } from './joining-fields';

const NEW = { userId: 'new', displayName: '' };

function AnotherCode({ label }: { label: string }): ReactNode {
  return (
    <Button kind="text" label={label} onPress={() => setPendingInvite(null)} />
  );
}

function WhichOne({
  code,
  invite,
  refresh,
}: {
  code: string;
  invite: Invite;
  refresh: () => unknown;
}): ReactNode {
  const { flatName, unclaimed, rooms } = invite;
  const myName = foldText(useUser()?.displayName ?? '');
  const join = useJoinFlat();
  const [pickedId, pick] = useState(
    unclaimed.find(({ displayName }) => foldText(displayName) === myName)
      ?.userId,
  );
  const answers = [...unclaimed, NEW];
  const picked =
    unclaimed.length === 0
      ? NEW
      : answers.find(({ userId }) => userId === pickedId);
  const form = useJoiningForm(invite, picked === NEW);
  const submission = useSubmit(form, async (joining) => {
    try {
      await join(
        picked === NEW ? { code, ...joining } : { code, as: picked?.userId },
      );
    } catch (error) {
      // Somebody else may have picked the name meanwhile.
      if (failedWith(error, 409)) refresh();
      throw error;
    }
    if (picked && foldText(picked.displayName) === myName) {
      // Home asks about any other name.
      showToast(t('You joined as “{name}”', { name: picked.displayName }));
    }
  });

  return (
    <WelcomeFrame
      title={t('Join {flat}', { flat: flatName })}
      subtitle={
        unclaimed.length > 0
          ? t('Which one are you? That name’s chores and balance become yours.')
          : rooms?.length
            ? t('Two questions, so that bills are split fairly.')
            : t('One question, so that bills are split fairly.')
      }
      isOffline={submission.isUnreachable}
    >
      {unclaimed.length > 0 && (
        <Column role="radiogroup" aria-label={t('Which one are you?')}>
          {answers.map((answer) => (
            <CheckboxCard
              key={answer.userId}
              role="radio"
              title={answer === NEW ? t('I’m new') : answer.displayName}
              checked={answer === picked}
              onToggle={() => {
                pick(answer.userId);
                form.reset();
              }}
            />
          ))}
        </Column>
      )}
      {picked === NEW && (
        <JoiningFields {...{ code, invite }} control={form.control} />
      )}
      <Column>
        <SubmitButton
          submission={submission}
          submitDisabled={!picked}
          submitLabel={
            picked && picked !== NEW
              ? t('Join as {name}', { name: picked.displayName })
              : t('Join')
          }
        />
        <AnotherCode label={t('This is not my flat')} />
      </Column>
    </WelcomeFrame>
  );
}

/** What an invite leads to, once there is an account. */
export function Arrival({ code }: { code: string }): ReactNode {
  const { data, error, refetch } = useInvite(code);
  const refresh = (): void => void refetch();
  if (data?.statementOf !== undefined) {
    return (
      <WelcomeFrame
        title={data.flatName}
        subtitle={t('You have been invited to see your statement.')}
      >
        <StatementOffer code={code} />
      </WelcomeFrame>
    );
  }
  if (data) return <WhichOne code={code} invite={data} refresh={refresh} />;
  return (
    <WelcomeFrame
      title={t('Join a flat')}
      subtitle={t('Invite code {code}', { code })}
    >
      {error === null ? (
        <LoadingState />
      ) : failedWith(error, 404) ? (
        <Note
          isError
          text={t(
            'No flat has this code. It may have been replaced: ask a flatmate for the new one.',
          )}
        />
      ) : (
        <ErrorState error={error} onRetry={refresh} />
      )}
      <AnotherCode label={t('Enter another code')} />
    </WelcomeFrame>
  );
}
