import {
  describeSchedule,
  listInWords,
  NO_TIMING,
  roundLengthOf,
  suggestWheel,
  t,
  wheelMisfitOf,
} from '@flatmate/core';
import { memo, type ReactNode } from 'react';
import { useHousehold } from '../../../api/chores';
import { useNameOf, useSnapshot } from '../../../api/flat';
import { Button, Card, Chevron, Column } from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import { joinParts } from '../../wording';

/** For a flat whose chores each go round by themselves. */
export const WheelOffer = memo(function WheelOffer(): ReactNode {
  const navigation = useAppNavigation();
  const household = useHousehold();
  const count = useSnapshot(({ chores }) =>
    household.wheels.length > 0
      ? undefined
      : suggestWheel(chores, household)?.choreIds.length,
  );
  if (count === undefined) return null;
  return (
    <Card
      icon="ship-wheel"
      title={t('Put these on a wheel')}
      subtitle={t(
        '{count, plural, one {# chore} other {# chores}} would stay evenly shared, whoever is late or away.',
        { count },
      )}
      right={<Chevron />}
      onPress={() => navigation.navigate('WheelEditor')}
    />
  );
});

export function WheelCards(): ReactNode {
  const navigation = useAppNavigation();
  const { wheels } = useHousehold();
  const nameOf = useNameOf();
  const hasLooseChores = useSnapshot(({ chores }) =>
    chores.some((chore) => chore.wheelId === null && !wheelMisfitOf([chore])),
  );
  return (
    <Column>
      {wheels.map(({ id: wheelId, choreIds, jobs, order }) => (
        <Card
          key={wheelId}
          icon="ship-wheel"
          title={t(
            '{count, plural, one {Wheel of # chore} other {Wheel of # chores}}',
            { count: choreIds.length },
          )}
          subtitle={joinParts(
            describeSchedule({ ...NO_TIMING, ...roundLengthOf(jobs.flat()) }),
            order
              ? listInWords(order.map(nameOf))
              : t('Everyone who lives here'),
          )}
          right={<Chevron />}
          onPress={() => navigation.navigate('WheelEditor', { wheelId })}
        />
      ))}
      {hasLooseChores && (
        <Button
          kind="text"
          icon="plus"
          label={t('New wheel')}
          onPress={() => navigation.navigate('WheelEditor')}
        />
      )}
    </Column>
  );
}
