import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WEAR_QUALITIES } from '../../shared/enums';
import { STARS } from '../../shared/limits';
import type { Review } from '../../shared/responses/community';
import StyledText from '../StyledText';
import Stars from './Stars';

export default function ReviewBody({ review, lines }: { review: Review; lines?: number }) {
  const { t } = useTranslation();
  if (review.rating === null) {
    return <StyledText tone="quiet">{t('community.review.removed')}</StyledText>;
  }
  const wear = WEAR_QUALITIES.filter(quality => review[quality]).map(
    quality => `${t(`community.review.${quality}.name`)} ${review[quality]}/${STARS.max}`,
  );
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Stars rating={review.rating} />
        <StyledText variant="caption" tone="quiet">
          {wear.join(' · ')}
        </StyledText>
      </View>
      <StyledText numberOfLines={lines}>{review.text}</StyledText>
    </View>
  );
}
