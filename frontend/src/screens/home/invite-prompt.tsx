import { useState, type ReactNode } from 'react';
import { useSnapshot } from '../../api/flat';
import { Button, Card } from '../../components';
import { InviteSheet } from '../settings/invite-sheet';

/** Shown for as long as the member is alone in the flat. */
export function InvitePrompt(): ReactNode {
  const [isInviting, setInviting] = useState(false);
  const isAlone = useSnapshot(
    ({ members }) =>
      members.filter(({ status }) => status === 'active').length === 1,
  );
  if (!isAlone) return null;
  return (
    <Card
      title="It’s just you so far"
      subtitle="Bring in the people you live with to share chores, costs and the shopping list."
    >
      <Button
        icon="account-plus-outline"
        label="Invite your flatmates"
        onPress={() => setInviting(true)}
      />
      {isInviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Card>
  );
}
