import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Review } from '../../shared/responses/community';
import { formatAuthor, formatDate } from '../../utils/format';
import Avatar from '../Avatar';
import StyledText from '../StyledText';
import HiddenTag from './HiddenTag';

type SignedPost = Pick<Review, 'author' | 'createdAt' | 'status'> &
  Partial<Pick<Review, 'editedAt'>>;

export default function Byline({
  post: { author, createdAt, editedAt, status },
}: {
  post: SignedPost;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = formatDate(createdAt);
  const signature = (
    <View className="min-h-11 flex-row items-center gap-3">
      <Avatar member={author} size={36} />
      <View className="flex-1">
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
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        {author ? (
          <Pressable
            role="button"
            onPress={() => navigation.navigate('Member', { userId: author.id })}
            className="active:opacity-70"
          >
            {signature}
          </Pressable>
        ) : (
          signature
        )}
      </View>
      <HiddenTag status={status} />
    </View>
  );
}
