import type { ViewStyle } from 'react-native';
import { COLORS } from './colors';

export const SHADOWS = {
  card: { boxShadow: `0 2px 8px ${COLORS.ink}0A` },
  floating: { boxShadow: `0 8px 24px ${COLORS.ink}24` },
} satisfies Record<string, ViewStyle>;
