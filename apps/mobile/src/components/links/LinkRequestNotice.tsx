import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/selectors/sync';

interface LinkRequestNoticeProps {
  errorMessage: string | null;
  offlineMessage: string;
}

export function LinkRequestNotice({
  errorMessage,
  offlineMessage,
}: LinkRequestNoticeProps): ReactElement | null {
  const isOffline = useAppSelector(selectIsOffline);

  if (errorMessage) return <Notice tone="danger" icon="alert-circle" message={errorMessage} />;
  if (!isOffline) return null;
  return <Notice tone="warning" icon="cloud-offline-outline" message={offlineMessage} />;
}
