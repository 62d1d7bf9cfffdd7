import { infiniteQueryOptions, type QueryKey } from "@tanstack/react-query";

import type { Page } from "@/lib/api/pagination";

/** The options of a cursor-paginated list, whose `data` is the items of every loaded page. */
export function getPagedQuery<Result extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Result>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Result) => page.nextCursor,
    select: ({ pages }) =>
      pages.flatMap<Result["items"][number]>((page) => page.items),
  });
}
