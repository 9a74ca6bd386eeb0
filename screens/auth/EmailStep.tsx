import Sparkle from 'lucide-react-native/icons/sparkle';
import { useTranslation } from 'react-i18next';
import StepIntro from '../../components/account/StepIntro';
import SubmitButton from '../../components/SubmitButton';
import TextField from '../../components/TextField';
import { useRequestCode } from '../../hooks/useAuth';
import { usePayloadForm } from '../../hooks/usePayloadForm';
import { CodeRequestPayload } from '../../shared/payloads/accounts';

interface EmailStepProps {
  email: string;
  onSent(email: string): void;
}

export default function EmailStep({ email, onSent }: EmailStepProps) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const form = usePayloadForm({
    shape: CodeRequestPayload,
    initialValues: { email },
    onSubmit: async payload => {
      await requestCode.mutateAsync(payload);
      onSent(payload.email);
    },
  });
  return (
    <>
      <StepIntro icon={Sparkle} title={t('auth.email.title')} message={t('auth.email.intro')} />
      <TextField
        {...form.getTextFieldProps('email')}
        label={t('auth.email.label')}
        hint={t('auth.email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitValues}
      />
      <SubmitButton form={form} label={t('auth.email.submit')} />
    </>
  );
}
