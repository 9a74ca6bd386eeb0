import { useTranslation } from 'react-i18next';
import Ad from '../../components/ads/Ad';
import PerfumeRail from '../../components/perfume/PerfumeRail';
import Screen from '../../components/Screen';
import { useHomeRefresh, useTrending } from '../../hooks/useHome';
import HomeBanners from './HomeBanners';
import HomePicks from './HomePicks';

export default function HomeScreen() {
  const { t } = useTranslation();
  const trending = useTrending();
  const refresh = useHomeRefresh();
  return (
    <Screen title={t('common.appName')} onRefresh={refresh}>
      <HomeBanners />
      <HomePicks />
      <PerfumeRail title={t('discovery.home.trending')} query={{ ...trending, refetch: refresh }} />
      <Ad placement="home" />
    </Screen>
  );
}
