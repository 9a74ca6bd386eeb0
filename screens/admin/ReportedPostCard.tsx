import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Byline from '../../components/reviews/Byline';
import StyledText from '../../components/StyledText';
import { useToast } from '../../contexts/ToastContext';
import { useOnline } from '../../hooks/useOnline';
import { type ModerationAction, useModeration } from '../../hooks/useReports';
import type { ReportQueue } from '../../shared/enums';
import type { ReportedPost } from '../../shared/responses/community';
import { formatAuthor } from '../../utils/format';

interface ReportedPostCardProps {
  post: ReportedPost;
  queue: ReportQueue;
}

export default function ReportedPostCard({ post, queue }: ReportedPostCardProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useOnline();
  const { mutateAsync, isPending, variables } = useModeration(post);
  const isHidden = post.status === 'hidden';
  const getButtonProps = (action: ModerationAction) => ({
    compact: true,
    busy: isPending && variables === action,
    disabled: !isOnline || isPending,
    onPress: () => mutateAsync(action).catch(toast.showError),
    className: 'grow',
  });

  return (
    <Card testID="reported-post" className="gap-3 p-4">
      <StyledText variant="overline" tone="quiet" numberOfLines={2}>
        {t(`admin.reports.${post.targetType}`, { perfume: post.perfumeName })}
      </StyledText>
      <Byline post={post} />
      <StyledText>{post.text}</StyledText>
      {post.reports.map(({ id, reporter, reason }) => (
        <View key={id} className="rounded-field bg-blush px-4 py-3">
          <StyledText variant="label" tone="danger">
            {t('admin.reports.by', { name: formatAuthor(reporter) })}
          </StyledText>
          <StyledText variant="caption">{reason || t('admin.reports.erasedReason')}</StyledText>
        </View>
      ))}
      <View className="flex-row flex-wrap gap-3">
        <Button
          {...getButtonProps('restore')}
          variant="secondary"
          label={t(isHidden ? 'admin.reports.restore' : 'admin.reports.keepVisible')}
        />
        {queue === 'open' && (
          <Button
            {...getButtonProps('hide')}
            label={t(isHidden ? 'admin.reports.keepHidden' : 'admin.reports.hide')}
          />
        )}
      </View>
    </Card>
  );
}
