import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { COLORS } from '../theme/colors';
import StyledText from './StyledText';

const TONES = {
  accent: { surface: 'bg-tint', icon: Info },
  danger: { surface: 'bg-blush', icon: CircleAlert },
};

interface NoticeProps {
  /** Without one, nothing shows. */
  message: string | undefined;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
}

export default function Notice({
  message,
  tone = 'accent',
  icon: Icon = TONES[tone].icon,
}: NoticeProps) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      className={clsx('flex-row items-center gap-2.5 rounded-field px-4 py-3', TONES[tone].surface)}
    >
      <Icon size={18} color={COLORS[tone]} />
      <StyledText variant="caption" tone={tone} className="flex-1">
        {message}
      </StyledText>
    </View>
  );
}
