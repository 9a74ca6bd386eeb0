import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import type { Review } from '../../shared/responses/community';
import { COLORS } from '../../theme/colors';
import StyledText from '../StyledText';

export default function ReviewedPerfume({ perfume }: Pick<Review, 'perfume'>) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Perfume', { perfumeId: perfume.id })}
      className="min-h-11 flex-row items-center gap-2 border-b border-rule pb-3 active:opacity-70"
    >
      <View className="flex-1">
        <StyledText variant="overline" tone="quiet" numberOfLines={1}>
          {perfume.brand.name}
        </StyledText>
        <StyledText variant="heading" numberOfLines={2}>
          {perfume.name}
        </StyledText>
      </View>
      <ChevronRight size={18} color={COLORS.control} />
    </Pressable>
  );
}
