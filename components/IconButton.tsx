import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';
import { type ColorName, COLORS } from '../theme/colors';

interface IconButtonProps {
  icon: LucideIcon;
  /** For screen readers. */
  label: string;
  onPress(): void;
  tone?: ColorName;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export default function IconButton({
  icon: Icon,
  label,
  onPress,
  tone = 'ink',
  disabled,
  busy,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={COLORS[tone]} />
      ) : (
        <Icon size={22} color={COLORS[tone]} />
      )}
    </Pressable>
  );
}
