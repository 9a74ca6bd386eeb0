import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import type { Review } from '../../shared/responses/community';
import { COLORS } from '../../theme/colors';
import PerfumeLink from '../perfume/PerfumeLink';
import PerfumeName from '../perfume/PerfumeName';

export default function ReviewedPerfume({ perfume }: Pick<Review, 'perfume'>) {
  return (
    <PerfumeLink
      perfumeId={perfume.id}
      className="flex-row items-center gap-2 border-b border-rule pb-3"
    >
      <View className="flex-1">
        <PerfumeName perfume={perfume} />
      </View>
      <ChevronRight size={18} color={COLORS.control} />
    </PerfumeLink>
  );
}
