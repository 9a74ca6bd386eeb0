import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Choice } from '../shared/enums';
import { QUESTION_COUNT } from '../shared/limits';
import { errorMessage } from '../utils/errorMessage';
import { useOnline } from './useOnline';
import { useSubmitTest } from './useSubmitTest';
import type { TestDraft } from './useTestDraft';

const DOUBLE_TAP_MILLISECONDS = 400;

/** True while a tap could still be the second half of the one that led to this step. */
function useDoubleTapLock(step: number): boolean {
  const [unlockedStep, setUnlockedStep] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setUnlockedStep(step), DOUBLE_TAP_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [step]);
  return unlockedStep !== step;
}

/** While given an action, has Back run it instead of leaving the screen: Android's button too. */
function useBackAction(action: (() => void) | undefined): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (action && event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          action();
        }
      }),
    [navigation, action],
  );
}

/** Walks through the questions from the first unanswered one. The step after the last sends them. */
export function useTasteTest(draft: TestDraft, onFinish: () => void) {
  const [step, setStep] = useState(draft.answers.length);
  const isLocked = useDoubleTapLock(step);
  const isOnline = useOnline();
  const { mutate, reset, error, isPending, isSuccess } = useSubmitTest(draft);
  const isSubmitting = isPending || isSuccess;

  function answer(choice: Choice) {
    const answers = [...draft.answers];
    answers[step] = choice;
    draft.save(answers);
    setStep(step + 1);
    if (step + 1 === QUESTION_COUNT && isOnline) {
      mutate({ answers });
    }
  }

  function stepBack() {
    if (!isSubmitting) {
      reset();
      setStep(step - 1);
    }
  }
  useBackAction(step > 0 ? stepBack : undefined);

  const finish = useEffectEvent(onFinish);
  useEffect(() => {
    if (isSuccess && !isLocked) {
      finish();
    }
  }, [isSuccess, isLocked]);

  return {
    step,
    isLocked,
    answer,
    submission: {
      submitValues: () => mutate({ answers: draft.answers }),
      isSubmitting,
      submitError: error ? errorMessage(error) : undefined,
    },
  };
}
