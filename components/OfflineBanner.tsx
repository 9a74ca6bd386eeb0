import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../hooks/useOnline';
import { COLORS } from '../theme/colors';
import StyledText from './StyledText';

export default function OfflineBanner() {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <View
      accessible
      role="alert"
      className="flex-row items-center justify-center gap-2 bg-ink px-5 py-2"
    >
      <WifiOff size={14} color={COLORS.inverse} />
      <StyledText variant="label" tone="inverse" className="shrink">
        {t('common.offline.banner')}
      </StyledText>
    </View>
  );
}
