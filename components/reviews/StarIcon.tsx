import Star from 'lucide-react-native/icons/star';
import { STARS } from '../../shared/limits';
import { COLORS, FAMILY_COLORS } from '../../theme/colors';

export const STAR_VALUES = Array.from({ length: STARS.max }, (_, index) => index + 1);

export default function StarIcon({ size, filled }: { size: number; filled: boolean }) {
  const color = filled ? FAMILY_COLORS.amber : COLORS.control;
  return <Star size={size} color={color} fill={filled ? color : 'none'} strokeWidth={1.5} />;
}
