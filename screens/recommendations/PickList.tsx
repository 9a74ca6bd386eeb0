import { useNavigation } from '@react-navigation/native';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import OfflineNotice from '../../components/OfflineNotice';
import type { Recommendation } from '../../shared/responses/perfumes';
import PickCard from './PickCard';

export default function PickList({ picks }: { picks: Recommendation[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (picks.length === 0) {
    return (
      <EmptyState
        icon={Sparkle}
        title={t('discovery.picks.noneTitle')}
        message={t('discovery.picks.noneMessage')}
        action={{
          label: t('discovery.search.field'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
        }}
      />
    );
  }
  return (
    <View className="gap-3">
      <OfflineNotice />
      {picks.map((pick, index) => (
        <PickCard key={pick.perfumeId} pick={pick} index={index} />
      ))}
    </View>
  );
}
