import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import PagedList from '../../components/PagedList';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import Skeleton from '../../components/Skeleton';
import StyledText from '../../components/StyledText';
import { useToast } from '../../contexts/ToastContext';
import { useComments } from '../../hooks/useComments';
import { useReview } from '../../hooks/useReviews';
import type { StackScreenProps } from '../../navigation/types';
import type { Comment } from '../../shared/responses/community';
import CommentCard from './CommentCard';
import CommentComposer from './CommentComposer';
import ThreadReview from './ThreadReview';

export default function ReviewThreadScreen({ route }: StackScreenProps<'ReviewThread'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { reviewId } = route.params;
  const review = useReview(reviewId);
  const comments = useComments(reviewId);
  const inputRef = useRef<TextInput>(null);
  const [replyingTo, setReplyingTo] = useState<Comment | null>(null);
  // Stays true when a 404 or 403 clears `review.data`, so the composer keeps its text.
  const hasLoadedReview = review.dataUpdatedAt > 0;

  function startReply(comment: Comment) {
    setReplyingTo(comment);
    inputRef.current?.focus();
  }

  function finishComment() {
    setReplyingTo(null);
    Keyboard.dismiss();
    toast.show(t('community.comment.sent'));
  }

  return (
    <Screen
      title={t('community.review.title')}
      scroll={false}
      footer={
        hasLoadedReview && (
          <CommentComposer
            ref={inputRef}
            reviewId={reviewId}
            isReviewUnavailable={review.data === undefined}
            replyingTo={replyingTo}
            onCancelReply={() => setReplyingTo(null)}
            onSent={finishComment}
          />
        )
      }
    >
      <QueryView query={review} skeleton={<Skeleton count={3} className="mx-5 h-28" />}>
        {loadedReview => (
          <PagedList
            query={comments}
            headerQueries={[review]}
            keyExtractor={comment => comment.id}
            renderItem={({ item }) => <CommentCard comment={item} onReply={startReply} />}
            empty={<StyledText tone="quiet">{t('community.comment.none')}</StyledText>}
            header={
              <>
                <ThreadReview review={loadedReview} />
                <SectionHeader title={t('community.comment.heading')} className="pb-3 pt-5" />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
