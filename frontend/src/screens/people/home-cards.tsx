import { isNewcomer, placesFor, t } from '@flatmate/core';
import { useEffect, type ReactNode } from 'react';
import {
  useIsAdmin,
  useMyId,
  useNameOf,
  useSnapshot,
  useSnapshotDigest,
  useToday,
} from '../../api/flat';
import { Button, Card, Row } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { useStore } from '../../offline/use-store';
import { pendingInvite } from '../auth/invite-link';
import { ClaimCards } from './claims/claim-cards';
import { StatementOffer } from './claims/statement-offer';
import { arrivalKey, useFirstEvening, useWelcomed } from './memory';
import { countPlaces } from './wording';

/** Offered while the admin is alone, and until a set-up that was begun is finished. */
function FirstEveningCard(): ReactNode {
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const isAlone = useSnapshot(
    ({ members }) =>
      members.filter(({ status }) => status === 'active').length === 1,
  );
  const [progress, setProgress] = useFirstEvening();
  if (!isAdmin || progress === undefined || progress === 'done') return null;
  if (progress === 'new' && !isAlone) return null;
  return (
    <Card
      title={
        progress === 'new' ? t('It’s just you so far') : t('Finish setting up')
      }
      subtitle={t(
        'Add who lives here, share out the chores and split the rent. Nobody else has to sign up first.',
      )}
    >
      <Row wrap>
        <Button
          label={t('Set up the flat')}
          onPress={() => navigation.navigate('FirstEvening')}
        />
        <Button
          kind="text"
          label={t('No thanks')}
          onPress={() => setProgress('done')}
        />
      </Row>
    </Card>
  );
}

/** Nobody is put into a rotation or a bill silently, so this offers it: to them, and to whoever runs these. */
function NewcomerCard(): ReactNode {
  const navigation = useAppNavigation();
  const viewerId = useMyId();
  const today = useToday();
  const nameOf = useNameOf();
  const [welcomed, setWelcomed] = useWelcomed();
  const newcomers = useSnapshotDigest((snapshot) =>
    snapshot.members
      .filter((member) => isNewcomer(member, today))
      .map((member) => {
        const { userId } = member;
        const { chores, bills } = placesFor(snapshot, { userId, viewerId });
        const runsRota = [userId, snapshot.flat.adminId].includes(viewerId);
        const places = countPlaces(runsRota ? chores.length : 0, bills.length);
        return { key: arrivalKey(member), userId, places };
      }),
  );
  const waiting = newcomers.filter(
    ({ key }) => welcomed?.includes(key) === false,
  );

  // Once someone is in everything, a later rotation without them was meant that way.
  useEffect(() => {
    const settled = waiting.filter(({ places }) => places === '');
    if (welcomed && settled.length > 0) {
      setWelcomed([...welcomed, ...settled.map(({ key }) => key)]);
    }
  }, [waiting, welcomed, setWelcomed]);

  const newcomer = waiting.find(({ places }) => places !== '');
  if (!newcomer || !welcomed) return null;
  const { key, userId, places } = newcomer;
  return (
    <Card
      icon="account-plus-outline"
      title={
        userId === viewerId
          ? t('Welcome to the flat')
          : t('{name} is new here', { name: nameOf(userId) })
      }
      subtitle={t(
        'Not yet in {places}|places is like “2 rotations and 1 bill”',
        { places },
      )}
    >
      <Row wrap>
        <Button
          kind="tonal"
          label={t('Choose which to join')}
          onPress={() => navigation.navigate('Newcomer', { userId })}
        />
        <Button
          kind="text"
          label={t('No thanks')}
          onPress={() => setWelcomed([...welcomed, key])}
        />
      </Row>
    </Card>
  );
}

export function PeopleCards(): ReactNode {
  const code = useStore(pendingInvite);
  return (
    <>
      {code !== null && <StatementOffer code={code} />}
      <ClaimCards />
      <FirstEveningCard />
      <NewcomerCard />
    </>
  );
}
