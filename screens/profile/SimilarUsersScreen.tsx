import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { useSimilarUsers } from '../../hooks/useProfile';
import SimilarUserRow from './SimilarUserRow';

export default function SimilarUsersScreen() {
  const { t } = useTranslation();
  const members = useSimilarUsers();
  return (
    <Screen
      title={t('community.similar.title')}
      subtitle={t('community.similar.subtitle')}
      scroll={false}
    >
      <PagedList
        query={members}
        keyExtractor={member => member.id}
        renderItem={({ item }) => <SimilarUserRow member={item} />}
        empty={
          <EmptyState
            icon={UsersRound}
            title={t('community.similar.noneTitle')}
            message={t('community.similar.noneMessage')}
          />
        }
      />
    </Screen>
  );
}
