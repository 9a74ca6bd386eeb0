import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import DiscardGuard from '../../components/DiscardGuard';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import StyledText from '../../components/StyledText';
import TextField from '../../components/TextField';
import { useSendComment } from '../../hooks/useComments';
import { useMembersOnly } from '../../hooks/useMembersOnly';
import { useOnline } from '../../hooks/useOnline';
import { usePayloadForm } from '../../hooks/usePayloadForm';
import { COMMENT_LENGTH } from '../../shared/limits';
import { CommentPayload } from '../../shared/payloads/community';
import type { Comment } from '../../shared/responses/community';
import { formatAuthor } from '../../utils/format';

interface CommentComposerProps {
  reviewId: string;
  /** If true, Send is disabled, and the field is rendered only while it has text to copy. */
  isReviewUnavailable: boolean;
  replyingTo: Comment | null;
  onCancelReply(): void;
  onSent(): void;
  ref: Ref<TextInput>;
}

export default function CommentComposer({
  reviewId,
  isReviewUnavailable,
  replyingTo,
  onCancelReply,
  onSent,
  ref,
}: CommentComposerProps) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const sendMutation = useSendComment();
  const form = usePayloadForm({
    shape: CommentPayload,
    initialValues: { reviewId, text: '' },
    onSubmit: async (comment): Promise<void> => {
      await sendMutation.mutateAsync({ ...comment, parentId: replyingTo?.id });
      form.resetForm();
      onSent();
    },
  });
  const submitComment = useMembersOnly(form.submitValues);

  if (isReviewUnavailable && !form.dirty) {
    return null;
  }
  return (
    <>
      {isOnline ? <Notice tone="danger" message={form.submitError} /> : <OfflineNotice />}
      {replyingTo && (
        <View className="-my-3 flex-row items-center">
          <StyledText variant="label" tone="accent" numberOfLines={1} className="flex-1">
            {t('community.comment.replyingTo', { name: formatAuthor(replyingTo.author) })}
          </StyledText>
          <IconButton
            icon={X}
            tone="quiet"
            label={t('community.comment.stopReplying')}
            onPress={onCancelReply}
          />
        </View>
      )}
      <TextField
        {...form.getTextFieldProps('text')}
        ref={ref}
        multiline
        readOnly={form.isSubmitting}
        hideLabel
        label={t('community.comment.field')}
        placeholder={t('community.comment.field')}
        limit={form.dirty ? COMMENT_LENGTH.max : undefined}
        inputClassName="max-h-28"
        trailing={
          <IconButton
            icon={SendHorizontal}
            tone="accent"
            label={t('community.comment.send')}
            busy={form.isSubmitting}
            disabled={!isOnline || !form.dirty || isReviewUnavailable}
            onPress={submitComment}
          />
        }
      />
      <DiscardGuard when={form.dirty} />
    </>
  );
}
