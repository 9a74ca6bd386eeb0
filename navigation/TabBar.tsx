import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import clsx from 'clsx';
import { useContext } from 'react';
import { Pressable, View } from 'react-native';
import StyledText from '../components/StyledText';
import { COLORS } from '../theme/colors';
import { SHADOWS } from '../theme/shadows';

const MIN_BOTTOM_GAP = 16;

export default function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      className="absolute inset-x-5 bottom-0"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_GAP) }}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View
        role="tablist"
        className="flex-row rounded-full border border-rule bg-card p-1.5"
        style={SHADOWS.floating}
      >
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key].options;
          const focused = index === state.index;
          const tone = focused ? 'inverse' : 'quiet';

          function handleTabPress() {
            if (focused) {
              // `useScrollToTop` listens for this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            } else {
              navigation.navigate(route.name, route.params);
            }
          }

          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={focused}
              onPress={handleTabPress}
              className={clsx(
                'min-h-12 grow items-center justify-center rounded-full py-1 active:opacity-70',
                focused ? 'bg-accent' : 'bg-card',
              )}
            >
              {tabBarIcon?.({ focused, color: COLORS[tone], size: 20 })}
              <StyledText variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {title}
              </StyledText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
