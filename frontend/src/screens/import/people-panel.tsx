import { type FilePerson, type Member } from '@flatmate/core';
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
import { isMember, NEW_NAMES, type Match } from './matches';

interface PeoplePanelProps {
  people: FilePerson[];
  matches: Match[];
  /** Without it the matches cannot be changed. */
  onChange?: (matches: Match[]) => void;
}

function standingOf({ status, hasAccount }: Member): string | undefined {
  if (status === 'left') return 'Has left';
  return hasAccount ? undefined : 'Has no account';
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

  const othersMatchedTo = (
    userId: Match,
    column: number,
  ): string | undefined => {
    const names = people.filter(
      (_, other) =>
        other !== column && isMember(userId) && matches[other] === userId,
    );
    return names.length > 0
      ? `Also matched to ${names.map(({ name }) => name).join(', ')}`
      : undefined;
  };

  const setMatch = (column: number, match: Match): void =>
    onChange?.(matches.map((old, place) => (place === column ? match : old)));

  return (
    <Panel title="Who is who" subtitle="With each one’s balance in the file">
      {people.map(({ name, netMinor, addedMinor }, column) => {
        const userId = matches[column] ?? null;
        const clash = othersMatchedTo(userId, column);
        const matched = isMember(userId) ? nameOf(userId) : 'Match to a member';
        return (
          <Card key={column}>
            <FigureRow
              label={name}
              detail={
                addedMinor === netMinor
                  ? undefined
                  : `This import adds ${net(addedMinor)}`
              }
              amount={net(netMinor)}
              tone={toneOf(netMinor)}
              caption={netCaption(netMinor)}
            />
            {!isMember(userId) && (
              <SegmentedSwitch
                label={`Does ${name} live here?`}
                options={NEW_NAMES}
                value={userId ?? ''}
                onChange={(match) => setMatch(column, match)}
              />
            )}
            <Touchable
              aria-label={`Who is ${name}: ${matched}`}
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
                {clash}. Their balances will be added together.
              </Text>
            )}
          </Card>
        );
      })}
      {openColumn !== null && (
        <OptionSheet
          title={`Who is ${people[openColumn]?.name}?`}
          options={[
            ...members.map((member) => ({
              value: member.userId,
              label: nameOf(member.userId),
              detail:
                othersMatchedTo(member.userId, openColumn) ??
                standingOf(member),
            })),
            ...NEW_NAMES,
          ]}
          value={matches[openColumn] ?? undefined}
          onChange={(match) => setMatch(openColumn, match)}
          onClose={() => setOpenColumn(null)}
        />
      )}
    </Panel>
  );
}
