import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { SHELF_ICONS } from '../../components/perfume/shelfIcons';
import type { ProfileList } from '../../hooks/useProfile';

const ICONS = { ...SHELF_ICONS, reviews: PenLine };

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
