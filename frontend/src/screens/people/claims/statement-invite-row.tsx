import { t } from '@flatmate/core';
import { useState, type ReactNode } from 'react';
import { useInviteToStatement } from '../../../api/claims';
import { useFlat, useNameOf } from '../../../api/flat';
import { inviteLinkFor } from '../../../api/flats';
import { Button, Card, Sheet, Text } from '../../../components';
import { shareText } from '../../../platform/share-text';

/** For a leaver who has no account. */
export function StatementInviteRow({ userId }: { userId: string }): ReactNode {
  const name = useNameOf()(userId);
  const flat = useFlat().name;
  const inviting = useInviteToStatement(userId);
  const [code, setCode] = useState<string>();
  const title = t('Invite to their statement');
  return (
    <>
      <Card
        icon="email-fast-outline"
        title={title}
        subtitle={t(
          '{name} can then see and settle their balance, and nothing else',
          { name },
        )}
        onPress={() =>
          void inviting.attempt().then((done) => setCode(done?.answer.code))
        }
      />
      {code !== undefined && (
        <Sheet title={title} onClose={() => setCode(undefined)}>
          <Text tone="muted">
            {t(
              'This code is for {name} alone. It works once, and replaces any earlier one.',
              { name },
            )}
          </Text>
          <Text variant="display" centered selectable testID="statement-code">
            {code}
          </Text>
          <Button
            icon="share-variant-outline"
            label={t('Share link')}
            onPress={() =>
              shareText(
                `${t('See your statement from {flat} on Flatmate. The code is {code}.', { flat, code })}\n${inviteLinkFor(code)}`,
              )
            }
          />
        </Sheet>
      )}
    </>
  );
}
