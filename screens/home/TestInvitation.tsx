import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Bottle from '../../components/perfume/Bottle';
import StyledText from '../../components/StyledText';
import { useAccount } from '../../hooks/useAccount';
import { useMembersOnly } from '../../hooks/useMembersOnly';
import { FAMILY_COLORS } from '../../theme/colors';

export default function TestInvitation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  // A guest may turn out to be a member who has taken the test already.
  const start = useMembersOnly(() =>
    account.data?.scentCode
      ? navigation.navigate('Tabs', { screen: 'ForYou' })
      : navigation.navigate('TasteTest'),
  );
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
      <Button label={t('discovery.invitation.action')} onPress={start} />
    </View>
  );
}
