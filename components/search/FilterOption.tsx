import clsx from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import type { NoteFamily } from '../../shared/enums';
import { MAX_FILTER_VALUES } from '../../shared/limits';
import { COLORS, FAMILY_COLORS } from '../../theme/colors';
import StyledText from '../StyledText';

export interface Selection {
  chosen: string[];
  onToggle(id: string): void;
}

interface FilterOptionProps extends Selection {
  option: { id: string; name: string; family?: NoteFamily };
}

export default function FilterOption({ option, chosen, onToggle }: FilterOptionProps) {
  const checked = chosen.includes(option.id);
  const disabled = !checked && chosen.length >= MAX_FILTER_VALUES;
  const Mark = checked ? CircleCheck : Circle;
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onToggle(option.id)}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 rounded-field border px-4 py-2 active:opacity-70',
        checked ? 'border-accent bg-tint' : 'border-rule bg-card',
        disabled && 'opacity-40',
      )}
    >
      {option.family && (
        <View
          className="h-2.5 w-2.5 rounded-full"
          style={{ backgroundColor: FAMILY_COLORS[option.family] }}
        />
      )}
      <StyledText className="flex-1">{option.name}</StyledText>
      <Mark size={20} color={checked ? COLORS.accent : COLORS.control} />
    </Pressable>
  );
}
