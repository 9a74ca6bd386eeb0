import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import StyledText from '../../components/StyledText';
import OptionCard from '../../components/taste/OptionCard';
import { QUESTIONS } from '../../components/taste/questions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type Choice, CHOICES } from '../../shared/enums';
import { QUESTION_COUNT } from '../../shared/limits';

const styles = css.create({
  step: { flexGrow: 1 },
  arrival: {
    animationName: css.keyframes({ from: { opacity: 0.4, transform: [{ translateX: 16 }] } }),
    animationDuration: '250ms',
    animationTimingFunction: 'ease-out',
  },
});

interface QuestionStepProps {
  index: number;
  chosen: Choice | undefined;
  locked: boolean;
  onAnswer(choice: Choice): void;
}

export default function QuestionStep({ index, chosen, locked, onAnswer }: QuestionStepProps) {
  const { t } = useTranslation();
  const reducedMotion = useReducedMotion();
  const { topic, ...pictures } = QUESTIONS[index];
  const prompt = t(`taste.questions.${topic}.prompt`);
  useAnnouncement(t('taste.test.question', { number: index + 1, total: QUESTION_COUNT, prompt }));

  return (
    <Animated.View style={[styles.step, !reducedMotion && styles.arrival]}>
      <View testID="question" className="grow gap-3.5">
        <View className="min-h-[76px] justify-center">
          <StyledText role="heading" variant="display">
            {prompt}
          </StyledText>
        </View>
        {CHOICES.map(choice => (
          <OptionCard
            key={choice}
            label={t(`taste.questions.${topic}.${choice}.label`)}
            hint={t(`taste.questions.${topic}.${choice}.hint`)}
            picture={pictures[choice]}
            chosen={choice === chosen}
            disabled={locked}
            onPress={() => onAnswer(choice)}
          />
        ))}
      </View>
    </Animated.View>
  );
}
