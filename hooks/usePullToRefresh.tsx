import type { RefetchOptions } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useToast } from '../contexts/ToastContext';
import { COLORS } from '../theme/colors';
import { useOnline } from './useOnline';

/** Compatible with a query's `refetch`. */
export type Refresh = (options?: RefetchOptions) => Promise<unknown>;

/** Returns a list's `refreshControl`. A background refetch does not show its spinner. */
export function usePullToRefresh(onRefresh?: Refresh) {
  const toast = useToast();
  const isOnline = useOnline();
  const [isRefreshing, setRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={async () => {
          if (isOnline) {
            setRefreshing(true);
            await onRefresh({ throwOnError: true }).catch(toast.showError);
            setRefreshing(false);
          }
        }}
        tintColor={COLORS.accent}
        colors={[COLORS.accent]}
      />
    )
  );
}
