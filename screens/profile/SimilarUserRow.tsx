import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import StyledText from '../../components/StyledText';
import type { SimilarUser } from '../../shared/responses/community';

export default function SimilarUserRow({ member }: { member: SimilarUser }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Member', { userId: member.id })}
      className="active:opacity-70"
    >
      <Card className="flex-row items-center gap-3 p-4">
        <Avatar member={member} size={48} />
        <View className="flex-1">
          <StyledText variant="bodyStrong" numberOfLines={1}>
            {member.nickname}
          </StyledText>
          <StyledText variant="caption" tone="quiet">
            <StyledText variant="label" tone="accent">
              {member.scentCode}
            </StyledText>
            {' · '}
            {t(`taste.identities.${member.scentCode}.title`)}
          </StyledText>
          {member.sharedPerfumes > 0 && (
            <StyledText variant="caption" tone="quiet">
              {t('community.similar.shared', { count: member.sharedPerfumes })}
            </StyledText>
          )}
        </View>
      </Card>
    </Pressable>
  );
}
