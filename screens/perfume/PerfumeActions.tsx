import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import OfflineNotice from '../../components/OfflineNotice';
import { useMembersOnly } from '../../hooks/useMembersOnly';
import { useOnline } from '../../hooks/useOnline';
import type { PerfumeDetail } from '../../shared/responses/perfumes';
import ShelfPicker from './ShelfPicker';

export default function PerfumeActions({ perfume }: { perfume: PerfumeDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const reviewId = perfume.ownReviewId ?? undefined;
  const openEditor = useMembersOnly(() =>
    navigation.navigate('ReviewEditor', {
      perfumeId: perfume.id,
      perfumeName: perfume.name,
      reviewId,
    }),
  );
  return (
    <View className="gap-2">
      <OfflineNotice />
      <ShelfPicker perfume={perfume} />
      <Button
        variant="secondary"
        icon={PenLine}
        label={t(reviewId ? 'community.review.edit' : 'community.review.write')}
        disabled={!isOnline}
        onPress={openEditor}
      />
    </View>
  );
}
