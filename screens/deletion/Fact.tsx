import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import StyledText from '../../components/StyledText';

export default function Fact({ heading, children }: PropsWithChildren<{ heading: string }>) {
  return (
    <View className="gap-1">
      <StyledText role="heading" variant="overline" tone="quiet">
        {heading}
      </StyledText>
      {children}
    </View>
  );
}
