import { View } from 'react-native';
import type { Review } from '../../shared/responses/community';
import StyledText from '../StyledText';

export default function PerfumeName({ perfume }: Pick<Review, 'perfume'>) {
  return (
    <View>
      <StyledText variant="overline" tone="quiet" numberOfLines={1}>
        {perfume.brand.name}
      </StyledText>
      <StyledText variant="heading" numberOfLines={2}>
        {perfume.name}
      </StyledText>
    </View>
  );
}
