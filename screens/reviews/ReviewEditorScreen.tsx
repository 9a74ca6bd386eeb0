import { useTranslation } from 'react-i18next';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useReview } from '../../hooks/useReviews';
import type { StackScreenProps } from '../../navigation/types';
import ReviewForm from './ReviewForm';

function StoredReviewForm({ reviewId }: { reviewId: string }) {
  const query = useReview(reviewId);
  // Formik reads `initialValues` once, so the form mounts only after the refetch has settled.
  const data = query.isFetchedAfterMount ? query.data : undefined;
  return (
    <QueryView query={{ ...query, data }}>
      {review => <ReviewForm perfumeId={review.perfumeId} review={review} />}
    </QueryView>
  );
}

export default function ReviewEditorScreen({ route }: StackScreenProps<'ReviewEditor'>) {
  const { t } = useTranslation();
  const { perfumeId, perfumeName, reviewId } = route.params;
  return (
    <Screen
      title={t(reviewId ? 'community.review.edit' : 'community.review.write')}
      subtitle={perfumeName}
    >
      {reviewId ? <StoredReviewForm reviewId={reviewId} /> : <ReviewForm perfumeId={perfumeId} />}
    </Screen>
  );
}
