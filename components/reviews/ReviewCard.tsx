import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Review } from '../../shared/responses/community';
import { COLORS } from '../../theme/colors';
import Card from '../Card';
import StyledText from '../StyledText';
import Byline from './Byline';
import ReviewBody from './ReviewBody';
import ReviewedPerfume from './ReviewedPerfume';

interface ReviewCardProps {
  review: Review;
  withPerfume?: boolean;
}

export default function ReviewCard({ review, withPerfume }: ReviewCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="gap-3 p-4">
      {withPerfume && <ReviewedPerfume perfume={review.perfume} />}
      {review.status !== 'deleted' && <Byline post={review} />}
      <Pressable
        role="button"
        onPress={() => navigation.navigate('ReviewThread', { reviewId: review.id })}
        className="gap-3 active:opacity-70"
      >
        <ReviewBody review={review} lines={6} />
        <View className="flex-row items-center gap-1.5">
          <MessageCircle size={16} color={COLORS.accent} />
          <StyledText variant="label" tone="accent">
            {t('community.review.comments', { count: review.commentCount })}
          </StyledText>
        </View>
      </Pressable>
    </Card>
  );
}
