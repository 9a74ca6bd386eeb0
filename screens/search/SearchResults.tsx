import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { type ListRenderItem, View } from 'react-native';
import Ad from '../../components/ads/Ad';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import PerfumeRow from '../../components/perfume/PerfumeRow';
import Skeleton from '../../components/Skeleton';
import { useSearch } from '../../hooks/useSearch';
import type { PerfumeFilter } from '../../shared/payloads/search';
import type { Perfume } from '../../shared/responses/perfumes';

const RESULTS_PER_AD = 20;

const renderResult: ListRenderItem<Perfume> = ({ item, index }) => (
  <View className="gap-3">
    <PerfumeRow perfume={item} />
    {(index + 1) % RESULTS_PER_AD === 0 && <Ad placement="search" />}
  </View>
);

interface SearchResultsProps {
  filter: PerfumeFilter;
  onClear(): void;
}

export default function SearchResults({ filter, onClear }: SearchResultsProps) {
  const { t } = useTranslation();
  const results = useSearch(filter);
  return (
    <PagedList
      query={results}
      keyExtractor={perfume => perfume.id}
      renderItem={renderResult}
      keyboardDismissMode="on-drag"
      skeleton={<Skeleton count={4} className="h-[102px]" />}
      empty={
        <EmptyState
          icon={SearchX}
          title={t('discovery.search.noneTitle')}
          message={t('discovery.search.noneMessage')}
          action={{ label: t('discovery.search.clear'), onPress: onClear }}
        />
      }
    />
  );
}
