import { t } from '@flatmate/core';
import { useMemo, useState, type ReactNode } from 'react';
import {
  useChoreHistory,
  useFairnessAhead,
  useHousehold,
} from '../../api/chores';
import { useFlat, useNameOf, useSection } from '../../api/flat';
import {
  Card,
  Chevron,
  Column,
  EmptyState,
  ListScreen,
  Screen,
  Sheet,
  Text,
} from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { printPage } from '../../platform/print';
import { shareText } from '../../platform/share-text';
import { WheelCards, WheelOffer } from '../chores/wheel/wheel-cards';
import { describeXp, holderName } from '../chores/wording';
import { joinParts } from '../wording';
import { rotaAsPage, rotaAsText } from './fridge-copy';
import { useHasOwnOrders } from './use-has-own-orders';
import { WeekPanel, WhenNeededPanel } from './week-panel';
import { weeksOf, whenNeededOf, withPastTurns, type Share } from './weeks';

const ROWS_IN_VIEW = 12;

interface ShareSheetProps {
  share: Share;
  dates: string;
  onClose: () => void;
}

function ShareSheet({ share, dates, onClose }: ShareSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const { name, lines, xp, presence } = share;
  return (
    <Sheet title={`${name}, ${dates}`} onClose={onClose}>
      <Text tone="muted">
        {joinParts(
          xp > 0 ? describeXp(xp) : lines.length === 0 && t('No turns'),
          presence,
        )}
      </Text>
      {lines.map(({ choreId, title, days, state }) => (
        <Card
          key={choreId + state}
          dense
          title={title}
          subtitle={days.join(', ')}
          subtitleTone={state === 'overdue' ? 'negative' : 'muted'}
          right={<Chevron />}
          onPress={() => {
            onClose();
            navigation.navigate('Chore', { choreId });
          }}
        />
      ))}
    </Sheet>
  );
}

export function RotaScreen(): ReactNode {
  const navigation = useAppNavigation();
  const chores = useSection('chores');
  const household = useHousehold();
  const flatName = useFlat().name;
  const nameOf = useNameOf();
  const hasOwnOrders = useHasOwnOrders();
  const history = useChoreHistory().data?.pages[0]?.entries;
  const coming = useMemo(
    () => weeksOf(chores, household, nameOf),
    [chores, household, nameOf],
  );
  const weeks = useMemo(
    () => withPastTurns(coming, chores, history ?? [], household),
    [coming, chores, history, household],
  );
  const whenNeeded = whenNeededOf(chores, household);
  const [opened, setOpened] = useState<{ name: string; at: number }>();
  useFairnessAhead();

  const hasTurns = weeks.some(({ shares }) =>
    shares.some(({ lines }) => lines.length > 0),
  );
  if (!hasTurns && whenNeeded.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="calendar-month-outline"
          hint={t('Nothing is due in the next four weeks.')}
          action={{
            label: t('Add a chore'),
            onPress: () => navigation.navigate('ChoreEditor'),
          }}
        />
      </Screen>
    );
  }

  const copy = {
    flatName,
    weeks,
    whenNeeded: whenNeeded.map((chore) => ({
      title: chore.title,
      name: holderName(chore, nameOf),
    })),
  };
  const evenOut = {
    label: t('Even out'),
    icon: 'scale-balance',
    onPress: () => navigation.navigate('EvenOut'),
  } as const;
  const openWeek = opened && weeks[opened.at];
  const openShare = openWeek?.shares.find(({ name }) => name === opened?.name);
  return (
    <>
      <ListScreen
        data={weeks}
        initialNumToRender={Math.ceil(ROWS_IN_VIEW / household.members.size)}
        keyExtractor={({ dates }) => dates}
        links={[
          {
            label: t('Share|a verb'),
            icon: 'share-variant-outline',
            onPress: () => void shareText(rotaAsText(copy)),
          },
          {
            label: t('Print'),
            icon: 'printer-outline',
            onPress: () => void printPage(rotaAsPage(copy)),
          },
          ...(hasOwnOrders ? [evenOut] : []),
        ]}
        renderItem={({ item, index: at }) => (
          <Column>
            <WeekPanel
              week={item}
              at={at}
              onOpen={({ name }) => setOpened({ name, at })}
            />
            {at === 0 && <WhenNeededPanel chores={whenNeeded} />}
            {at === 0 && <WheelOffer />}
          </Column>
        )}
        ListFooterComponent={<WheelCards />}
      />
      {openWeek && openShare && (
        <ShareSheet
          share={openShare}
          dates={openWeek.dates}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
