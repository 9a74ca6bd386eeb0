import { View } from 'react-native';
import { COLORS } from '../theme/colors';
import Button from './Button';
import Card from './Card';
import type { EmptyStateProps } from './EmptyState';
import StyledText from './StyledText';

export default function CompactEmptyState({ icon: Icon, title, message, action }: EmptyStateProps) {
  return (
    <Card className="gap-3 p-4">
      <View accessible className="flex-row items-center gap-4">
        <Icon size={22} strokeWidth={1.75} color={COLORS.accent} />
        <View className="flex-1">
          <StyledText variant="bodyStrong">{title}</StyledText>
          <StyledText variant="caption" tone="quiet">
            {message}
          </StyledText>
        </View>
      </View>
      {action && <Button compact {...action} />}
    </Card>
  );
}
