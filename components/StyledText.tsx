import { Text, type TextProps } from 'react-native';
import { type ColorName, COLORS } from '../theme/colors';
import { TYPE_SCALE } from '../theme/typography';

interface StyledTextProps extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  tone?: ColorName;
}

export default function StyledText({
  variant = 'body',
  tone = 'ink',
  style,
  ...props
}: StyledTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[TYPE_SCALE[variant], { color: COLORS[tone] }, style]}
      {...props}
    />
  );
}
