import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import NicknameForm from '../../components/account/NicknameForm';
import StepIntro from '../../components/account/StepIntro';
import QueryView from '../../components/QueryView';
import { useAccount } from '../../hooks/useAccount';

/** Is done as soon as the account has a nickname: at once for a member who returns. */
export default function NicknameStep({ onDone }: { onDone(): void }) {
  const { t } = useTranslation();
  const account = useAccount();
  const isDone = Boolean(account.data?.nickname);

  useEffect(() => {
    if (isDone) {
      onDone();
    }
  }, [isDone, onDone]);

  return isDone ? null : (
    <QueryView query={account}>
      {() => (
        <>
          <StepIntro
            icon={UserRound}
            title={t('auth.nickname.title')}
            message={t('auth.nickname.intro')}
          />
          <NicknameForm nickname={null} submitLabel={t('auth.nickname.submit')} />
        </>
      )}
    </QueryView>
  );
}
