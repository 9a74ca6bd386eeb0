import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { useToast } from '../../contexts/ToastContext';
import { useAccount } from '../../hooks/useAccount';
import { useIsSelectedTab } from '../../hooks/useIsSelectedTab';
import { useOnline } from '../../hooks/useOnline';
import { useRecommendations } from '../../hooks/useRecommendations';
import NoPicksYet from './NoPicksYet';
import PickList from './PickList';

export default function ForYouScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useOnline();
  const code = useAccount().data?.scentCode;
  // Not `useIsFocused`, which would refetch the list on returning from a perfume.
  const isSelectedTab = useIsSelectedTab();
  const recommendations = useRecommendations(isSelectedTab);

  const refreshPicks = () =>
    recommendations
      .refetch({ throwOnError: true })
      .then(() => toast.show(t('discovery.picks.upToDate')), toast.showError);

  if (!code) {
    return (
      <Screen title={t('common.tabs.ForYou')}>
        <NoPicksYet />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('common.tabs.ForYou')}
      subtitle={t('discovery.picks.subtitle', { identity: t(`taste.identities.${code}.title`) })}
      onRefresh={refreshPicks}
      action={
        <IconButton
          icon={RefreshCw}
          label={t('discovery.picks.refresh')}
          busy={recommendations.isFetching}
          disabled={!isOnline}
          onPress={refreshPicks}
          className="-mr-2"
        />
      }
    >
      <QueryView query={recommendations} skeleton={<Skeleton count={4} className="h-36" />}>
        {picks => <PickList picks={picks} />}
      </QueryView>
    </Screen>
  );
}
