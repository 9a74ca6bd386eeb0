import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import MembersOnly from '../../components/MembersOnly';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { useIsMember } from '../../hooks/useMembersOnly';
import { useTestDraft } from '../../hooks/useTestDraft';
import Questionnaire from './Questionnaire';

export default function TasteTestScreen() {
  const { t } = useTranslation();
  const isMember = useIsMember();
  const draft = useTestDraft();

  if (isMember && draft) {
    return <Questionnaire draft={draft} />;
  }
  return (
    <Screen title={t('taste.test.title')}>
      <MembersOnly
        icon={Sparkles}
        title={t('taste.invitation.title')}
        message={t('taste.invitation.message')}
      >
        <Skeleton className="h-56" count={2} />
      </MembersOnly>
    </Screen>
  );
}
