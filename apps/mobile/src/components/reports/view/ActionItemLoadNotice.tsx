import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useAppSelector } from '@/store/hooks';
import { selectLoadStatus } from '@/store/selectors/sync';

/** The first pull shows its reports before their action items, which may never follow. */
export function ActionItemLoadNotice(): ReactElement | null {
  const loadStatus = useAppSelector(selectLoadStatus);
  if (loadStatus === 'loaded') return null;
  if (loadStatus === 'loading') {
    return <Notice tone="primary" icon="time-outline" message="Action items are still loading." />;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message="Couldn’t load action items, so some may be missing here and in the PDF. Check your connection."
    />
  );
}
