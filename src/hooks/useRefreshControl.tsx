import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import type { StatusRefresh } from '@/hooks/useStatusRefresh';
import { usePalette } from '@/theme/color-scheme-context';

/** A hook, not a component, because a scroll view clones the RefreshControl element itself. */
export function useRefreshControl(
  refresh: StatusRefresh,
  topInset = 0,
): ReactElement<RefreshControlProps> {
  const palette = usePalette();

  return (
    <RefreshControl
      refreshing={refresh.isRefreshing}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surfaceRaised}
      progressViewOffset={topInset}
      onRefresh={refresh.refreshStatuses}
    />
  );
}
