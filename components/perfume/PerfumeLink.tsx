import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { Pressable, type PressableProps } from 'react-native';
import type { StackParams, StackScreenProps } from '../../navigation/types';

interface PerfumeLinkProps extends PressableProps {
  perfumeId: string;
}

export default function PerfumeLink({ perfumeId, className, ...props }: PerfumeLinkProps) {
  const navigation = useNavigation<StackScreenProps<keyof StackParams>['navigation']>();
  return (
    <Pressable
      role="button"
      // Pushed, so that Back retraces similar perfumes, and only once for a double tap.
      onPress={() => navigation.isFocused() && navigation.push('Perfume', { perfumeId })}
      className={clsx('active:opacity-70', className)}
      {...props}
    />
  );
}
