import { daysBetween, DAYS_TO_TAKE_BACK, readingOf, t } from '@flatmate/core';
import type { ReactNode } from 'react';
import {
  useFlat,
  useMyId,
  useNameOf,
  useSnapshotDigest,
  useToday,
} from '../../../api/flat';
import { useStoredValue } from '../../../api/stored-value';
import { Button, Card, Row } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { setPendingInvite } from '../../auth/invite-link';
import { useDisown } from './use-disown';

/** Taking it back leads straight to the flat's other names. */
export function OwnClaimCard({
  name,
  onAgree,
}: {
  name: string;
  onAgree?: () => void;
}): ReactNode {
  const { id: flatId, inviteCode } = useFlat();
  const disown = useDisown({ flatId, userId: useMyId(), name });
  return (
    <Card
      icon="account-check-outline"
      title={t('You joined as “{name}”', { name })}
      subtitle={t('That name’s chores and balance are now yours.')}
    >
      <Row wrap>
        {onAgree && (
          <Button kind="tonal" label={t('That’s me')} onPress={onAgree} />
        )}
        <Button
          kind="text"
          label={t('This isn’t me')}
          onPress={() =>
            void disown().then(
              (isDone) => isDone && setPendingInvite(inviteCode),
            )
          }
        />
      </Row>
    </Card>
  );
}

function UntilAgreed({ name }: { name: string }): ReactNode {
  const [isAgreed, setAgreed] = useStoredValue('claim-agreed', false);
  return (
    isAgreed === false && (
      <OwnClaimCard name={name} onAgree={() => setAgreed(true)} />
    )
  );
}

function TakenBackCard({
  userId,
  at,
}: {
  userId: string;
  at: string;
}): ReactNode {
  const navigation = useAppNavigation();
  const name = useNameOf()(userId);
  const [isSeen, setSeen] = useStoredValue(`wrong-claim-seen ${at}`, false);
  if (isSeen !== false) return null;
  return (
    <Card
      icon="account-arrow-left-outline"
      title={t('A wrong claim of “{name}” was taken back', { name })}
      subtitle={t('See what was recorded meanwhile')}
      onPress={() => {
        setSeen(true);
        navigation.navigate('Claims', { userId });
      }}
    />
  );
}

/** For whoever took a name unlike their own, and for the admin once a claim has been taken back. */
export function ClaimCards(): ReactNode {
  const myId = useMyId();
  const today = useToday();
  const { otherName, takenBack } = useSnapshotDigest(({ flat, members }) => ({
    otherName: members.find(
      ({ userId, claimedName, displayName }) =>
        userId === myId &&
        claimedName &&
        readingOf(claimedName) !== readingOf(displayName),
    )?.claimedName,
    takenBack: members.flatMap(({ userId, claimTakenBackAt: at }) =>
      at &&
      flat.adminId === myId &&
      daysBetween(at.slice(0, 10), today) <= DAYS_TO_TAKE_BACK
        ? { userId, at }
        : [],
    ),
  }));
  return (
    <>
      {otherName ? <UntilAgreed name={otherName} /> : null}
      {takenBack.map((claim) => (
        <TakenBackCard key={claim.userId} {...claim} />
      ))}
    </>
  );
}
