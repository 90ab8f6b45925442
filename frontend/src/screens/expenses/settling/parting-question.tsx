import { partingOf, t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useSnapshot } from '../../../api/flat';
import { useEditMember } from '../../../api/people';
import { Button, Card, Row, showToast } from '../../../components';
import { useWording } from '../wording';

/** Once two people stop settling together: does what one owes the other stand? */
export function PartingQuestion(props: { userId?: string }): ReactNode {
  const { myId, money, owes, paid } = useWording();
  const { userId = myId } = props;
  const debt = useSnapshot(({ ledger }) => partingOf(ledger, userId));
  const editing = useEditMember(userId);
  if (!debt) return null;
  const amount = money(debt.amountMinor);

  const answer = async (callItEven: boolean): Promise<void> => {
    if (!(await editing.attempt({ callItEven }))) return;
    showToast(`${callItEven ? paid(debt) : owes(debt)} · ${amount}`);
  };

  return (
    <Card
      title={`${owes(debt)} · ${amount}`}
      subtitle={t('From settling together')}
    >
      <Row wrap gap={8}>
        <Button
          kind="tonal"
          label={t('Keep it owed')}
          disabled={editing.isPending}
          onPress={() => void answer(false)}
        />
        <Button
          kind="tonal"
          label={t('Call it even')}
          disabled={editing.isPending}
          onPress={() => void answer(true)}
        />
      </Row>
    </Card>
  );
}
