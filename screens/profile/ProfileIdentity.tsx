import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Avatar from '../../components/Avatar';
import StyledText from '../../components/StyledText';
import Tag from '../../components/Tag';
import type { Profile } from '../../shared/responses/community';

const LONG_NICKNAME_LENGTH = 14;

export default function ProfileIdentity({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-4">
      <Avatar member={profile} size={64} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <StyledText
            role="heading"
            variant={profile.nickname.length > LONG_NICKNAME_LENGTH ? 'heading' : 'title'}
            className="max-w-full"
          >
            {profile.nickname}
          </StyledText>
          {profile.scentCode && <Tag label={profile.scentCode} />}
        </View>
        <StyledText variant="caption" tone="quiet">
          {t('community.profile.followers', { count: profile.followerCount })}
          {' · '}
          {t('community.profile.following', { count: profile.followingCount })}
        </StyledText>
      </View>
    </View>
  );
}
