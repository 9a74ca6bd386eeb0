import { useTranslation } from 'react-i18next';
import Ad from '../../components/ads/Ad';
import PerfumeRail from '../../components/perfume/PerfumeRail';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useHomeRefresh, useTrending } from '../../hooks/useHome';
import { useViewer } from '../../hooks/useViewer';
import HomeBanners from './HomeBanners';
import PicksRail from './PicksRail';
import TestInvitation from './TestInvitation';

export default function HomeScreen() {
  const { t } = useTranslation();
  const { isSignedIn } = useViewer();
  const account = useAccount();
  const trending = useTrending();
  const refresh = useHomeRefresh();
  return (
    <Screen title={t('common.appName')} onRefresh={refresh}>
      <HomeBanners />
      {isSignedIn ? (
        <QueryView
          query={{ ...account, refetch: refresh }}
          skeleton={<Skeleton className="h-48" />}
        >
          {({ scentCode }) => (scentCode ? <PicksRail code={scentCode} /> : <TestInvitation />)}
        </QueryView>
      ) : (
        <TestInvitation />
      )}
      <PerfumeRail title={t('discovery.home.trending')} query={{ ...trending, refetch: refresh }} />
      <Ad placement="home" />
    </Screen>
  );
}
