import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import StyledText from './StyledText';

interface SegmentedTabsProps<Option> {
  options: readonly Option[];
  value: Option;
  onChange(option: NoInfer<Option>): void;
  labelOf(option: Option): string;
}

export default function SegmentedTabs<Option extends string>({
  options,
  value,
  onChange,
  labelOf,
}: SegmentedTabsProps<Option>) {
  return (
    <View role="tablist" className="flex-row rounded-full border border-rule bg-card p-0.5">
      {options.map(option => (
        <Pressable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          className={clsx(
            'min-h-11 flex-1 justify-center rounded-full px-2 active:opacity-70',
            option === value ? 'bg-accent' : 'bg-card',
          )}
        >
          <StyledText
            variant="label"
            tone={option === value ? 'inverse' : 'quiet'}
            className="text-center"
          >
            {labelOf(option)}
          </StyledText>
        </Pressable>
      ))}
    </View>
  );
}
