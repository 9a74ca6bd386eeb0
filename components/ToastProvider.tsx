import clsx from 'clsx';
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type Toaster } from '../contexts/ToastContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SECOND } from '../shared/durations';
import { SHADOWS } from '../theme/shadows';
import { errorMessage } from '../utils/errorMessage';
import StyledText from './StyledText';
import Button from './Button';

const TOAST_DURATION = 6 * SECOND;
const TAB_BAR_OFFSET = 92;

interface Toast {
  message: string;
  onUndo?(): void;
}

export default function ToastProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();
  const toaster = useMemo<Toaster>(
    () => ({
      show: (message, options) => setToast({ message, ...options }),
      showError: error => setToast({ message: errorMessage(error) }),
    }),
    [],
  );

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) {
      return;
    }
    // The toast is at the bottom of the window, where an open keyboard would cover it.
    Keyboard.dismiss();
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION);
    return () => clearTimeout(timer);
  }, [toast]);

  function undoAction() {
    setToast(undefined);
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={toaster}>
      {children}
      {toast && (
        <View
          className={clsx(
            'absolute inset-x-5 flex-row items-center rounded-card bg-ink p-1.5',
            !toast.onUndo && 'pointer-events-none',
          )}
          style={[SHADOWS.floating, { bottom: bottom + TAB_BAR_OFFSET }]}
        >
          <StyledText variant="label" tone="inverse" className="flex-1 p-3">
            {toast.message}
          </StyledText>
          {toast.onUndo && (
            <Button compact variant="tinted" label={t('common.undo')} onPress={undoAction} />
          )}
        </View>
      )}
    </ToastContext>
  );
}
