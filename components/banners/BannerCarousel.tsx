import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { GestureDetector, Touchable } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Banner } from '../../shared/responses/perfumes';
import Chip from '../Chip';
import BannerCard from './BannerCard';
import { useSwipePager } from './useSwipePager';

const FILL = { flexGrow: 1 };

interface BannerCarouselProps {
  banners: Banner[];
  onOpen(banner: Banner): void;
}

export default function BannerCarousel({ banners, onOpen }: BannerCarouselProps) {
  const { t } = useTranslation();
  const bannerCount = banners.length;
  const { page, turnTo, swipe, row } = useSwipePager(bannerCount);
  const getBannerLabel = (index: number) =>
    t('discovery.banners.position', {
      title: banners[index].title,
      number: index + 1,
      total: bannerCount,
    });

  function showNextBanner() {
    const nextPage = (page + 1) % bannerCount;
    turnTo(nextPage);
    AccessibilityInfo.announceForAccessibility(getBannerLabel(nextPage));
  }

  return (
    <View className="-mx-5 overflow-hidden px-5">
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <Animated.View {...row}>
            {banners.map((banner, index) => (
              <View key={banner.id} aria-hidden={index !== page} className="w-full">
                {/* The pan gesture cancels a Touchable's press. Touchable ignores `aria-label`. */}
                <Touchable
                  accessible
                  role="button"
                  accessibilityLabel={getBannerLabel(index)}
                  focusable={index === page}
                  activeOpacity={0.7}
                  onPress={() => onOpen(banner)}
                  style={FILL}
                >
                  <BannerCard title={banner.title} imageUrl={banner.imageUrl} />
                </Touchable>
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {bannerCount > 1 && (
        <View className="absolute right-8 top-1.5">
          <Chip
            label={`${page + 1}/${bannerCount}`}
            aria-label={t('discovery.banners.next')}
            trailingIcon={ChevronRight}
            onPress={showNextBanner}
          />
        </View>
      )}
    </View>
  );
}
