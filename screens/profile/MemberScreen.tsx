import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/types';
import ProfileView from './ProfileView';

export default function MemberScreen({ route }: StackScreenProps<'Member'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Profile')} scroll={false}>
      <ProfileView userId={route.params.userId} />
    </Screen>
  );
}
