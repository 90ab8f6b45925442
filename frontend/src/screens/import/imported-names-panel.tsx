import { balanceOf, type Member } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import {
  useActiveMembers,
  useIsAdmin,
  useNameOf,
  useSection,
} from '../../api/flat';
import { useHandOverHistory } from '../../api/imports';
import { useMoney } from '../../api/money';
import {
  Button,
  Card,
  confirm,
  OptionSheet,
  Panel,
  showToast,
} from '../../components';
import { FigureRow } from '../expenses/figures';
import { netCaption, toneOf } from '../expenses/wording';

function HandOverButton({ userId, displayName }: Member): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  const members = useActiveMembers();
  const { balances } = useSection('ledger');
  const nameOf = useNameOf();
  const { net } = useMoney();
  const handing = useHandOverHistory(userId);

  async function handOver(heirId: string): Promise<void> {
    const heir = nameOf(heirId);
    const before = balanceOf(balances, heirId);
    const isSure = await confirm({
      title: `Hand ${displayName}’s history to ${heir}?`,
      message: `${heir}’s balance goes from ${net(before)} to ${net(before + balanceOf(balances, userId))}. The two histories cannot be separated again.`,
      confirmLabel: 'Hand over',
    });
    if (isSure && (await handing.attempt(heirId))) {
      showToast(`${heir} now has ${displayName}’s history`);
    }
  }

  return (
    <>
      <Button
        kind="tonal"
        label="Hand to a member"
        accessibilityLabel={`Hand to a member: ${displayName}`}
        loading={handing.isPending}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={`Who is ${displayName}?`}
          options={members.map((member) => ({
            value: member.userId,
            label: member.displayName,
          }))}
          value={undefined}
          onChange={handOver}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function ImportedNamesPanel(): ReactNode {
  const names = useSection('members').filter(({ imported }) => imported);
  const { balances } = useSection('ledger');
  const isAdmin = useIsAdmin();
  const { net } = useMoney();
  if (names.length === 0) return null;
  return (
    <Panel
      title="Not in the flat"
      subtitle={`People from an import. Once one of them joins, ${isAdmin ? 'hand' : 'the admin can hand'} them their history.`}
    >
      {names.map((person) => {
        const netMinor = balanceOf(balances, person.userId);
        return (
          <Card key={person.userId}>
            <FigureRow
              label={person.displayName}
              amount={net(netMinor)}
              tone={toneOf(netMinor)}
              caption={netCaption(netMinor)}
            />
            {isAdmin && <HandOverButton {...person} />}
          </Card>
        );
      })}
    </Panel>
  );
}
