import { useTranslation } from 'react-i18next';
import { useSaveNickname } from '../../hooks/useAccount';
import { usePayloadForm } from '../../hooks/usePayloadForm';
import { NICKNAME_LENGTH } from '../../shared/limits';
import { normaliseNickname } from '../../shared/nickname';
import { NicknamePayload } from '../../shared/payloads/accounts';
import DiscardGuard from '../DiscardGuard';
import OfflineNotice from '../OfflineNotice';
import SubmitButton from '../SubmitButton';
import TextField from '../TextField';

interface NicknameFormProps {
  /** Null until the member has chosen one. */
  nickname: string | null;
  submitLabel: string;
  onSaved?(): void;
}

export default function NicknameForm({ nickname, submitLabel, onSaved }: NicknameFormProps) {
  const { t } = useTranslation();
  const save = useSaveNickname();
  const form = usePayloadForm({
    shape: NicknamePayload,
    initialValues: { nickname: nickname ?? '' },
    fieldOfError: { nickname_taken: 'nickname' },
    onSubmit: payload => save.mutateAsync(payload).then(onSaved),
  });
  const isChanged = normaliseNickname(form.values.nickname) !== nickname;
  return (
    <>
      <TextField
        {...form.getTextFieldProps('nickname')}
        label={t('auth.nickname.label')}
        limit={NICKNAME_LENGTH.max}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submitValues}
      />
      {isChanged ? <SubmitButton form={form} label={submitLabel} /> : <OfflineNotice />}
      <DiscardGuard when={isChanged && form.dirty && !form.isSubmitting} />
    </>
  );
}
