import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useNameOf, useSnapshot } from '../../../api/flat';
import { Button, Card, showToast } from '../../../components';

/** Where someone wants their money, if they have said. */
export function PayTo({ userId }: { userId: string }): ReactNode {
  const name = useNameOf()(userId);
  const payTo = useSnapshot(
    ({ members }) => members.find((known) => known.userId === userId)?.payTo,
  );
  if (!payTo) return null;
  return (
    <Card
      title={payTo}
      subtitle={`How to pay ${name}`}
      action={
        <Button
          kind="text"
          label="Copy"
          accessibilityLabel={`Copy how to pay ${name}`}
          onPress={() =>
            void setStringAsync(payTo).then(() => showToast('Copied'))
          }
        />
      }
    />
  );
}
