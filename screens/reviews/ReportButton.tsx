import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/BottomSheet';
import Chip from '../../components/Chip';
import SubmitButton from '../../components/SubmitButton';
import TextField from '../../components/TextField';
import { useToast } from '../../contexts/ToastContext';
import { useMembersOnly } from '../../hooks/useMembersOnly';
import { useOnline } from '../../hooks/useOnline';
import { usePayloadForm } from '../../hooks/usePayloadForm';
import { useSendReport } from '../../hooks/useReports';
import { REPORT_REASON_LENGTH } from '../../shared/limits';
import { type PostTarget, ReportPayload } from '../../shared/payloads/community';

export default function ReportButton(target: PostTarget) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useOnline();
  const sendMutation = useSendReport(target);
  const [isOpen, setOpen] = useState(false);
  const openSheet = useMembersOnly(() => setOpen(true));
  const form = usePayloadForm({
    shape: ReportPayload,
    initialValues: { ...target, reason: '' },
    onSubmit: async (report): Promise<void> => {
      await sendMutation.mutateAsync(report);
      setOpen(false);
      form.resetForm();
      toast.show(t('community.report.sent'));
    },
  });
  return (
    <>
      <Chip
        variant="plain"
        label={t('community.report.action')}
        disabled={!isOnline}
        onPress={openSheet}
      />
      <BottomSheet
        visible={isOpen}
        title={t(`community.report.${target.targetType}`)}
        onClose={() => setOpen(false)}
        footer={<SubmitButton form={form} label={t('community.report.send')} />}
      >
        <TextField
          {...form.getTextFieldProps('reason')}
          multiline
          label={t('community.report.reason')}
          hint={t('community.report.hint')}
          limit={REPORT_REASON_LENGTH.max}
          inputClassName="h-24"
        />
      </BottomSheet>
    </>
  );
}
