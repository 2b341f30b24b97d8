import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useRefresh } from '@/hooks/useRefresh';
import { useTheme } from '@/theme/useTheme';

/** Pull to sync. On Android a scroll view passes itself and its style in through `viewProps`. */
export function SyncRefreshControl(viewProps: ViewProps): ReactElement {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh();
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...viewProps}
    />
  );
}
