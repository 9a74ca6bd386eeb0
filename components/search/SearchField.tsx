import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { SEARCH_TEXT_LENGTH } from '../../shared/limits';
import IconButton from '../IconButton';
import TextField from '../TextField';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange(text: string): void;
}

export default function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
}: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      label={label}
      placeholder={placeholder}
      icon={Search}
      value={value}
      onChangeText={onChange}
      maxLength={SEARCH_TEXT_LENGTH.max}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            tone="quiet"
            label={t('discovery.search.clearText')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
