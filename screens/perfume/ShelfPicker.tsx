import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SHELF_ICONS } from '../../components/perfume/shelfIcons';
import StyledText from '../../components/StyledText';
import { useOnline } from '../../hooks/useOnline';
import { useShelving } from '../../hooks/useShelving';
import { SHELVES } from '../../shared/enums';
import type { PerfumeDetail } from '../../shared/responses/perfumes';
import { COLORS } from '../../theme/colors';

export default function ShelfPicker({ perfume }: { perfume: PerfumeDetail }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { current, toggle } = useShelving(perfume.id, perfume.shelf);
  return (
    <View className={clsx('flex-row gap-2', !isOnline && 'opacity-40')}>
      {SHELVES.map(shelf => {
        const Icon = SHELF_ICONS[shelf];
        const checked = shelf === current;
        const tone = checked ? 'inverse' : 'accent';
        return (
          <Pressable
            key={shelf}
            role="checkbox"
            aria-checked={checked}
            disabled={!isOnline}
            onPress={() => toggle(shelf)}
            className={clsx(
              'flex-1 items-center gap-1 rounded-field py-2.5 active:opacity-70',
              checked ? 'bg-accent' : 'bg-tint',
            )}
          >
            <Icon size={20} strokeWidth={1.75} color={COLORS[tone]} />
            <StyledText variant="label" tone={tone} maxFontSizeMultiplier={1.5}>
              {t(`discovery.perfume.shelves.${shelf}`)}
            </StyledText>
          </Pressable>
        );
      })}
    </View>
  );
}
