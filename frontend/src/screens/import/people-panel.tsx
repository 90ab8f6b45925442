import { NEW_PERSON, type FilePerson, type Member } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useNameOf, useSection } from '../../api/flat';
import { useMoney } from '../../api/money';
import { Card, Icon, OptionSheet, Panel, Row, Text } from '../../components';
import { FigureRow } from '../expenses/figures';
import { netCaption, toneOf } from '../expenses/wording';

type Matches = (string | null)[];

interface PeoplePanelProps {
  people: FilePerson[];
  /** For each person, a member's id or null. */
  matches: Matches;
  /** Without it the matches cannot be changed. */
  onChange?: (matches: Matches) => void;
}

const NOT_HERE = 'Not in the flat';

function standingOf({ status, imported }: Member): string | undefined {
  if (imported) return 'From an earlier import';
  return status === 'left' ? 'Has left' : undefined;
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
    userId: string | null,
    column: number,
  ): string | undefined => {
    const names = people.filter(
      (_, other) =>
        other !== column && userId !== null && matches[other] === userId,
    );
    return names.length > 0
      ? `Also matched to ${names.map(({ name }) => name).join(', ')}`
      : undefined;
  };

  return (
    <Panel
      title="Who is who"
      subtitle="Balances in the file. Tap to change a match."
    >
      {people.map(({ name, netMinor, addedMinor }, column) => {
        const userId = matches[column] ?? null;
        const clash = othersMatchedTo(userId, column);
        return (
          <Card
            key={column}
            onPress={onChange && (() => setOpenColumn(column))}
          >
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
            <Row gap={6}>
              <Icon
                name={userId ? 'account-check-outline' : 'account-off-outline'}
                size={20}
                tone="accentText"
              />
              <Text tone="accentText" bold>
                {userId ? nameOf(userId) : NOT_HERE}
              </Text>
              <Icon name="menu-down" size={20} tone="accentText" />
            </Row>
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
              label: member.displayName,
              detail:
                othersMatchedTo(member.userId, openColumn) ??
                standingOf(member),
            })),
            {
              value: NEW_PERSON,
              label: NOT_HERE,
              detail:
                'Kept as a former member. If they join, you can hand them their history.',
            },
          ]}
          value={matches[openColumn] ?? NEW_PERSON}
          onChange={(choice) => {
            const userId = choice === NEW_PERSON ? null : choice;
            onChange?.(
              matches.map((match, column) =>
                column === openColumn ? userId : match,
              ),
            );
          }}
          onClose={() => setOpenColumn(null)}
        />
      )}
    </Panel>
  );
}
