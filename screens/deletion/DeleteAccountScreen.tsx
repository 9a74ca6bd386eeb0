import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import StyledText from '../../components/StyledText';
import Button from '../../components/Button';
import OfflineNotice from '../../components/OfflineNotice';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import ToggleRow from '../../components/ToggleRow';
import { useAccount } from '../../hooks/useAccount';
import {
  useDataExport,
  useDeleteAccount,
  useDeletionPreview,
} from '../../hooks/useAccountDeletion';
import { useOnline } from '../../hooks/useOnline';
import { newReceiptKey } from '../../services/deletionRequest';
import Consequences from './Consequences';
import TypedConfirmation from './TypedConfirmation';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const account = useAccount();
  const preview = useDeletionPreview();
  const dataExport = useDataExport();
  const deletion = useDeleteAccount();
  const [receiptKey] = useState(newReceiptKey);
  const [erasePostsNow, setErasePostsNow] = useState(false);

  return (
    <Screen title={t('deletion.title')}>
      <QueryView query={account}>
        {member => (
          <>
            <StyledText tone="quiet">{t('deletion.intro')}</StyledText>
            <QueryView compact query={preview} skeleton={<Skeleton className="h-56" />}>
              {counts => <Consequences preview={counts} erasePostsNow={erasePostsNow} />}
            </QueryView>
            <ToggleRow
              label={t('deletion.erasePostsNow')}
              value={erasePostsNow}
              onChange={setErasePostsNow}
              disabled={deletion.isPending}
            />
            <Button
              variant="secondary"
              label={t('deletion.download')}
              busy={dataExport.isPending}
              disabled={!isOnline || deletion.isPending}
              onPress={dataExport.mutate}
            />
            <OfflineNotice />
            <TypedConfirmation
              account={member}
              disabled={!isOnline || dataExport.isPending}
              busy={deletion.isPending}
              onConfirm={() => deletion.mutate({ receiptKey, erasePostsNow })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
