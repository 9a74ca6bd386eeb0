import clsx from 'clsx';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from '../theme/shadows';

export default function Card({ className, ...props }: Omit<ViewProps, 'style'>) {
  return (
    <View
      className={clsx('rounded-card border border-rule bg-card', className)}
      style={SHADOWS.card}
      {...props}
    />
  );
}
