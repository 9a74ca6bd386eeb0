import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Byline from '../../components/reviews/Byline';
import ReviewBody from '../../components/reviews/ReviewBody';
import ReviewedPerfume from '../../components/reviews/ReviewedPerfume';
import { useOnline } from '../../hooks/useOnline';
import { useViewer } from '../../hooks/useViewer';
import type { Review } from '../../shared/responses/community';
import DeletePostButton from './DeletePostButton';
import ReportButton from './ReportButton';
import { useReviewRemoval } from './useReviewRemoval';

function OwnActions({ review: { id, perfume } }: { review: Review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const removal = useReviewRemoval();
  const edit = () =>
    navigation.navigate('ReviewEditor', {
      perfumeId: perfume.id,
      perfumeName: perfume.name,
      reviewId: id,
    });
  return (
    <>
      <Button
        compact
        variant="plain"
        label={t('common.edit')}
        disabled={!isOnline}
        onPress={edit}
      />
      <DeletePostButton type="review" busy={removal.busy} onDelete={() => removal.remove(id)} />
    </>
  );
}

export default function ThreadReview({ review }: { review: Review }) {
  const { userId } = useViewer();
  const isPlaceholder = review.status === 'deleted';
  return (
    <Card className="gap-3 p-4">
      <ReviewedPerfume perfume={review.perfume} />
      {!isPlaceholder && <Byline post={review} />}
      <ReviewBody review={review} />
      {!isPlaceholder && (
        <View className="-m-3 flex-row flex-wrap justify-end">
          {review.author?.id === userId ? (
            <OwnActions review={review} />
          ) : (
            <ReportButton targetType="review" targetId={review.id} />
          )}
        </View>
      )}
    </Card>
  );
}
