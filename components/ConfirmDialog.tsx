import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import StyledText from './StyledText';
import Button from './Button';
import Card from './Card';
import Overlay from './Overlay';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export default function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onCancel}
      className="items-center justify-center px-6"
    >
      <Card className="max-h-[85%] w-full max-w-sm">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2.5 p-6">
          <StyledText role="heading" variant="title">
            {title}
          </StyledText>
          <StyledText tone="quiet" className="mb-3">
            {message}
          </StyledText>
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
        </ScrollView>
      </Card>
    </Overlay>
  );
}
