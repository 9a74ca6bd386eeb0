import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import BannerCard from '../../components/banners/BannerCard';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import StyledText from '../../components/StyledText';
import { useToast } from '../../contexts/ToastContext';
import { useUploadBannerImage } from '../../hooks/useAdminBanners';
import { useOnline } from '../../hooks/useOnline';
import { usePhotoPick } from '../../hooks/usePhotoPick';
import type { StoredImage } from '../../shared/responses/perfumes';

interface BannerImageInputProps {
  title: string;
  imageUrl: string;
  invalid: boolean;
  onUploaded(image: StoredImage): void;
}

export default function BannerImageInput({
  title,
  imageUrl,
  invalid,
  onUploaded,
}: BannerImageInputProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useOnline();
  const upload = useUploadBannerImage();
  const pickPhoto = usePhotoPick(photo =>
    upload.mutateAsync(photo).then(onUploaded, toast.showError),
  );
  return (
    <View className="gap-3">
      {imageUrl ? (
        <BannerCard title={title} imageUrl={imageUrl} />
      ) : (
        <View className="min-h-36 justify-center rounded-card border border-dashed border-control p-6">
          <StyledText tone="quiet" className="text-center">
            {t('admin.banners.imageHint')}
          </StyledText>
        </View>
      )}
      {invalid && <Notice tone="danger" message={t('admin.banners.imageMissing')} />}
      <Button
        compact
        variant="tinted"
        icon={ImageIcon}
        label={t('admin.banners.chooseImage')}
        busy={upload.isPending}
        disabled={!isOnline}
        onPress={pickPhoto}
      />
    </View>
  );
}
