import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import StyledText from './StyledText';

interface ToggleRowProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export default function ToggleRow({ label, value, onChange, disabled }: ToggleRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={clsx(
        'flex-row items-center gap-3 rounded-card border border-rule bg-card p-4 active:opacity-70',
        disabled && 'opacity-40',
      )}
    >
      <StyledText className="flex-1">{label}</StyledText>
      <View
        className={clsx(
          'w-12 rounded-full p-[3px]',
          value ? 'items-end bg-accent' : 'items-start bg-control',
        )}
      >
        <View className="h-[22px] w-[22px] rounded-full bg-card" />
      </View>
    </Pressable>
  );
}
