import { StackActions, useNavigation } from '@react-navigation/native';
import Screen from '../../components/Screen';
import TestProgress from '../../components/taste/TestProgress';
import { useTasteTest } from '../../hooks/useTasteTest';
import type { TestDraft } from '../../hooks/useTestDraft';
import { QUESTION_COUNT } from '../../shared/limits';
import FinishStep from './FinishStep';
import QuestionStep from './QuestionStep';

export default function Questionnaire({ draft }: { draft: TestDraft }) {
  const navigation = useNavigation();
  const { step, isLocked, answer, submission } = useTasteTest(draft, () =>
    navigation.dispatch(StackActions.popTo('TestResult')),
  );
  return (
    <Screen contentKey={step} header={<TestProgress number={Math.min(step + 1, QUESTION_COUNT)} />}>
      {step < QUESTION_COUNT ? (
        <QuestionStep
          index={step}
          chosen={draft.answers[step]}
          locked={isLocked}
          onAnswer={answer}
        />
      ) : (
        <FinishStep submission={submission} />
      )}
    </Screen>
  );
}
