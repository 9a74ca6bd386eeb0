import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import StyledText from './StyledText';
import Button, { type ButtonProps } from './Button';
import IconBadge from './IconBadge';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export default function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-5 py-8">
      <IconBadge icon={icon} />
      <StyledText role="heading" variant="title" className="text-center">
        {title}
      </StyledText>
      {message !== undefined && (
        <StyledText tone="quiet" className="max-w-xs text-center">
          {message}
        </StyledText>
      )}
      {action && <Button className="mt-3 min-w-44" {...action} />}
    </View>
  );
}
