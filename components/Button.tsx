import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';
import { type ColorName, COLORS } from '../theme/colors';
import StyledText from './StyledText';

const VARIANTS = {
  primary: { surface: 'bg-accent', tone: 'inverse' },
  secondary: { surface: 'border border-rule bg-card', tone: 'ink' },
  tinted: { surface: 'bg-tint', tone: 'accent' },
  plain: { surface: '', tone: 'accent' },
  danger: { surface: 'bg-danger', tone: 'inverse' },
  plainDanger: { surface: '', tone: 'danger' },
} satisfies Record<string, { surface: string; tone: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  compact?: boolean;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  'aria-label'?: string;
  className?: string;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  compact,
  icon: Icon,
  disabled,
  busy,
  'aria-label': spokenLabel = label,
  className,
}: ButtonProps) {
  const { surface, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
        compact ? 'min-h-11 px-4' : 'min-h-[50px] px-5',
        surface,
        disabled && 'opacity-40',
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={COLORS[tone]} />
      ) : (
        Icon && <Icon size={compact ? 16 : 18} color={COLORS[tone]} />
      )}
      <StyledText
        variant={compact ? 'label' : 'bodyStrong'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </StyledText>
    </Pressable>
  );
}
