import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import StyledText from './StyledText';

interface SegmentedTabsProps<Option> {
  options: readonly Option[];
  value: Option;
  onChange(option: NoInfer<Option>): void;
  getLabel(option: Option): string;
}

export default function SegmentedTabs<Option extends string>({
  options,
  value,
  onChange,
  getLabel,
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
            'min-h-11 min-w-11 shrink grow justify-center rounded-full p-1 active:opacity-70',
            option === value ? 'bg-accent' : 'bg-card',
          )}
        >
          <StyledText
            variant="label"
            tone={option === value ? 'inverse' : 'quiet'}
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {getLabel(option)}
          </StyledText>
        </Pressable>
      ))}
    </View>
  );
}
