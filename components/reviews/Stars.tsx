import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../utils/format';
import StarIcon, { STAR_VALUES } from './StarIcon';

export default function Stars({ rating }: { rating: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('community.outOfFive', { rating: formatNumber(rating, 1) })}
      className="flex-row gap-0.5"
    >
      {STAR_VALUES.map(value => (
        <StarIcon key={value} size={16} value={value} rating={rating} />
      ))}
    </View>
  );
}
