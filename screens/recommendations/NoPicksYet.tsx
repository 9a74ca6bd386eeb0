import { useNavigation } from '@react-navigation/native';
import Sparkle from 'lucide-react-native/icons/sparkle';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import MembersOnly from '../../components/MembersOnly';
import QueryView from '../../components/QueryView';
import { useAccount } from '../../hooks/useAccount';

/** The next step towards picks: signing in, then the taste test. */
export default function NoPicksYet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <MembersOnly
      icon={Sparkle}
      title={t('discovery.picks.guestTitle')}
      message={t('discovery.picks.guestMessage')}
    >
      <QueryView query={account}>
        {() => (
          <EmptyState
            icon={Sparkle}
            title={t('discovery.invitation.title')}
            message={t('discovery.invitation.message')}
            action={{
              label: t('discovery.invitation.action'),
              onPress: () => navigation.navigate('TasteTest'),
            }}
          />
        )}
      </QueryView>
    </MembersOnly>
  );
}
