import { msg, t } from '@flatmate/core';
import type { ReactNode } from 'react';
import { useInstallOffer } from '../../api/install-offer';
import { Button, Card, Row } from '../../components';
import {
  promptToInstall,
  useInstallWay,
  type InstallWay,
} from '../../platform/installing';

const EXPLANATIONS: Record<InstallWay, string> = {
  prompt: msg('It then opens like any app, also in a shop with no signal.'),
  shareMenu: msg(
    'A browser tab that you leave for seven days is signed out and loses its unsent changes; the home screen keeps them. Tap Share, then “Add to Home Screen”, and sign in once more from there.',
  ),
};

function Offer({ way }: { way: InstallWay }): ReactNode {
  const { isDue, settle } = useInstallOffer();
  if (!isDue) return null;
  return (
    <Card
      icon="cellphone-arrow-down"
      title={t('Add Flatmate to your home screen')}
      subtitle={t(EXPLANATIONS[way])}
    >
      <Row wrap>
        {way === 'prompt' && (
          <Button
            label={t('Install')}
            onPress={() => void promptToInstall().finally(settle)}
          />
        )}
        <Button
          kind="text"
          label={way === 'prompt' ? t('No thanks') : t('Got it')}
          onPress={settle}
        />
      </Row>
    </Card>
  );
}

/** Shows until it is answered, in a browser that can install the app. */
export function InstallOffer(): ReactNode {
  const way = useInstallWay();
  return way && <Offer way={way} />;
}
