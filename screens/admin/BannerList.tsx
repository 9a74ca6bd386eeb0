import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import { useToast } from '../../contexts/ToastContext';
import { useAdminBanners, useSwapBanners } from '../../hooks/useAdminBanners';
import { useOnline } from '../../hooks/useOnline';
import BannerRow from './BannerRow';

export default function BannerList() {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const query = useAdminBanners();
  const banners = query.data ?? [];
  const swap = useSwapBanners(banners);
  const swapAt = (place: number) => ({
    disabled: !isOnline || swap.isPending || place < 0 || place >= banners.length - 1,
    onPress: () => swap.mutate(place, { onError: toast.showError }),
  });

  return (
    <PagedList
      query={query}
      keyOf={banner => banner.id}
      renderItem={({ item, index }) => (
        <BannerRow banner={item} moveUp={swapAt(index - 1)} moveDown={swapAt(index)} />
      )}
      empty={
        <EmptyState
          icon={ImageIcon}
          title={t('admin.banners.noneTitle')}
          message={t('admin.banners.noneMessage')}
        />
      }
      header={
        <Button
          variant="tinted"
          icon={Plus}
          label={t('admin.banners.create')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('BannerEditor', {})}
          className="mb-3"
        />
      }
    />
  );
}
