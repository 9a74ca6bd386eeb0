import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import AppText from './AppText';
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
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="quiet" className="max-w-xs text-center">
          {message}
        </AppText>
      )}
      {action && <Button className="mt-3 min-w-44" {...action} />}
    </View>
  );
}
