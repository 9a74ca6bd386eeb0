import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { COLORS } from '../theme/colors';
import { useOnline } from './useOnline';

/** A list's `refreshControl`. It spins only for a pull, never for a fetch in the background. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const isOnline = useOnline();
  const [pulled, setPulled] = useState(false);
  return (
    refresh && (
      <RefreshControl
        refreshing={pulled && isOnline}
        onRefresh={() => {
          setPulled(true);
          void refresh().finally(() => setPulled(false));
        }}
        tintColor={COLORS.accent}
        colors={[COLORS.accent]}
      />
    )
  );
}
