import type { Collection } from '@icm/domain/api/collection';
import type { Endpoint } from '@icm/domain/api/endpoint';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { useSession } from './context';

type Page<Item> = z.ZodType<{ items: Item[]; next: string | null }>;

/** `useServerData` for a paged list. Its data is the items of all the pages loaded so far. */
export function useServerPages<Input extends z.ZodObject, Item>(
  endpoint: Endpoint<Input, Page<Item>>,
  input: z.input<Input>,
  { follows }: { follows?: Collection[] } = {},
) {
  const { api } = useSession();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [endpoint.name, 'pages', input],
    queryFn: ({ pageParam }) => api.call(endpoint, { ...input, after: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    meta: { follows: follows?.map(({ name }) => name) },
  });
  return {
    data: useMemo(() => data?.pages.flatMap(({ items }) => items), [data]),
    error,
    refetch,
    /** Undefined at the end of the list. */
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
