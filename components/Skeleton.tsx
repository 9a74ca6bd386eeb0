import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const animations = css.create({
  pulse: {
    animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0.45 } }),
    animationDuration: '800ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

interface SkeletonProps {
  /** The size of each block. */
  className?: string;
  count?: number;
  horizontal?: boolean;
}

export default function Skeleton({ className = 'h-28', count = 1, horizontal }: SkeletonProps) {
  const { t } = useTranslation();
  const reducedMotion = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={!reducedMotion && animations.pulse}
    >
      <View className={clsx('gap-3 overflow-hidden', horizontal && 'flex-row')}>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} className={clsx('rounded-card bg-rule', className)} />
        ))}
      </View>
    </Animated.View>
  );
}
