import {useState} from 'react';
import type {RefreshControlProps} from 'react-native';
import {useTheme} from '../../theme';

/** The props of a themed RefreshControl, which spins until `onRefresh` settles. */
export function useRefreshProps(
  onRefresh?: () => Promise<unknown>,
): RefreshControlProps {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshItems() {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    refreshing: isRefreshing,
    onRefresh: refreshItems,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
