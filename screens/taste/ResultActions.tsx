import { useNavigation } from '@react-navigation/native';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Svg from 'react-native-svg';
import Button from '../../components/Button';
import { useShareCard } from '../../hooks/useShareCard';
import { RECOMMENDATION_COUNT } from '../../shared/limits';
import type { ScentCode } from '../../shared/taste';

interface ResultActionsProps {
  scentCode: ScentCode;
  cardToShare: RefObject<Svg | null>;
}

export default function ResultActions({ scentCode, cardToShare }: ResultActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const share = useShareCard(scentCode);
  return (
    <View className="gap-3">
      <Button
        label={t('taste.result.perfumes', { total: RECOMMENDATION_COUNT })}
        onPress={() => navigation.navigate('Tabs', { screen: 'ForYou' }, { pop: true })}
      />
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="secondary"
          label={t('taste.result.share')}
          busy={share.isPending}
          onPress={() => cardToShare.current && share.mutate(cardToShare.current)}
          className="grow"
        />
        <Button
          variant="secondary"
          label={t('taste.result.retake')}
          onPress={() => navigation.navigate('TasteTest')}
          className="grow"
        />
      </View>
    </View>
  );
}
