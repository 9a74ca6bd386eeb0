import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Byline from '../../components/reviews/Byline';
import StyledText from '../../components/StyledText';
import { useDeleteComment } from '../../hooks/useComments';
import { useOnline } from '../../hooks/useOnline';
import { useViewer } from '../../hooks/useViewer';
import type { Comment } from '../../shared/responses/community';
import DeletePostButton from './DeletePostButton';
import ReportButton from './ReportButton';

interface CommentProps {
  comment: Comment;
  onReply(comment: Comment): void;
}

function CommentEntry({ comment, onReply }: CommentProps) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isOwn = useViewer().userId === comment.author?.id;
  const deletion = useDeleteComment(comment.id);
  if (comment.status !== 'visible' && !isOwn) {
    return <StyledText tone="quiet">{t(`community.comment.${comment.status}`)}</StyledText>;
  }
  return (
    <View testID="comment" className="gap-1">
      <Byline post={comment} />
      <StyledText>{comment.text}</StyledText>
      <View className="-mx-4 -mb-3 -mt-1 flex-row flex-wrap">
        <Button
          compact
          variant="plain"
          label={t('community.comment.reply')}
          disabled={!isOnline}
          onPress={() => onReply(comment)}
        />
        {isOwn ? (
          <DeletePostButton
            type="comment"
            busy={deletion.isPending}
            onDelete={deletion.mutateAsync}
          />
        ) : (
          <ReportButton targetType="comment" targetId={comment.id} />
        )}
      </View>
    </View>
  );
}

export default function CommentCard({ comment, onReply }: CommentProps) {
  return (
    <Card className="gap-4 p-4">
      <CommentEntry comment={comment} onReply={onReply} />
      {comment.replies.map(reply => (
        <View key={reply.id} className="ml-1 border-l-2 border-rule pl-4">
          <CommentEntry comment={reply} onReply={onReply} />
        </View>
      ))}
    </Card>
  );
}
