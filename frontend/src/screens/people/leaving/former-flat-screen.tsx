import {
  DAYS_SEEN_AFTER_SETTLING,
  formatDay,
  t,
  type FormerStatement,
  type OwnLine,
} from '@flatmate/core';
import type { ReactNode } from 'react';
import { useUser } from '../../../api/account';
import {
  refreshFormerFlats,
  useFormerStatement,
  useVoidFormerPayment,
} from '../../../api/former-flats';
import { moneyIn } from '../../../api/money';
import {
  Card,
  confirm,
  ErrorState,
  IconButton,
  ListScreen,
  LoadingState,
  Note,
  Panel,
  Screen,
  showToast,
  Text,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { FigureRow, Headline } from '../../expenses/figures';
import { describeWait, offeredOnNet } from '../../expenses/resplit/offer-words';
import { netCaption, toneOf } from '../../expenses/wording';
import { joinParts } from '../../wording';
import { DisownButton } from '../claims/disown-button';
import { FormerStakes } from './former-stakes';
import { OwnDebtCard } from './own-debt-card';
import { ShareButton } from './share-button';
import { statementText } from './statement-text';

function LineCard({
  flat,
  line,
}: {
  flat: FormerStatement;
  line: OwnLine;
}): ReactNode {
  const {
    id,
    date,
    description,
    amountMinor,
    changeMinor,
    balanceMinor,
    isDeleted,
  } = line;
  const { money, net } = moneyIn(flat);
  const voiding = useVoidFormerPayment(flat.flatId);

  async function voidPayment(): Promise<void> {
    const isSure = await confirm({
      title: t('Void “{description}”?', { description }),
      message: t('The {amount} then counts as not paid.', {
        amount: money(amountMinor),
      }),
      confirmLabel: t('Void'),
      destructive: true,
    });
    if (!isSure || !(await voiding.attempt(id))) return;
    showToast(t('Payment voided'));
    await refreshFormerFlats();
  }

  return (
    <Card
      action={
        line.mayVoid && (
          <IconButton
            icon="trash-can-outline"
            label={t('Void {description}', { description })}
            onPress={voidPayment}
          />
        )
      }
    >
      <FigureRow
        label={description}
        detail={joinParts(
          formatDay(date, flat.today),
          isDeleted ? t('deleted') : money(amountMinor),
        )}
        struck={isDeleted}
        amount={isDeleted ? money(amountMinor) : net(changeMinor)}
        caption={
          isDeleted
            ? undefined
            : t('balance {amount}', { amount: net(balanceMinor) })
        }
      />
    </Card>
  );
}

export function FormerFlatScreen({
  route,
}: ScreenProps<'FormerFlat'>): ReactNode {
  const user = useUser();
  const { flatId, potId } = route.params;
  const statement = useFormerStatement(flatId, potId);
  const pages = statement.data?.pages ?? [];
  const [flat] = pages;
  if (!flat || !user || statement.isError) {
    return (
      <Screen>
        {statement.error ? (
          <ErrorState
            error={statement.error}
            onRetry={() => void statement.refetch()}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const { debts, mayPay } = flat;
  const stake = flat.stakes?.find((own) => own.potId === potId);
  const name = joinParts(flat.name, stake?.name);
  const netMinor = stake?.stakeMinor ?? flat.netMinor;
  const offeredMinor = offeredOnNet(flat);
  const isAllSettled =
    !flat.offered &&
    flat.netMinor === 0 &&
    !flat.stakes?.some((own) => own.stakeMinor !== 0);
  const amounts = moneyIn(flat);
  const lines = pages.flatMap((page) => page.lines);
  const heading = t('Statement for {name} at {flat}', {
    name: user.displayName,
    flat: name,
  });
  const describe = (): string =>
    statementText(
      { heading, userId: user.id, netMinor, offeredMinor, debts, lines },
      amounts,
    );
  return (
    <ListScreen
      data={lines}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <LineCard flat={flat} line={item} />}
      initialNumToRender={8}
      onEndReached={() =>
        statement.hasNextPage &&
        !statement.isFetching &&
        void statement.fetchNextPage()
      }
      ListHeaderComponent={
        <Panel title={name}>
          <Card>
            <Headline amount={amounts.net(netMinor)} tone={toneOf(netMinor)} />
            <Text tone="muted">
              {isAllSettled
                ? t('Settled up. This statement stays for {days} days.', {
                    days: DAYS_SEEN_AFTER_SETTLING,
                  })
                : netCaption(netMinor, offeredMinor)}
            </Text>
          </Card>
          {flat.offered && (
            <Card
              icon="calendar-sync-outline"
              title={t('Your share would change')}
              subtitle={describeWait(flat.offered, amounts.money)}
            />
          )}
          {debts.map((debt) => (
            <OwnDebtCard
              key={debt.fromId + debt.toId}
              flat={flat}
              debt={debt}
              potId={potId}
            />
          ))}
          {!potId && <FormerStakes flat={flat} />}
          {!mayPay && debts.length > 0 && (
            <Note text={t('Someone in the flat records your payments.')} />
          )}
          <ShareButton {...{ statement, describe }} />
          {flat.claimedName !== undefined && (
            <DisownButton
              flatId={flat.flatId}
              userId={user.id}
              name={flat.claimedName}
            />
          )}
        </Panel>
      }
    />
  );
}
