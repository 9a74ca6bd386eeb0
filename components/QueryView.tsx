import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../hooks/useOnline';
import { failedWith } from '../services/apiError';
import { errorMessage } from '../utils/errorMessage';
import CompactEmptyState from './CompactEmptyState';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Renders the offline and error states as a small card, for one section of a screen. */
  compact?: boolean;
  children(data: Data): ReactNode;
}

/** Renders `query.data`, even if stale. Without data, renders the offline, error or loading state. */
export default function QueryView<Data>({
  query,
  skeleton = <Skeleton count={3} />,
  compact,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { data, error, refetch } = query;
  const Fallback = compact ? CompactEmptyState : EmptyState;

  if (data !== undefined) {
    return children(data);
  }
  if (!isOnline) {
    return (
      <Fallback
        icon={WifiOff}
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (!error) {
    return skeleton;
  }
  return failedWith(error, 'not_found') ? (
    <Fallback icon={SearchX} title={t('common.gone')} message={errorMessage(error)} />
  ) : (
    <Fallback
      icon={CircleAlert}
      title={t('common.loadFailed')}
      message={errorMessage(error)}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: refetch }}
    />
  );
}
