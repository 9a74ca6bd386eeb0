import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable } from 'react-native';
import StyledText from '../../components/StyledText';
import { type ColorName, COLORS } from '../../theme/colors';

interface SettingsRowProps {
  icon: LucideIcon;
  label: string;
  tone?: ColorName;
  onPress(): void;
}

export default function SettingsRow({
  icon: Icon,
  label,
  tone = 'ink',
  onPress,
}: SettingsRowProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 p-4 active:opacity-60"
    >
      <Icon size={20} color={COLORS[tone]} />
      <StyledText tone={tone} className="flex-1">
        {label}
      </StyledText>
      <ChevronRight size={18} color={COLORS.control} />
    </Pressable>
  );
}
