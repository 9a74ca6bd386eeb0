import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useDeleteReview } from '../../hooks/useReviews';

/** Deletes a review, then closes its editor and its thread wherever they are in the stack. */
export function useReviewRemoval() {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { mutateAsync, isPending, isSuccess } = useDeleteReview();

  async function remove(reviewId: string) {
    await mutateAsync(reviewId);
    toast.show(t('community.review.removed'));
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        ({ params = {} }) => !('reviewId' in params && params.reviewId === reviewId),
      );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  return { remove, busy: isPending || isSuccess };
}
