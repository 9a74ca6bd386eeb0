import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useToast } from '../../contexts/ToastContext';
import { useOnline } from '../../hooks/useOnline';
import type { PostType } from '../../shared/enums';

interface DeletePostButtonProps {
  type: PostType;
  busy: boolean;
  onDelete(): Promise<unknown>;
}

export default function DeletePostButton({ type, busy, onDelete }: DeletePostButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useOnline();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        compact
        variant="plainDanger"
        label={t('common.delete')}
        busy={busy}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title={t(`community.${type}.deleteTitle`)}
        message={t(`community.${type}.deleteMessage`)}
        confirmLabel={t(`community.${type}.delete`)}
        onConfirm={() => {
          setAsking(false);
          onDelete().catch(toast.showError);
        }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
