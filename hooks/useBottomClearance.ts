import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const GAP = 16;

/** The bottom padding that keeps content clear of the floating tab bar, or of the home bar. */
export function useBottomClearance() {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return { paddingBottom: (tabBarHeight ?? bottom) + GAP };
}
