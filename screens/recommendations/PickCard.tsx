import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import DiscontinuedTag from '../../components/perfume/DiscontinuedTag';
import PerfumeLink from '../../components/perfume/PerfumeLink';
import PerfumeName from '../../components/perfume/PerfumeName';
import PerfumePicture from '../../components/perfume/PerfumePicture';
import StyledText from '../../components/StyledText';
import { useOnline } from '../../hooks/useOnline';
import { useDismissal } from '../../hooks/useRecommendations';
import { useShelving } from '../../hooks/useShelving';
import type { Recommendation } from '../../shared/responses/perfumes';

export default function PickCard({ pick, index }: { pick: Recommendation; index: number }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { current, toggle } = useShelving(pick.perfumeId, pick.shelf);
  const dismissal = useDismissal(pick, index);
  const shelf = current ?? 'wishlist';
  return (
    <Card testID="pick" className="p-3 pb-1.5">
      <PerfumeLink perfumeId={pick.perfumeId} className="flex-row gap-3">
        <PerfumePicture perfume={pick.perfume} className="w-1/4 rounded-field" />
        <View className="flex-1 gap-1 pb-10">
          <PerfumeName perfume={pick.perfume} />
          <StyledText variant="caption" tone="quiet">
            {pick.reason}
          </StyledText>
          <DiscontinuedTag perfume={pick.perfume} />
        </View>
      </PerfumeLink>
      {/* Laid over the link's corner: a screen reader cannot reach a button inside another. */}
      <View className="-mr-4 -mt-[38px] ml-[25%] flex-row flex-wrap pl-3">
        <Chip
          variant="tinted"
          label={t(`discovery.perfume.shelves.${shelf}`)}
          icon={current ? Check : Plus}
          selected={current !== null}
          disabled={!isOnline}
          onPress={() => toggle(shelf)}
        />
        <Chip
          variant="plain"
          label={t('discovery.picks.dismiss')}
          disabled={!isOnline || dismissal.isPending}
          onPress={dismissal.mutate}
        />
      </View>
    </Card>
  );
}
