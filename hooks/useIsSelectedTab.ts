import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Unlike `useIsFocused`, stays true while a stack screen covers the tab. */
export function useIsSelectedTab(): boolean {
  const navigation = useNavigation();
  const route = useRoute();
  // Tabs mount lazily, when first selected.
  const [isSelected, setSelected] = useState(true);
  // `useNavigationState` misses a tab change made by `navigate('Tabs', { screen })`.
  useEffect(
    () =>
      navigation.addListener('state', ({ data: { state } }) =>
        setSelected(state.routes[state.index].key === route.key),
      ),
    [navigation, route.key],
  );
  return isSelected;
}
