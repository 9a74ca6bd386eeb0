import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';
import type { Choice } from '../shared/enums';
import { useViewer } from './useViewer';

export interface TestDraft {
  answers: Choice[];
  save(answers: Choice[]): void;
  /** Removes the stored copy. */
  discard(): Promise<void>;
}

/** The member's unfinished answers on this device: undefined until they have been read. */
export function useTestDraft(): TestDraft | undefined {
  const { t } = useTranslation();
  const { storage } = useServices();
  const toast = useToast();
  const key = `testDraft:${useViewer().userId}`;
  const [answers, setAnswers] = useState<Choice[]>();

  useEffect(() => {
    storage
      .getItem(key)
      .then(saved => setAnswers(JSON.parse(saved ?? '[]')))
      .catch(() => setAnswers([]));
  }, [storage, key]);

  function save(changed: Choice[]) {
    setAnswers(changed);
    storage
      .setItem(key, JSON.stringify(changed))
      .catch(() => toast.show(t('taste.test.draftNotSaved')));
  }

  return answers && { answers, save, discard: () => storage.removeItem(key) };
}
