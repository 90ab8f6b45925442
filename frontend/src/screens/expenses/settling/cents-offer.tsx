import { t } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from '../../../api/flat';
import { useEvenCents } from '../../../api/settling';
import {
  Button,
  Card,
  Chevron,
  Column,
  listedName,
  Sheet,
  showToast,
  Text,
} from '../../../components';
import { FigureRow } from '../figures';
import { toneOf, useWording } from '../wording';

/** Offers to even out the cents once that is worth a look, or with `always` whenever it would move anything. */
export function CentsOffer({
  always = false,
}: {
  always?: boolean;
}): ReactNode {
  const moves = useSnapshot(({ ledger: { cents } }) =>
    always || cents?.isWorthIt ? cents?.moves : undefined,
  );
  const { myId, nameOf, net } = useWording();
  const evening = useEvenCents();
  const [isOpen, setOpen] = useState(false);
  if (!moves) return null;
  const title = t('Even out the cents');

  async function evenOut(): Promise<void> {
    const isDone = await evening.attempt();
    setOpen(false);
    if (isDone) showToast(t('The cents are even'));
  }

  return (
    <>
      <Card
        dense
        icon="scale-balance"
        title={title}
        right={<Chevron />}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Text tone="muted">
            {t(
              'Leftover cents fall on those who joined first. This gives them back.',
            )}
          </Text>
          <Column>
            {moves.map(({ userId, netMinor }) => (
              <FigureRow
                key={userId}
                label={listedName(nameOf(userId), userId === myId)}
                amount={net(netMinor)}
                tone={toneOf(netMinor)}
              />
            ))}
          </Column>
          <Button
            label={t('Even out|the cents')}
            loading={evening.isPending}
            onPress={() => void evenOut()}
          />
        </Sheet>
      )}
    </>
  );
}
