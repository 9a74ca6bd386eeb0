import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import StepIntro from '../../components/account/StepIntro';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import SubmitButton from '../../components/SubmitButton';
import TextField from '../../components/TextField';
import { useRequestCode } from '../../hooks/useAuth';
import { useOnline } from '../../hooks/useOnline';
import { usePayloadForm } from '../../hooks/usePayloadForm';
import { SIGN_IN_CODE_MINUTES } from '../../shared/limits';
import { SignInPayload } from '../../shared/payloads/accounts';
import { errorMessage } from '../../utils/errorMessage';

interface CodeStepProps {
  email: string;
  onSubmit(payload: SignInPayload): Promise<unknown>;
  onChangeEmail(): void;
}

export default function CodeStep({ email, onSubmit, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const resend = useRequestCode();
  const form = usePayloadForm({
    shape: SignInPayload,
    initialValues: { email, code: '' },
    fieldOfError: { wrong_code: 'code' },
    onSubmit,
  });
  return (
    <>
      <StepIntro
        icon={MailOpen}
        title={t('auth.code.title')}
        message={t('auth.code.intro', { email, minutes: SIGN_IN_CODE_MINUTES })}
      />
      <TextField
        {...form.getTextFieldProps('code')}
        label={t('auth.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputClassName="tracking-[6px]"
        onSubmitEditing={form.submitValues}
      />
      <SubmitButton form={form} label={t('common.signIn')} />
      {resend.isSuccess && <Notice message={t('auth.code.resent')} />}
      {resend.isError && <Notice tone="danger" message={errorMessage(resend.error)} />}
      <View className="flex-row flex-wrap justify-center">
        <Button
          compact
          variant="plain"
          label={t('auth.code.resend')}
          busy={resend.isPending}
          disabled={!isOnline}
          onPress={() => resend.mutate({ email })}
        />
        <Button
          compact
          variant="plain"
          label={t('auth.code.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}
