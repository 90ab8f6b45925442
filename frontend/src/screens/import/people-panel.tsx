import { listInWords, t, type FilePerson, type Member } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useNameOf, useSection } from '../../api/flat';
import { useMoney } from '../../api/money';
import {
  Card,
  Icon,
  OptionSheet,
  Panel,
  Row,
  SegmentedSwitch,
  Text,
  Touchable,
} from '../../components';
import { FigureRow } from '../expenses/figures';
import { netCaption, toneOf } from '../expenses/wording';
import { isMember, newNames, type Match } from './matches';

interface PeoplePanelProps {
  people: FilePerson[];
  matches: Match[];
  /** Without it the matches cannot be changed. */
  onChange?: (matches: Match[]) => void;
}

function standingOf({ status, hasAccount }: Member): string | undefined {
  if (status === 'left') return t('Has left');
  return hasAccount ? undefined : t('Has no account');
}

export function PeoplePanel({
  people,
  matches,
  onChange,
}: PeoplePanelProps): ReactNode {
  const [openColumn, setOpenColumn] = useState<number | null>(null);
  const members = useSection('members');
  const nameOf = useNameOf();
  const { net } = useMoney();

  const othersMatchedTo = (userId: Match, column: number): string => {
    const names = people.filter(
      (_, other) =>
        other !== column && isMember(userId) && matches[other] === userId,
    );
    return listInWords(names.map(({ name }) => name));
  };

  const setMatch = (column: number, match: Match): void =>
    onChange?.(matches.map((old, place) => (place === column ? match : old)));

  return (
    <Panel
      title={t('Who is who')}
      subtitle={t('With each one’s balance in the file')}
    >
      {people.map(({ name, netMinor, addedMinor }, column) => {
        const userId = matches[column] ?? null;
        const clash = othersMatchedTo(userId, column);
        const matched = isMember(userId)
          ? nameOf(userId)
          : t('Match to a member');
        return (
          <Card key={column}>
            <FigureRow
              label={name}
              detail={
                addedMinor === netMinor
                  ? undefined
                  : t('This import adds {amount}', { amount: net(addedMinor) })
              }
              amount={net(netMinor)}
              tone={toneOf(netMinor)}
              caption={netCaption(netMinor)}
            />
            {!isMember(userId) && (
              <SegmentedSwitch
                label={t('Does {name} live here?', { name })}
                options={newNames()}
                value={userId ?? ''}
                onChange={(match) => setMatch(column, match)}
              />
            )}
            <Touchable
              aria-label={t('Who is {name}: {match}', { name, match: matched })}
              disabled={!onChange}
              onPress={() => setOpenColumn(column)}
            >
              <Row gap={6}>
                <Icon
                  name={
                    isMember(userId)
                      ? 'account-check-outline'
                      : 'account-search-outline'
                  }
                  size={20}
                  tone="accentText"
                />
                <Text tone="accentText" bold style={{ flexShrink: 1 }}>
                  {matched}
                </Text>
                <Icon name="menu-down" size={20} tone="accentText" />
              </Row>
            </Touchable>
            {clash && (
              <Text tone="negative">
                {t(
                  'Also matched to {names}. Their balances will be added together.',
                  { names: clash },
                )}
              </Text>
            )}
          </Card>
        );
      })}
      {openColumn !== null && (
        <OptionSheet
          title={t('Who is {name}?', { name: people[openColumn]?.name ?? '' })}
          options={[
            ...members.map((member) => {
              const names = othersMatchedTo(member.userId, openColumn);
              return {
                value: member.userId,
                label: nameOf(member.userId),
                detail: names
                  ? t('Also matched to {names}', { names })
                  : standingOf(member),
              };
            }),
            ...newNames(),
          ]}
          value={matches[openColumn] ?? undefined}
          onChange={(match) => setMatch(openColumn, match)}
          onClose={() => setOpenColumn(null)}
        />
      )}
    </Panel>
  );
}
