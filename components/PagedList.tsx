import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps, View } from 'react-native';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useOnline } from '../hooks/useOnline';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { errorMessage } from '../utils/errorMessage';
import Button from './Button';
import Notice from './Notice';
import QueryView from './QueryView';
import Skeleton from './Skeleton';

const CONTENT = { flexGrow: 1, paddingHorizontal: 20 };

interface PagedListProps<Item> extends Pick<FlatListProps<Item>, 'renderItem'> {
  query: PagedQuery<Item>;
  keyOf(item: Item): string;
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactElement;
  skeleton?: ReactNode;
  /** For a pull, where the header has data of its own to fetch. */
  onRefresh?(): Promise<unknown>;
}

const Gap = () => <View className="h-3" />;

function NextPage({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 pt-3">
      {query.isFetchNextPageError && !query.isFetching ? (
        <>
          <Notice tone="danger" message={errorMessage(query.error)} />
          <Button variant="secondary" label={t('common.retry')} onPress={query.fetchNextPage} />
        </>
      ) : (
        <Skeleton className="h-20" />
      )}
    </View>
  );
}

export default function PagedList<Item>({
  query,
  keyOf,
  empty,
  header,
  skeleton,
  onRefresh = query.refetch,
  ...list
}: PagedListProps<Item>) {
  const isOnline = useOnline();
  const clearance = useBottomClearance();
  const refreshControl = usePullToRefresh(onRefresh);
  // A row added between two requests pushes another onto the next page as well.
  const items = [...new Map(query.data?.map(item => [keyOf(item), item])).values()];

  async function loadMore() {
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View className="grow">
          <QueryView query={query} skeleton={skeleton}>
            {() => empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={query.hasNextPage && isOnline ? <NextPage query={query} /> : null}
      onEndReached={query.hasNextPage && !query.isFetchNextPageError ? loadMore : null}
      onEndReachedThreshold={1}
      windowSize={7}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT, clearance]}
      {...list}
    />
  );
}
