import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import OfflineNotice from '../../components/OfflineNotice';
import { useCloseDeletion, useDeleteAccount } from '../../hooks/useAccountDeletion';
import { useOnline } from '../../hooks/useOnline';
import { useViewer } from '../../hooks/useViewer';
import type { DeletionRequest } from '../../services/deletionRequest';
import OutcomeLayout from './OutcomeLayout';

export default function NothingDeleted({ request }: { request: DeletionRequest }) {
  const { t } = useTranslation();
  const { isSignedIn } = useViewer();
  const isOnline = useOnline();
  const deletion = useDeleteAccount();
  const close = useCloseDeletion();
  // Another device may have deleted the account first, under a key of its own.
  const outcome = isSignedIn ? 'notDeleted' : 'signedOut';

  const choices = (
    <>
      <OfflineNotice />
      <Button
        variant="danger"
        label={t('common.retry')}
        busy={deletion.isPending}
        disabled={!isOnline}
        onPress={() => deletion.mutate(request)}
      />
      <Button
        variant="secondary"
        label={t('deletion.notDeleted.keep')}
        disabled={deletion.isPending}
        onPress={close}
      />
    </>
  );
  return (
    <OutcomeLayout
      icon={CircleAlert}
      title={t(`deletion.${outcome}.title`)}
      message={t(`deletion.${outcome}.message`)}
      actions={isSignedIn ? choices : <Button label={t('common.close')} onPress={close} />}
    />
  );
}
