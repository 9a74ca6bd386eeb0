import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QUESTION_COUNT } from '../../shared/limits';
import StyledText from '../StyledText';
import IconButton from '../IconButton';

export default function TestProgress({ number }: { number: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-[60px] flex-row items-center px-1">
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
      <View
        accessible
        role="progressbar"
        aria-label={t('taste.test.title')}
        aria-valuemin={0}
        aria-valuemax={QUESTION_COUNT}
        aria-valuenow={number}
        className="mr-3 h-1.5 flex-1 rounded-full bg-rule"
      >
        <View
          className="h-full rounded-full bg-accent"
          style={{ width: `${(100 * number) / QUESTION_COUNT}%` }}
        />
      </View>
      <StyledText variant="caption" tone="quiet" className="min-w-14 text-right">
        {t('taste.test.progress', { number, total: QUESTION_COUNT })}
      </StyledText>
      <IconButton
        icon={X}
        tone="quiet"
        label={t('taste.test.leave')}
        onPress={() => navigation.dispatch(StackActions.pop())}
      />
    </View>
  );
}
