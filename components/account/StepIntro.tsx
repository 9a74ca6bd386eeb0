import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import StyledText from '../StyledText';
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
      <StyledText role="heading" variant="display">
        {title}
      </StyledText>
      <StyledText tone="quiet">{message}</StyledText>
    </View>
  );
}
