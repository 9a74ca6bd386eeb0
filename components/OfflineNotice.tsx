import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../hooks/useOnline';
import Notice from './Notice';

/** Goes beside a write action, to say why it is disabled. */
export default function OfflineNotice() {
  const { t } = useTranslation();
  return useOnline() ? null : <Notice icon={WifiOff} message={t('common.offline.readOnly')} />;
}
