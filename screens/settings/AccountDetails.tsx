import { useTranslation } from 'react-i18next';
import NicknameForm from '../../components/account/NicknameForm';
import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import { useToast } from '../../contexts/ToastContext';
import { useAccount } from '../../hooks/useAccount';
import AvatarEditor from './AvatarEditor';

export default function AccountDetails() {
  const { t } = useTranslation();
  const toast = useToast();
  return (
    <QueryView compact query={useAccount()} skeleton={<Skeleton className="h-24" count={2} />}>
      {account => (
        <>
          <AvatarEditor account={account} />
          <NicknameForm
            key={account.nickname}
            nickname={account.nickname}
            submitLabel={t('settings.saveNickname')}
            onSaved={() => toast.show(t('settings.nicknameSaved'))}
          />
        </>
      )}
    </QueryView>
  );
}
