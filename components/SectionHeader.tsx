import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import AppText from './AppText';

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
  className?: string;
}

export default function SectionHeader({ title, action, className }: SectionHeaderProps) {
  return (
    <View className={clsx('flex-row items-center gap-3', className)}>
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {action}
    </View>
  );
}
