import { PAGE_SIZE } from '../../../shared/limits';
import type { Page } from '../../../shared/responses/common';

/** One more than a page holds, which tells whether another page follows. */
export const PAGE_FETCH = PAGE_SIZE + 1;

export const offsetOf = (page: number) => (page - 1) * PAGE_SIZE;

export function toPage<Item>(fetched: Item[], page: number): Page<Item> {
  return {
    items: fetched.slice(0, PAGE_SIZE),
    nextPage: fetched.length > PAGE_SIZE ? page + 1 : null,
  };
}

export const onlyPage = <Item>(items: Item[]): Page<Item> => ({ items, nextPage: null });
