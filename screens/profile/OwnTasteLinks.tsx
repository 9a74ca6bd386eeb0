import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';

export default function OwnTasteLinks({ hasCode }: { hasCode: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!hasCode) {
    return (
      <Card>
        <EmptyState
          icon={Sparkles}
          title={t('community.profile.noCodeTitle')}
          message={t('community.profile.noCodeMessage')}
          action={{
            label: t('discovery.invitation.action'),
            onPress: () => navigation.navigate('TasteTest'),
          }}
        />
      </Card>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        compact
        variant="tinted"
        icon={Sparkles}
        label={t('community.profile.openCard')}
        onPress={() => navigation.navigate('TestResult')}
        className="grow"
      />
      <Button
        compact
        variant="tinted"
        icon={UsersRound}
        label={t('community.similar.title')}
        onPress={() => navigation.navigate('SimilarUsers')}
        className="grow"
      />
    </View>
  );
}
