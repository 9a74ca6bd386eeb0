import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { STARS } from '../../shared/limits';
import { COLORS, FAMILY_COLORS } from '../../theme/colors';

export const STAR_VALUES = Array.from({ length: STARS.max }, (_, index) => index + 1);

interface StarIconProps {
  size: number;
  /** Which star of the row this is. It is filled as far as the rating reaches. */
  value: number;
  rating: number;
}

export default function StarIcon({ size, value, rating }: StarIconProps) {
  const filledShare = rating - (value - 1);
  const empty = <Star size={size} color={COLORS.control} strokeWidth={1.5} />;
  const full = (
    <Star size={size} color={FAMILY_COLORS.amber} fill={FAMILY_COLORS.amber} strokeWidth={1.5} />
  );
  if (filledShare <= 0 || filledShare >= 1) {
    return filledShare > 0 ? full : empty;
  }
  return (
    <View>
      {empty}
      <View className="absolute overflow-hidden" style={{ width: size * filledShare }}>
        {full}
      </View>
    </View>
  );
}
