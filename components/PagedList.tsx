import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps, View } from 'react-native';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useOnline } from '../hooks/useOnline';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { type RefreshCallback, usePullToRefresh } from '../hooks/usePullToRefresh';
import { errorMessage } from '../utils/errorMessage';
import Button from './Button';
import Notice from './Notice';
import QueryView from './QueryView';
import Skeleton from './Skeleton';

const CONTENT = { flexGrow: 1, paddingHorizontal: 20 };

interface PagedListProps<Item> extends Pick<
  FlatListProps<Item>,
  'renderItem' | 'keyboardDismissMode'
> {
  query: PagedQuery<Item>;
  keyExtractor(item: Item): string;
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactElement;
  skeleton?: ReactNode;
  /** The queries that `header` renders. Pull to refresh refetches them with `query`. */
  headerQueries?: { refetch: RefreshCallback }[];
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
  keyExtractor,
  empty,
  header,
  skeleton,
  headerQueries = [],
  ...listProps
}: PagedListProps<Item>) {
  const isOnline = useOnline();
  const clearance = useBottomClearance();
  const refreshControl = usePullToRefresh(options =>
    Promise.all([query, ...headerQueries].map(({ refetch }) => refetch(options))),
  );
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  // Deduplicate by key: an insert between two page requests makes the pages overlap.
  const items = [...new Map(query.data?.map(item => [keyExtractor(item), item])).values()];

  async function loadNextPage() {
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={keyExtractor}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View className="grow">
          <QueryView compact={header !== undefined} query={query} skeleton={skeleton}>
            {() => empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={query.hasNextPage && isOnline ? <NextPage query={query} /> : null}
      onEndReached={query.hasNextPage && !query.isFetchNextPageError ? loadNextPage : null}
      onEndReachedThreshold={1}
      windowSize={7}
      // Android dismisses a row's Modal when it detaches the row, for example behind the keyboard.
      removeClippedSubviews={false}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT, clearance]}
      {...listProps}
    />
  );
}
