import type { RefetchOptions } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useToast } from '../contexts/ToastContext';
import { COLORS } from '../theme/colors';
import { useOnline } from './useOnline';

/** Compatible with a query's `refetch`. */
export type RefreshCallback = (options?: RefetchOptions) => Promise<unknown>;

/** Returns a list's `refreshControl`. A background refetch does not show its spinner. */
export function usePullToRefresh(onRefresh?: RefreshCallback) {
  const toast = useToast();
  const isOnline = useOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }

  const handleRefresh = async () => {
    if (isOnline) {
      setRefreshing(true);
      await onRefresh({ throwOnError: true }).catch(toast.showError);
      setRefreshing(false);
    }
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={COLORS.accent}
      colors={[COLORS.accent]}
    />
  );
}
