import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AverageRating from '../../components/perfume/AverageRating';
import { describeEdition } from '../../components/perfume/describeEdition';
import DiscontinuedTag from '../../components/perfume/DiscontinuedTag';
import PerfumePicture from '../../components/perfume/PerfumePicture';
import StyledText from '../../components/StyledText';
import type { Perfume } from '../../shared/responses/perfumes';

const LONG_NAME = 40;

export default function PerfumeIdentity({ perfume }: { perfume: Perfume }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <PerfumePicture perfume={perfume} className="mb-2.5 h-52 rounded-card" />
      <StyledText variant="overline" tone="accent">
        {perfume.brand.name}
      </StyledText>
      <StyledText role="heading" variant={perfume.name.length > LONG_NAME ? 'title' : 'display'}>
        {perfume.name}
      </StyledText>
      <StyledText tone="quiet">{describeEdition(perfume, t)}</StyledText>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {perfume.ratingCount > 0 ? (
          <AverageRating perfume={perfume} />
        ) : (
          <StyledText variant="caption" tone="quiet">
            {t('discovery.perfume.unrated')}
          </StyledText>
        )}
        <DiscontinuedTag perfume={perfume} />
      </View>
    </View>
  );
}
