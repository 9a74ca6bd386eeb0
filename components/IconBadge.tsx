import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';
import { COLORS } from '../theme/colors';

/** In a shorter window, the badge would push the screen's main button out of view. */
const MIN_WINDOW_HEIGHT = 640;

export default function IconBadge({ icon: Icon }: { icon: LucideIcon }) {
  const { height } = useWindowDimensions();
  if (height < MIN_WINDOW_HEIGHT) {
    return null;
  }
  return (
    <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-tint">
      <Icon size={28} strokeWidth={1.75} color={COLORS.accent} />
    </View>
  );
}
