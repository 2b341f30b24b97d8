import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TutorialPlayer } from '@/components/learn/TutorialPlayer';

export function VideoScreen(): ReactElement {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Screen header={<ScreenHeader title="Video tutorial" hasBackButton />}>
      {/* A new key releases the failed player and creates another. */}
      <TutorialPlayer key={retryCount} onRetry={() => setRetryCount(retryCount + 1)} />
    </Screen>
  );
}
