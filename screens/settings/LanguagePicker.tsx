import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import StyledText from '../../components/StyledText';
import { useToast } from '../../contexts/ToastContext';
import { currentLanguage } from '../../locales/i18n';
import { chooseLanguage } from '../../services/language';
import { type Language, LANGUAGES } from '../../shared/enums';
import { COLORS } from '../../theme/colors';
import { TYPE_SCALE } from '../../theme/typography';

const OWN_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };

const styles = StyleSheet.create({
  picker: { ...TYPE_SCALE.body, minHeight: 50, color: COLORS.ink, backgroundColor: COLORS.card },
  iosWheel: { height: 120, color: COLORS.ink },
});

export default function LanguagePicker() {
  const { t } = useTranslation();
  const toast = useToast();
  return (
    <View className="gap-1.5">
      <StyledText variant="label">{t('settings.language')}</StyledText>
      <View className="overflow-hidden rounded-field border border-rule bg-card px-3">
        <Picker
          accessibilityLabel={t('settings.language')}
          mode="dropdown"
          selectedValue={currentLanguage()}
          onValueChange={language => chooseLanguage(language).catch(toast.showError)}
          dropdownIconColor={COLORS.quiet}
          style={styles.picker}
          itemStyle={styles.iosWheel}
        >
          {LANGUAGES.map(language => (
            <Picker.Item key={language} value={language} label={OWN_NAMES[language]} />
          ))}
        </Picker>
      </View>
    </View>
  );
}
