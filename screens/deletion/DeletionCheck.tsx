import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import QueryView from '../../components/QueryView';
import Skeleton from '../../components/Skeleton';
import { useDeletionCheck } from '../../hooks/useAccountDeletion';
import { failedWith } from '../../services/apiError';
import type { DeletionRequest } from '../../services/deletionRequest';
import NothingDeleted from './NothingDeleted';
import OutcomeLayout from './OutcomeLayout';

export default function DeletionCheck({ request }: { request: DeletionRequest }) {
  const { t } = useTranslation();
  const check = useDeletionCheck(request);
  if (failedWith(check.error, 'not_found')) {
    return <NothingDeleted request={request} />;
  }
  return (
    <OutcomeLayout
      icon={Hourglass}
      title={t('deletion.checking.title')}
      message={t('deletion.checking.message')}
    >
      <QueryView compact query={check} skeleton={<Skeleton className="h-56" />}>
        {() => null}
      </QueryView>
    </OutcomeLayout>
  );
}
