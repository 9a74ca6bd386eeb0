import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import SubmitButton from '../../components/SubmitButton';

interface FinishStepProps {
  submission: ComponentProps<typeof SubmitButton>['form'];
}

export default function FinishStep({ submission }: FinishStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon={Sparkles}
        title={t('taste.finish.title')}
        message={t(submission.isSubmitting ? 'taste.finish.sending' : 'taste.finish.kept')}
      />
      <SubmitButton form={submission} label={t('taste.finish.submit')} />
    </>
  );
}
