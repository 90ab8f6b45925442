import {
  describeShop,
  required,
  t,
  unloggedShops,
  type ShoppingItem,
} from '@flatmate/core';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useMyId } from '../../api/flat';
import { useListed } from '../../api/rows';
import { Card, Chevron, Dock, Sheet } from '../../components';
import { useMoment } from '../use-moment';
import { useExpensing } from './use-expensing';

const TITLE_LENGTH = 60;

function ShopCard({
  items,
  onPress,
}: {
  items: ShoppingItem[];
  onPress: () => void;
}): ReactNode {
  const moment = useMoment();
  return (
    <Card
      title={describeShop(items, TITLE_LENGTH)}
      subtitle={moment(required(items[0]?.boughtAt), 'alone')}
      right={<Chevron />}
      onPress={onPress}
    />
  );
}

/** The dock under the list, for as long as the member has purchases that are in no expense. */
export const ShopsToLog = memo(function ShopsToLog(): ReactNode {
  const myId = useMyId();
  const expense = useExpensing();
  const [showsEarlier, setShowsEarlier] = useState(false);
  const [latest, ...earlier] = useListed(
    useCallback((flat) => unloggedShops(flat, myId, new Date()), [myId]),
  );
  if (latest === undefined) return null;
  return (
    <>
      <Dock
        links={[
          {
            label: t('Log this shop ({count})', { count: latest.length }),
            icon: 'wallet-plus-outline',
            onPress: () => expense(latest),
          },
          earlier.length > 0 && {
            label: t(
              '{count, plural, one {# earlier shop} other {# earlier shops}}|shopping trips',
              { count: earlier.length },
            ),
            onPress: () => setShowsEarlier(true),
          },
        ]}
      />
      <Sheet
        title={t('Log an earlier shop')}
        visible={showsEarlier}
        onClose={() => setShowsEarlier(false)}
      >
        {earlier.map((items) => (
          <ShopCard
            key={items[0]?.id}
            items={items}
            onPress={() => {
              setShowsEarlier(false);
              expense(items);
            }}
          />
        ))}
      </Sheet>
    </>
  );
});
