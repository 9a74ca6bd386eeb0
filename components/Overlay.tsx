import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface OverlayProps {
  visible: boolean;
  label: string;
  /** Called for a tap on the backdrop, and for Android's back button. */
  onClose(): void;
  className: string;
}

export default function Overlay({
  visible,
  label,
  onClose,
  className,
  children,
}: PropsWithChildren<OverlayProps>) {
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      visible={visible}
      aria-label={label}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className={clsx('flex-1', className)}
          style={{ paddingTop: top }}
          onAccessibilityEscape={onClose}
        >
          <View
            className="absolute inset-0 bg-ink opacity-50"
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
