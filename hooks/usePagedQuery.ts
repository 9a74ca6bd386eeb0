import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { PAGES } from '../shared/limits';
import type { Page } from '../shared/responses/common';

interface PagedQueryOptions {
  queryKey: QueryKey;
  path: string;
  query?: object;
  enabled?: boolean;
  staleTime?: number;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

const itemsOf = <Item>({ pages }: InfiniteData<Page<Item>>) => pages.flatMap(page => page.items);

/** A list route, page by page. Its `data` is the items of all pages loaded so far. */
export function usePagedQuery<Item>({
  path,
  query,
  ...options
}: PagedQueryOptions): PagedQuery<Item> {
  const { api } = useServices();
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => api.get<Page<Item>>(path, { ...query, page: pageParam }),
    initialPageParam: PAGES.min,
    getNextPageParam: page => page.nextPage,
    select: itemsOf<Item>,
  });
}
