import { useNavigation } from '@react-navigation/native';
import BannerCarousel from '../../components/banners/BannerCarousel';
import Skeleton from '../../components/Skeleton';
import { useBanners } from '../../hooks/useHome';
import type { TabScreenProps } from '../../navigation/types';

/** Home is whole without banners, so ones that cannot be loaded are left out. */
export default function HomeBanners() {
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const { data: banners = [], isPending, isPaused } = useBanners();
  if (banners.length === 0) {
    return isPending && !isPaused && <Skeleton className="h-[156px]" />;
  }
  return (
    <BannerCarousel
      // A shorter list may no longer have the page that was showing.
      key={banners.length}
      banners={banners}
      onOpen={({ filter }) => navigation.navigate('Search', { filter })}
    />
  );
}
