import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { COLORS } from '../../theme/colors';
import StyledText from '../StyledText';
import Illustration from './Illustration';
import type { Picture } from './pictures/drawing';

interface OptionCardProps {
  label: string;
  hint: string;
  picture: Picture;
  chosen: boolean;
  disabled: boolean;
  onPress(): void;
}

export default function OptionCard({
  label,
  hint,
  picture,
  chosen,
  disabled,
  onPress,
}: OptionCardProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t(chosen ? 'taste.test.chosenOption' : 'taste.test.option', { label, hint })}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'grow overflow-hidden rounded-card active:opacity-70',
        chosen ? 'border-2 border-accent bg-tint' : 'border border-rule bg-card',
      )}
    >
      <View className="min-h-28 grow">
        <Illustration picture={picture} />
        {chosen && (
          <View className="absolute right-3 top-3 rounded-full border-2 border-card bg-accent p-1">
            <Check size={18} color={COLORS.inverse} />
          </View>
        )}
      </View>
      <View className="px-4 py-3">
        <StyledText variant="heading">{label}</StyledText>
        <StyledText tone="quiet">{hint}</StyledText>
      </View>
    </Pressable>
  );
}
