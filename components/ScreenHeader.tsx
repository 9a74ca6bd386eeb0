import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StyledText from './StyledText';
import IconButton from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Shown at the end of the title's row. */
  action?: ReactNode;
}

/** A tab has a large title. Any other screen has Back and a small one. */
export default function ScreenHeader({ title, subtitle, action }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View className="min-h-[60px] flex-row items-center px-5 py-2">
      {!isTab && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
          className="-ml-4"
        />
      )}
      <View className="flex-1">
        {title !== undefined && (
          <StyledText role="heading" variant={isTab ? 'display' : 'heading'} numberOfLines={2}>
            {title}
          </StyledText>
        )}
        {subtitle !== undefined && (
          <StyledText variant={isTab ? 'body' : 'caption'} tone="quiet" numberOfLines={2}>
            {subtitle}
          </StyledText>
        )}
      </View>
      {action}
    </View>
  );
}
