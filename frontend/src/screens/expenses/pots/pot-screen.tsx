import { lastDayOf, t, type Pot } from '@flatmate/core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useHistory } from '../../../api/expenses';
import { useActiveMembers } from '../../../api/flat';
import { usePot } from '../../../api/pots';
import {
  Bar,
  Button,
  Card,
  Column,
  EmptyState,
  listedName,
  Panel,
  Row,
  Text,
  Touchable,
  useMemberColor,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { SPACE } from '../../../theme';
import { DeadEnd } from '../../dead-end';
import { FigureRow, Headline } from '../figures';
import { MonthList, pagingOf } from '../history/month-list';
import { joinPages } from '../history/use-recent-history';
import { useWording } from '../wording';
import { PotMenu } from './pot-menu';
import { StakeToClear } from './stakes-to-clear';

const styles = StyleSheet.create({
  intro: { marginBottom: SPACE.page },
  stake: { gap: 4, paddingVertical: 6 },
  button: { flexGrow: 1 },
});

function StakeRow({
  pot,
  userId,
  stakeMinor,
}: Pot['stakes'][number] & { pot: Pot }): ReactNode {
  const navigation = useAppNavigation();
  const { myId, money, nameOf } = useWording();
  const mostMinor = Math.max(1, ...pot.stakes.map((stake) => stake.stakeMinor));
  return (
    <Touchable
      testID="stake"
      style={styles.stake}
      onPress={() =>
        navigation.navigate('Statement', { userId, potId: pot.id })
      }
    >
      <FigureRow
        label={listedName(nameOf(userId), userId === myId)}
        amount={money(stakeMinor)}
        tone={stakeMinor < 0 ? 'negative' : 'text'}
      />
      <Bar
        height={4}
        fraction={stakeMinor / mostMinor}
        color={useMemberColor(userId)}
      />
    </Touchable>
  );
}

function PotSummary({ pot }: { pot: Pot }): ReactNode {
  const navigation = useAppNavigation();
  const { myId, money } = useWording();
  const staying = useActiveMembers().filter((member) => !lastDayOf(member));
  const { id: potId, name, balanceMinor, stakes } = pot;
  const record = (fromId: string, toId: string) => (): void =>
    navigation.navigate('SettleUp', { potId, fromId, toId });
  return (
    <Column style={styles.intro}>
      <Panel title={name}>
        <Card>
          <Column gap={0}>
            <Headline
              amount={money(balanceMinor)}
              tone={balanceMinor < 0 ? 'negative' : 'text'}
            />
            <Text tone="muted">
              {balanceMinor < 0 ? t('overdrawn') : t('in the pot')}
            </Text>
          </Column>
          <Column gap={0}>
            {stakes.map((stake) => (
              <StakeRow key={stake.userId} pot={pot} {...stake} />
            ))}
          </Column>
        </Card>
        <Row wrap>
          <Button
            label={t('Pay in')}
            style={styles.button}
            onPress={record(myId, potId)}
          />
          <Button
            kind="tonal"
            label={t('Take out')}
            style={styles.button}
            onPress={record(potId, myId)}
          />
        </Row>
        {stakes
          .filter((stake) =>
            staying.every(({ userId }) => userId !== stake.userId),
          )
          .map(({ userId }) => (
            <StakeToClear key={userId} pot={pot} userId={userId} />
          ))}
      </Panel>
    </Column>
  );
}

export function PotScreen({
  route: {
    params: { potId },
  },
  navigation,
}: ScreenProps<'Pot'>): ReactNode {
  const pot = usePot(potId);
  const history = useHistory({ potId }, pot !== undefined);
  const pages = history.data?.pages;
  const listing = useMemo(() => joinPages(pages ?? []), [pages]);
  if (!pot) {
    return <DeadEnd icon="archive-outline" hint={t('This pot is closed.')} />;
  }
  return (
    <>
      <MonthList
        rowsInView={4}
        {...listing}
        paging={pagingOf(history)}
        intro={<PotSummary pot={pot} />}
        add={{
          label: t('Add expense'),
          onPress: () => navigation.navigate('AddExpense', { potId }),
        }}
        empty={
          <EmptyState
            icon="piggy-bank-outline"
            hint={t('Pay in, then choose this pot under “Paid by”.')}
          />
        }
      />
      <PotMenu id={potId} name={pot.name} />
    </>
  );
}
