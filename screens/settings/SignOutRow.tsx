import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useSignOut } from '../../hooks/useAuth';
import SettingsRow from './SettingsRow';

export default function SignOutRow() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <SettingsRow
        icon={LogOut}
        label={t('settings.signOut.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking || signOut.isPending}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.confirm')}
        busy={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
