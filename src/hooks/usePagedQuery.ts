import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

function flattenPages<Item>({pages}: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

/** Reads a route that is paged by cursor. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
  enabled?: (query: {state: {data: unknown}}) => boolean,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.next_cursor,
    enabled,
    select: flattenPages<Item>,
  });
}
