import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Notice from '../../components/Notice';
import StarIcon, { STAR_VALUES } from '../../components/reviews/StarIcon';
import StyledText from '../../components/StyledText';

interface RatingInputProps {
  value: number | null;
  onChange(value: number): void;
  invalid: boolean;
}

export default function RatingInput({ value, onChange, invalid }: RatingInputProps) {
  const { t } = useTranslation();
  const label = t('community.review.rating');
  return (
    <View className="gap-1 pt-3">
      <StyledText variant="label">{label}</StyledText>
      <View role="radiogroup" aria-label={label} className="-ml-1.5 flex-row">
        {STAR_VALUES.map(count => (
          <Pressable
            key={count}
            role="radio"
            aria-label={t('community.stars', { count })}
            aria-checked={count === value}
            onPress={() => onChange(count)}
            className="h-12 w-12 items-center justify-center active:opacity-70"
          >
            <StarIcon size={36} value={count} rating={value ?? 0} />
          </Pressable>
        ))}
      </View>
      {invalid && <Notice tone="danger" message={t('community.review.ratingMissing')} />}
    </View>
  );
}
