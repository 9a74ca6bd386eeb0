import { useIsFocused } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import PerfumeRail from '../../components/perfume/PerfumeRail';
import { useRecommendations } from '../../hooks/useRecommendations';
import type { ScentCode } from '../../shared/taste';

export default function PicksRail({ code, onOpenAll }: { code: ScentCode; onOpenAll(): void }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useRecommendations(useIsFocused());
  return (
    <PerfumeRail
      title={t('common.tabs.ForYou')}
      query={{ data: data?.map(pick => pick.perfume), error, refetch }}
      action={
        <View className="-my-2">
          <Chip
            variant="tinted"
            label={code}
            aria-label={t('discovery.home.allPicks', { code })}
            trailingIcon={ChevronRight}
            onPress={onOpenAll}
          />
        </View>
      }
    />
  );
}
