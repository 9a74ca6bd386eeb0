import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Review } from '../../shared/responses/community';
import { formatAuthor, formatDate } from '../../utils/format';
import Avatar from '../Avatar';
import StyledText from '../StyledText';
import HiddenTag from './HiddenTag';

type BylinePost = Pick<Review, 'author' | 'createdAt' | 'status'> &
  Partial<Pick<Review, 'editedAt'>>;

export default function Byline({
  post: { author, createdAt, editedAt, status },
}: {
  post: BylinePost;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = formatDate(createdAt);
  const authorRow = (
    <View className="min-h-11 flex-row items-center gap-3">
      <Avatar member={author} size={36} />
      <View className="shrink">
        <StyledText variant="bodyStrong" tone={author ? 'ink' : 'quiet'} numberOfLines={1}>
          {formatAuthor(author)}
        </StyledText>
        <StyledText variant="caption" tone="quiet">
          {editedAt ? t('community.review.edited', { date }) : date}
        </StyledText>
      </View>
    </View>
  );
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="max-w-full grow">
        {author ? (
          <Pressable
            role="button"
            onPress={() => navigation.navigate('Member', { userId: author.id })}
            className="active:opacity-70"
          >
            {authorRow}
          </Pressable>
        ) : (
          authorRow
        )}
      </View>
      <HiddenTag status={status} />
    </View>
  );
}
