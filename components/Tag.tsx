import clsx from 'clsx';
import { View } from 'react-native';
import StyledText from './StyledText';

const SURFACES = { accent: 'bg-tint', quiet: 'bg-rule', danger: 'bg-blush' };

interface TagProps {
  label: string;
  tone?: keyof typeof SURFACES;
  className?: string;
}

export default function Tag({ label, tone = 'accent', className }: TagProps) {
  return (
    <View className={clsx('max-w-full rounded-full px-2.5 py-1', SURFACES[tone], className)}>
      <StyledText variant="label" tone={tone}>
        {label}
      </StyledText>
    </View>
  );
}
