import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type LookupFacet, useLookup } from '../../hooks/useSearch';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import Skeleton from '../Skeleton';
import FilterOption, { type Selection } from './FilterOption';
import SearchField from './SearchField';

export default function LookupOptions({ facet, ...selection }: Selection & { facet: LookupFacet }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const q = useDebouncedText(text);
  const options = useLookup(facet, { q });
  return (
    <>
      <SearchField label={t(`discovery.filters.${facet}.find`)} value={text} onChange={setText} />
      <View className="-mx-5 flex-1">
        <PagedList
          key={q}
          query={options}
          keyExtractor={option => option.id}
          renderItem={({ item }) => <FilterOption option={item} {...selection} />}
          skeleton={<Skeleton className="h-11" count={6} />}
          empty={
            <EmptyState
              icon={SearchX}
              title={t('discovery.filters.noneTitle')}
              message={t('discovery.filters.noneMessage')}
            />
          }
        />
      </View>
    </>
  );
}
