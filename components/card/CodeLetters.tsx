import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TestResult } from '../../shared/responses/accounts';
import { CARD_COLORS } from '../../theme/cardColors';
import StyledText from '../StyledText';
import Card from '../Card';
import { traitsOf } from './describeResult';

export default function CodeLetters({ result }: { result: TestResult }) {
  const { t } = useTranslation();
  const { haze, ink } = CARD_COLORS[result.scentCode];
  return (
    <Card className="gap-5 p-4">
      {traitsOf(result, t).map(({ letter, pole, meaning }) => (
        <View key={letter} accessible className="flex-row items-center gap-4">
          <View
            className="h-14 w-14 items-center justify-center rounded-field"
            style={{ backgroundColor: haze }}
          >
            <StyledText variant="display" allowFontScaling={false} style={{ color: ink }}>
              {letter}
            </StyledText>
          </View>
          <View className="flex-1">
            <StyledText variant="bodyStrong">{pole}</StyledText>
            <StyledText variant="caption" tone="quiet">
              {meaning}
            </StyledText>
          </View>
        </View>
      ))}
    </Card>
  );
}
