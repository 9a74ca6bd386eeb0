import clsx from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { STAR_VALUES } from '../../components/reviews/StarIcon';
import StyledText from '../../components/StyledText';
import type { WearQuality } from '../../shared/enums';

interface WearInputProps {
  quality: WearQuality;
  value: number | null;
  onChange(value: number | null): void;
}

/** An optional mark: pressing the chosen one takes it back. */
export default function WearInput({ quality, value, onChange }: WearInputProps) {
  const { t } = useTranslation();
  const name = t(`community.review.${quality}.name`);
  return (
    <View className="gap-1.5">
      <StyledText variant="label">{t('community.review.optional', { name })}</StyledText>
      <View role="radiogroup" aria-label={name} className="flex-row gap-2">
        {STAR_VALUES.map(mark => (
          <Pressable
            key={mark}
            role="radio"
            aria-label={`${name} ${t('community.outOfFive', { rating: mark })}`}
            aria-checked={mark === value}
            onPress={() => onChange(mark === value ? null : mark)}
            className={clsx(
              'min-h-11 flex-1 items-center justify-center rounded-full border active:opacity-70',
              mark === value ? 'border-accent bg-accent' : 'border-rule bg-card',
            )}
          >
            <StyledText variant="bodyStrong" tone={mark === value ? 'inverse' : 'ink'}>
              {mark}
            </StyledText>
          </Pressable>
        ))}
      </View>
      <View className="flex-row justify-between gap-3">
        <StyledText variant="caption" tone="quiet">
          {t(`community.review.${quality}.least`)}
        </StyledText>
        <StyledText variant="caption" tone="quiet">
          {t(`community.review.${quality}.most`)}
        </StyledText>
      </View>
    </View>
  );
}
