import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import AppText from '../AppText';
import IconBadge from '../IconBadge';

interface StepIntroProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export default function StepIntro({ icon, title, message }: StepIntroProps) {
  return (
    <View className="gap-2 py-2">
      <IconBadge icon={icon} />
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText tone="quiet">{message}</AppText>
    </View>
  );
}
