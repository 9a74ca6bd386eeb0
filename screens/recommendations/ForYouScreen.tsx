import { useNavigationState } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { useToast } from '../../contexts/ToastContext';
import { useAccount } from '../../hooks/useAccount';
import { useOnline } from '../../hooks/useOnline';
import { useRecommendations } from '../../hooks/useRecommendations';
import type { TabScreenProps } from '../../navigation/types';
import NoPicksYet from './NoPicksYet';
import PickList from './PickList';

export default function ForYouScreen({ route }: TabScreenProps<'ForYou'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useOnline();
  const code = useAccount().data?.scentCode;
  // Unlike focus, this lasts while a pick is being read, so Back finds the list as it was.
  const isCurrentTab = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  const recommendations = useRecommendations(isCurrentTab);

  const refresh = () =>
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
      onRefresh={refresh}
      action={
        <IconButton
          icon={RefreshCw}
          label={t('discovery.picks.refresh')}
          busy={recommendations.isFetching}
          disabled={!isOnline}
          onPress={refresh}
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
