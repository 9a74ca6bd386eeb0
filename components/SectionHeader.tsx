import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import StyledText from './StyledText';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
  className?: string;
}

export default function SectionHeader({ title, action, className }: SectionHeaderProps) {
  return (
    <View className={clsx('flex-row items-center gap-3', className)}>
      <StyledText role="heading" variant="heading" className="flex-1">
        {title}
      </StyledText>
      {action}
    </View>
  );
}
