import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Banner } from '../../shared/responses/perfumes';
import { COLORS } from '../../theme/colors';
import StyledText from '../StyledText';

const LONG_TITLE_LENGTH = 24;

/** The text is limited to the gradient's dark side, where it has AA contrast on any image. */
export default function BannerCard({ title, imageUrl }: Pick<Banner, 'title' | 'imageUrl'>) {
  const { t } = useTranslation();
  const gradientId = useId();
  return (
    <View className="min-h-[156px] grow justify-end overflow-hidden rounded-card bg-accent">
      <Image aria-hidden source={{ uri: imageUrl }} className="absolute inset-0" />
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId}>
              <Stop offset={0.6} stopColor={COLORS.ink} stopOpacity={0.62} />
              <Stop offset={0.7} stopColor={COLORS.ink} stopOpacity={0.52} />
              <Stop offset={0.95} stopColor={COLORS.ink} stopOpacity={0.08} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View className="w-[62%] gap-1 py-5 pl-5">
        <StyledText variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'} tone="inverse">
          {title}
        </StyledText>
        <StyledText variant="caption" tone="inverse">
          {t('discovery.banners.explore')}
        </StyledText>
      </View>
    </View>
  );
}
