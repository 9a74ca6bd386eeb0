import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { textLength } from '../shared/text';
import { COLORS } from '../theme/colors';
import { FONTS } from '../theme/typography';
import StyledText from './StyledText';

// No line height: with one, iOS sets a single line off centre.
const INPUT_TEXT = { fontFamily: FONTS.regular, fontSize: 16, color: COLORS.ink };

interface TextFieldProps extends Omit<TextInputProps, 'className' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Keeps the label for screen readers only, where the field explains itself. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter up to this length. Longer text is kept, for the form to refuse. */
  limit?: number;
  icon?: LucideIcon;
  trailing?: ReactNode;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  hideLabel,
  hint,
  error,
  limit,
  icon: Icon,
  trailing,
  inputClassName,
  ...inputProps
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const length = textLength(inputProps.value ?? '');
  const validBorderClass = focused ? 'border-accent' : 'border-rule';
  useAnnouncement(error);

  return (
    <View className="gap-1.5">
      {!hideLabel && <StyledText variant="label">{label}</StyledText>}
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-field border bg-card pl-4',
          error ? 'border-danger' : validBorderClass,
        )}
      >
        {Icon && <Icon size={18} color={COLORS.quiet} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={COLORS.quiet}
          cursorColor={COLORS.accent}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          className={clsx('flex-1 py-3.5 pr-4', inputClassName)}
          style={INPUT_TEXT}
          {...inputProps}
        />
        {trailing}
      </View>
      {(error ?? hint ?? limit) !== undefined && (
        <View className="flex-row gap-3">
          <StyledText variant="caption" tone={error ? 'danger' : 'quiet'} className="flex-1">
            {error ?? hint}
          </StyledText>
          {limit !== undefined && (
            <StyledText variant="caption" tone={length > limit ? 'danger' : 'quiet'}>
              {length}/{limit}
            </StyledText>
          )}
        </View>
      )}
    </View>
  );
}
