import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { usePalette } from '../../theme/usePalette.ts';

/** Returns the props of a `RefreshControl` that spins for a pull, not for a background refetch. */
export function usePullToRefresh(refresh: () => Promise<unknown>): RefreshControlProps {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refresh().finally(() => setIsRefreshing(false));
    },
    tintColor: palette.primary,
    colors: [palette.primary],
    progressBackgroundColor: palette.surface,
  };
}
