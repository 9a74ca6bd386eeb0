import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import StyledText from '../../components/StyledText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import { useViewer } from '../../hooks/useViewer';
import type { StackScreenProps } from '../../navigation/types';
import AccountDetails from './AccountDetails';
import LanguagePicker from './LanguagePicker';
import SettingsRow from './SettingsRow';
import SignOutRow from './SignOutRow';

export default function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { isSignedIn, isModerator } = useViewer();
  return (
    <Screen title={t('common.settings')}>
      {isSignedIn && <AccountDetails />}
      <LanguagePicker />
      {isSignedIn ? (
        <Card className="mt-2 py-1">
          {isModerator && (
            <SettingsRow
              icon={Shield}
              label={t('settings.admin')}
              onPress={() => navigation.navigate('Admin')}
            />
          )}
          <SignOutRow />
          <SettingsRow
            icon={Trash}
            tone="danger"
            label={t('deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      ) : (
        <Card className="mt-2 gap-3 p-4">
          <StyledText tone="quiet">{t('settings.guest')}</StyledText>
          <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
        </Card>
      )}
    </Screen>
  );
}
