import type {Page} from '@badge/contract';
import {type InfiniteData, type QueryKey, useInfiniteQuery, type UseInfiniteQueryResult} from '@tanstack/react-query';

export const usePagedQuery = <Reply extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Reply>,
  options: {enabled?: boolean; refetchInterval?: number; staleTime?: number} = {},
): UseInfiniteQueryResult<InfiniteData<Reply>> =>
  useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({pageParam, signal}) => fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
  });
