import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import MembersOnly from '../../components/MembersOnly';
import Screen from '../../components/Screen';
import { useIsMember } from '../../hooks/useMembersOnly';
import { useViewer } from '../../hooks/useViewer';
import type { TabScreenProps } from '../../navigation/types';
import ProfileView from './ProfileView';

export default function OwnProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { userId } = useViewer();
  const isMember = useIsMember();
  return (
    <Screen
      title={t('common.tabs.Profile')}
      scroll={!isMember}
      action={
        <IconButton
          icon={Settings}
          label={t('common.settings')}
          onPress={() => navigation.navigate('Settings')}
          className="-mr-2"
        />
      }
    >
      <MembersOnly
        icon={UserRound}
        title={t('community.profile.guestTitle')}
        message={t('community.profile.guestMessage')}
      >
        {userId && <ProfileView userId={userId} />}
      </MembersOnly>
    </Screen>
  );
}
