import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Perfume } from '../../shared/responses/perfumes';
import { formatNumber } from '../../utils/format';
import Stars from '../reviews/Stars';
import StyledText from '../StyledText';

export default function AverageRating({ perfume }: { perfume: Perfume }) {
  const { t } = useTranslation();
  const { ratingAvg, ratingCount: count } = perfume;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Stars rating={ratingAvg} />
      <StyledText aria-hidden variant="label">
        {formatNumber(ratingAvg, 1)}
      </StyledText>
      <StyledText variant="caption" tone="quiet">
        {t('discovery.perfume.reviewCount', { count, total: formatNumber(count) })}
      </StyledText>
    </View>
  );
}
