import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Perfume } from '../../shared/responses/perfumes';
import Card from '../Card';
import StyledText from '../StyledText';
import AverageRating from './AverageRating';
import { describeEdition } from './describeEdition';
import DiscontinuedTag from './DiscontinuedTag';
import PerfumeLink from './PerfumeLink';
import PerfumeName from './PerfumeName';
import PerfumePicture from './PerfumePicture';

export default memo(function PerfumeRow({ perfume }: { perfume: Perfume }) {
  const { t } = useTranslation();
  return (
    <PerfumeLink perfumeId={perfume.id}>
      <Card className="flex-row gap-3 p-2.5">
        <PerfumePicture perfume={perfume} className="min-h-20 w-[68px] rounded-field" />
        <View className="flex-1 justify-center gap-1">
          <PerfumeName perfume={perfume} />
          <StyledText variant="caption" tone="quiet">
            {describeEdition(perfume, t)}
          </StyledText>
          {perfume.ratingCount > 0 && <AverageRating perfume={perfume} />}
          <DiscontinuedTag perfume={perfume} />
        </View>
      </Card>
    </PerfumeLink>
  );
});
