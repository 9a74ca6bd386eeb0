import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import PenLine from 'lucide-react-native/icons/pen-line';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import type { ProfileList } from '../../hooks/useProfile';

const ICONS = { owned: SprayCan, wishlist: Heart, tried: Wind, reviews: PenLine };

export default function EmptyList({ list, isOwn }: { list: ProfileList; isOwn: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search: ButtonProps = {
    variant: 'tinted',
    label: t('community.profile.findPerfume'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true }),
  };
  return (
    <EmptyState
      icon={ICONS[list]}
      title={t(`community.profile.empty.${list}`)}
      action={isOwn ? search : undefined}
    />
  );
}
