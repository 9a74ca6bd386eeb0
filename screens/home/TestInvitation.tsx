import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Bottle from '../../components/perfume/Bottle';
import StyledText from '../../components/StyledText';
import { FAMILY_COLORS } from '../../theme/colors';

export default function TestInvitation({ onAccept }: { onAccept(): void }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 rounded-card bg-tint p-4">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <StyledText role="heading" variant="heading">
            {t('discovery.invitation.title')}
          </StyledText>
          <StyledText variant="caption" tone="quiet">
            {t('discovery.invitation.message')}
          </StyledText>
        </View>
        <View aria-hidden className="h-20 w-14">
          <Bottle shape={1} colors={[FAMILY_COLORS.floral, FAMILY_COLORS.amber]} />
        </View>
      </View>
      <Button label={t('discovery.invitation.action')} onPress={onAccept} />
    </View>
  );
}
