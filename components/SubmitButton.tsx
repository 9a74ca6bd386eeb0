import { View } from 'react-native';
import { useOnline } from '../hooks/useOnline';
import Button from './Button';
import Notice from './Notice';
import OfflineNotice from './OfflineNotice';

interface SubmitButtonProps {
  form: { submitValues(): void; isSubmitting: boolean; submitError: string | undefined };
  label: string;
}

/** Ends a form: its button, and above it why the save failed or cannot be made. */
export default function SubmitButton({ form, label }: SubmitButtonProps) {
  const isOnline = useOnline();
  return (
    <View className="gap-3">
      {isOnline ? <Notice tone="danger" message={form.submitError} /> : <OfflineNotice />}
      <Button
        label={label}
        busy={form.isSubmitting}
        disabled={!isOnline}
        onPress={form.submitValues}
      />
    </View>
  );
}
