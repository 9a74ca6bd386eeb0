import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, View } from 'react-native';
import { type ColorName, COLORS } from '../theme/colors';
import StyledText from './StyledText';

const VARIANTS = {
  outlined: { surface: 'border-rule bg-card', tone: 'ink' },
  tinted: { surface: 'border-tint bg-tint', tone: 'accent' },
  plain: { surface: 'border-transparent', tone: 'quiet' },
} satisfies Record<string, { surface: string; tone: ColorName }>;

const SELECTED = { surface: 'border-accent bg-accent', tone: 'inverse' } as const;

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
  'aria-label'?: string;
}

/** A small pill inside a full-size touch target. */
export default function Chip({
  label,
  onPress,
  selected,
  variant = 'outlined',
  icon: Icon,
  trailingIcon: TrailingIcon,
  disabled,
  'aria-label': accessibilityLabel = label,
}: ChipProps) {
  const { surface, tone } = selected ? SELECTED : VARIANTS[variant];
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-70',
        disabled && 'opacity-40',
      )}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center gap-1 rounded-full border py-1.5 pl-3',
          TrailingIcon ? 'pr-2' : 'pr-3',
          surface,
        )}
      >
        {Icon && <Icon size={14} color={COLORS[tone]} />}
        <StyledText variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </StyledText>
        {TrailingIcon && <TrailingIcon size={14} color={COLORS[tone]} />}
      </View>
    </Pressable>
  );
}
