import type { ReactNode } from 'react';
import { useInstallOffer } from '../../api/install-offer';
import { Button, Card, Row } from '../../components';
import {
  promptToInstall,
  useInstallWay,
  type InstallWay,
} from '../../platform/installing';

const EXPLANATIONS: Record<InstallWay, string> = {
  prompt: 'It then opens like any app, also in a shop with no signal.',
  shareMenu:
    'Tap Share in the browser’s menu, then “Add to Home Screen”. Open it from there and sign in once more.',
};

function Offer({ way }: { way: InstallWay }): ReactNode {
  const { isDue, settle } = useInstallOffer();
  if (!isDue) return null;
  return (
    <Card
      icon="cellphone-arrow-down"
      title="Add Flatmate to your home screen"
      subtitle={EXPLANATIONS[way]}
    >
      <Row wrap>
        {way === 'prompt' && (
          <Button
            label="Install"
            onPress={() => void promptToInstall().finally(settle)}
          />
        )}
        <Button
          kind="text"
          label={way === 'prompt' ? 'No thanks' : 'Got it'}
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
