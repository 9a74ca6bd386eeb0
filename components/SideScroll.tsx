import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

/** A row that scrolls sideways, out through the screen's margins. */
export default function SideScroll({
  className,
  children,
}: PropsWithChildren<{ className: string }>) {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className={clsx('flex-row px-5', className)}>{children}</View>
      </ScrollView>
    </View>
  );
}
