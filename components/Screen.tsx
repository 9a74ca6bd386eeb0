import { useScrollToTop } from '@react-navigation/native';
import { type Key, type PropsWithChildren, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { type RefreshCallback, usePullToRefresh } from '../hooks/usePullToRefresh';
import OfflineBanner from './OfflineBanner';
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the usual header. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False where the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** A new value remounts the content, which resets its scroll offset. */
  contentKey?: Key;
  onRefresh?: RefreshCallback;
}

export default function Screen({
  header,
  footer,
  scroll = true,
  contentKey,
  onRefresh,
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>) {
  const { top, left, right } = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const refreshControl = usePullToRefresh(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  // iOS scrolls a focused field into view only with `automaticallyAdjustKeyboardInsets`.
  const hasKeyboardInsets = Platform.OS === 'ios' && scroll && !footer;
  return (
    // Android draws edge to edge, so there too the window does not shrink for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!hasKeyboardInsets}
      className="flex-1 bg-page"
    >
      <View className="flex-1" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <OfflineBanner />
        {header ?? <ScreenHeader {...headerProps} />}
        {scroll ? (
          <ScrollView
            key={contentKey}
            ref={scrollViewRef}
            automaticallyAdjustKeyboardInsets={hasKeyboardInsets}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerClassName="grow"
          >
            <View className="grow gap-4 px-5 pb-4" style={!footer && clearance}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && (
          <View className="gap-3 px-5 pt-3" style={clearance}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
