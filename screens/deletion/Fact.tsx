import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';

export default function Fact({ heading, children }: PropsWithChildren<{ heading: string }>) {
  return (
    <View className="gap-1">
      <AppText role="heading" variant="overline" tone="quiet">
        {heading}
      </AppText>
      {children}
    </View>
  );
}
