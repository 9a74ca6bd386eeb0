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
  const swapMutation = useSwapBanners(banners);
  const getSwapButtonProps = (index: number) => ({
    disabled: !isOnline || swapMutation.isPending || index < 0 || index >= banners.length - 1,
    onPress: () => swapMutation.mutateAsync(index).catch(toast.showError),
  });

  return (
    <PagedList
      query={query}
      keyExtractor={banner => banner.id}
      renderItem={({ item, index }) => (
        <BannerRow
          banner={item}
          moveUp={getSwapButtonProps(index - 1)}
          moveDown={getSwapButtonProps(index)}
        />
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
