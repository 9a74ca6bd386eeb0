import { useTranslation } from 'react-i18next';
import StyledText from './StyledText';

interface InvalidFormHintProps {
  form: { submitCount: number; isValid: boolean };
}

/** Rendered above a long form's submit button, where the invalid field may be out of view. */
export default function InvalidFormHint({ form }: InvalidFormHintProps) {
  const { t } = useTranslation();
  if (form.submitCount === 0 || form.isValid) {
    return null;
  }
  return (
    <StyledText variant="caption" tone="danger" className="text-center">
      {t('common.invalidForm')}
    </StyledText>
  );
}
