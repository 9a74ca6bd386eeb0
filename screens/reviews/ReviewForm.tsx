import { useTranslation } from 'react-i18next';
import DiscardGuard from '../../components/DiscardGuard';
import InvalidFormHint from '../../components/InvalidFormHint';
import SubmitButton from '../../components/SubmitButton';
import TextField from '../../components/TextField';
import { useToast } from '../../contexts/ToastContext';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { usePayloadForm } from '../../hooks/usePayloadForm';
import { useSaveReview } from '../../hooks/useReviews';
import { WEAR_QUALITIES } from '../../shared/enums';
import { REVIEW_LENGTH } from '../../shared/limits';
import { ReviewPayload } from '../../shared/payloads/community';
import type { Review } from '../../shared/responses/community';
import DeletePostButton from './DeletePostButton';
import RatingInput from './RatingInput';
import { useReviewRemoval } from './useReviewRemoval';
import WearInput from './WearInput';

const BLANK: Pick<Review, keyof ReviewPayload> = {
  rating: null,
  text: '',
  longevity: null,
  sillage: null,
};

export default function ReviewForm({ perfumeId, review }: { perfumeId: string; review?: Review }) {
  const { t } = useTranslation();
  const toast = useToast();
  const saveMutation = useSaveReview(perfumeId, review?.id);
  const removal = useReviewRemoval();
  useGoBackWhen(saveMutation.isSuccess);
  const form = usePayloadForm({
    shape: ReviewPayload,
    initialValues: review ?? BLANK,
    onSubmit: async payload => {
      await saveMutation.mutateAsync(payload);
      toast.show(t('community.review.saved'));
    },
  });

  return (
    <>
      <RatingInput
        value={form.values.rating}
        onChange={rating => form.setFieldValue('rating', rating)}
        invalid={form.getFieldError('rating') !== undefined}
      />
      <TextField
        {...form.getTextFieldProps('text')}
        multiline
        label={t('community.review.text')}
        placeholder={t('community.review.placeholder')}
        limit={REVIEW_LENGTH.max}
        inputClassName="h-40"
      />
      {WEAR_QUALITIES.map(quality => (
        <WearInput
          key={quality}
          quality={quality}
          value={form.values[quality]}
          onChange={score => form.setFieldValue(quality, score)}
        />
      ))}
      <InvalidFormHint form={form} />
      <SubmitButton form={form} label={t('common.save')} />
      {review && (
        <DeletePostButton
          type="review"
          busy={removal.busy}
          onDelete={() => removal.remove(review.id)}
        />
      )}
      <DiscardGuard when={form.dirty && !saveMutation.isSuccess && !removal.busy} />
    </>
  );
}
