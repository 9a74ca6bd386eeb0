import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BannerCard from '../../components/banners/BannerCard';
import Button, { type ButtonProps } from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Tag from '../../components/Tag';
import { useToast } from '../../contexts/ToastContext';
import { useSaveBanner } from '../../hooks/useAdminBanners';
import { useOnline } from '../../hooks/useOnline';
import type { Banner } from '../../shared/responses/perfumes';

type Move = Pick<ButtonProps, 'disabled' | 'onPress'>;

interface BannerRowProps {
  banner: Banner;
  moveUp: Move;
  moveDown: Move;
}

export default function BannerRow({ banner, moveUp, moveDown }: BannerRowProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const saveMutation = useSaveBanner(banner.id);
  const { title, imageUrl, active } = banner;
  return (
    <Card className="gap-1 p-2">
      <BannerCard title={title} imageUrl={imageUrl} />
      {!active && <Tag label={t('admin.banners.inactive')} className="absolute right-5 top-5" />}
      <View className="flex-row items-center">
        <IconButton {...moveUp} icon={ArrowUp} label={t('admin.banners.moveUp', { title })} />
        <IconButton {...moveDown} icon={ArrowDown} label={t('admin.banners.moveDown', { title })} />
        <IconButton
          icon={Pencil}
          label={t('admin.banners.editNamed', { title })}
          disabled={!isOnline}
          onPress={() => navigation.navigate('BannerEditor', { banner })}
        />
        <Button
          compact
          variant="plain"
          label={t(active ? 'admin.banners.deactivate' : 'admin.banners.activate')}
          busy={saveMutation.isPending}
          disabled={!isOnline}
          onPress={() =>
            saveMutation.mutateAsync({ ...banner, active: !active }).catch(toast.showError)
          }
          className="ml-auto shrink"
        />
      </View>
    </Card>
  );
}
