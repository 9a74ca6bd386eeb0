import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Screen from '../../components/Screen';
import FilterChips from '../../components/search/FilterChips';
import SearchField from '../../components/search/SearchField';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import type { TabScreenProps } from '../../navigation/types';
import type { PerfumeFilter } from '../../shared/payloads/search';
import SearchResults from './SearchResults';

/** The filter lives in the route, so a banner replaces it simply by navigating here. */
export default function SearchScreen({ navigation, route }: TabScreenProps<'Search'>) {
  const { t } = useTranslation();
  const filter = route.params?.filter ?? {};
  const setFilter = (changed: PerfumeFilter) => navigation.setParams({ filter: changed });
  const settled = { ...filter, q: useDebouncedText(filter.q) };
  return (
    <Screen title={t('common.tabs.Search')} scroll={false}>
      <View className="gap-1 px-5 pb-1">
        <SearchField
          label={t('discovery.search.field')}
          placeholder={t('discovery.search.placeholder')}
          value={filter.q ?? ''}
          onChange={q => setFilter({ ...filter, q })}
        />
        <FilterChips filter={filter} onChange={setFilter} />
      </View>
      <SearchResults key={JSON.stringify(settled)} filter={settled} onClear={() => setFilter({})} />
    </Screen>
  );
}
