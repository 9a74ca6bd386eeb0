import UserRound from 'lucide-react-native/icons/user-round';
import { Image, View } from 'react-native';
import { COLORS } from '../theme/colors';
import StyledText from './StyledText';

interface AvatarProps {
  /** Null for a deleted member. */
  member: { nickname: string | null; avatarUrl: string | null } | null;
  size?: number;
}

/** The photo lies over the initial, which shows while it loads or if it cannot. */
export default function Avatar({ member, size = 40 }: AvatarProps) {
  const [initial] = member?.nickname ?? '';
  const square = { width: size, height: size };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-tint"
      style={square}
    >
      {initial ? (
        <StyledText
          variant="heading"
          tone="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </StyledText>
      ) : (
        <UserRound size={size / 2} color={COLORS.quiet} />
      )}
      {member?.avatarUrl && (
        <Image source={{ uri: member.avatarUrl }} className="absolute" style={square} />
      )}
    </View>
  );
}
