import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { COLORS } from '../theme/colors';

export default function IconBadge({ icon: Icon }: { icon: LucideIcon }) {
  return (
    <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-tint">
      <Icon size={28} strokeWidth={1.75} color={COLORS.accent} />
    </View>
  );
}
